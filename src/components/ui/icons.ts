import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import ArrowUpToLineIcon from "lucide-react-native/icons/arrow-up-to-line";
import BarcodeIcon from "lucide-react-native/icons/barcode";
import BlendIcon from "lucide-react-native/icons/blend";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleQuestionMarkIcon from "lucide-react-native/icons/circle-question-mark";
import ClipboardPasteIcon from "lucide-react-native/icons/clipboard-paste";
import ClockIcon from "lucide-react-native/icons/clock";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import DownloadIcon from "lucide-react-native/icons/download";
import FilePenIcon from "lucide-react-native/icons/file-pen";
import FileTextIcon from "lucide-react-native/icons/file-text";
import FileXIcon from "lucide-react-native/icons/file-x";
import FlashlightIcon from "lucide-react-native/icons/flashlight";
import GripVerticalIcon from "lucide-react-native/icons/grip-vertical";
import HeartIcon from "lucide-react-native/icons/heart";
import ImageIcon from "lucide-react-native/icons/image";
import InfoIcon from "lucide-react-native/icons/info";
import LayersIcon from "lucide-react-native/icons/layers";
import LayoutGridIcon from "lucide-react-native/icons/layout-grid";
import LinkIcon from "lucide-react-native/icons/link";
import LockIcon from "lucide-react-native/icons/lock";
import MailIcon from "lucide-react-native/icons/mail";
import Maximize2Icon from "lucide-react-native/icons/maximize-2";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlusIcon from "lucide-react-native/icons/plus";
import PrinterIcon from "lucide-react-native/icons/printer";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import SearchIcon from "lucide-react-native/icons/search";
import SearchXIcon from "lucide-react-native/icons/search-x";
import SettingsIcon from "lucide-react-native/icons/settings";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import SquareDashedIcon from "lucide-react-native/icons/square-dashed";
import TicketIcon from "lucide-react-native/icons/ticket";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import TypeIcon from "lucide-react-native/icons/type";
import UploadIcon from "lucide-react-native/icons/upload";
import UserIcon from "lucide-react-native/icons/user";
import VibrateIcon from "lucide-react-native/icons/vibrate";
import WalletIcon from "lucide-react-native/icons/wallet";
import WifiIcon from "lucide-react-native/icons/wifi";
import type { VIEWER_ICONS } from "./viewerIcons";

export const ICONS = {
	add: PlusIcon,
	back: ArrowLeftIcon,
	backup: DownloadIcon,
	barcode: BarcodeIcon,
	cameraOff: CameraOffIcon,
	cards: LayersIcon,
	check: CheckIcon,
	chevron: ChevronRightIcon,
	chevronDown: ChevronDownIcon,
	chevronUp: ChevronUpIcon,
	confirmed: CircleCheckIcon,
	contact: UserIcon,
	credits: HeartIcon,
	delete: Trash2Icon,
	deleted: SquareDashedIcon,
	draft: FilePenIcon,
	dragHandle: GripVerticalIcon,
	email: MailIcon,
	error: CircleAlertIcon,
	expand: Maximize2Icon,
	file: FileTextIcon,
	fileError: FileXIcon,
	haptics: VibrateIcon,
	help: CircleQuestionMarkIcon,
	importFile: UploadIcon,
	info: InfoIcon,
	lock: LockIcon,
	moveToTop: ArrowUpToLineIcon,
	noResults: SearchXIcon,
	note: NotebookPenIcon,
	offline: CloudOffIcon,
	paste: ClipboardPasteIcon,
	payment: WalletIcon,
	pending: ClockIcon,
	phone: PhoneIcon,
	photo: ImageIcon,
	print: PrinterIcon,
	privacy: ShieldCheckIcon,
	pro: SparklesIcon,
	qrCode: QrCodeIcon,
	reorder: ArrowUpDownIcon,
	reset: RefreshCwIcon,
	restore: RotateCcwIcon,
	scan: ScanLineIcon,
	search: SearchIcon,
	settings: SettingsIcon,
	text: TypeIcon,
	ticket: TicketIcon,
	torch: FlashlightIcon,
	transparency: BlendIcon,
	url: LinkIcon,
	warning: TriangleAlertIcon,
	widgets: LayoutGridIcon,
	wifi: WifiIcon,
};

export type IconName = keyof typeof ICONS | keyof typeof VIEWER_ICONS;
