import CopyIcon from "lucide-react-native/icons/copy";
import EllipsisVerticalIcon from "lucide-react-native/icons/ellipsis-vertical";
import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import PinIcon from "lucide-react-native/icons/pin";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import Share2Icon from "lucide-react-native/icons/share-2";
import XIcon from "lucide-react-native/icons/x";

/** Apart from `ICONS`, because a module evaluates all of its icons and a widget tap needs only these. */
export const VIEWER_ICONS = {
	close: XIcon,
	copy: CopyIcon,
	edit: PencilIcon,
	hide: EyeOffIcon,
	menu: EllipsisVerticalIcon,
	pin: PinIcon,
	rotate: RotateCwIcon,
	share: Share2Icon,
	show: EyeIcon,
};
