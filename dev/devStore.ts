import type { ConfigurationProps, Shortcut } from "@modules/code-widget";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { WidgetSize } from "@/domain/widgets/widgetSize";
import type { KeyValueStorage } from "@/services/appServices";

const STORAGE_KEY = "state";

export const BILLING_MODES = ["succeed", "slow", "fail", "cancel", "emptyRestore"] as const;
export const AD_MODES = ["banner", "none", "offline", "slow", "refused", "throwing"] as const;
export const SCANNER_MODES = [
	"wifi",
	"barcode",
	"saeWifi",
	"ticket",
	"longTicket",
	"gs1",
	"codabar",
	"several",
	"noCode",
	"unsupported",
	"tooLong",
	"denied",
	"cancelled",
	"unavailable",
	"throwing",
	"image",
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];
export type ScannerMode = (typeof SCANNER_MODES)[number];
type AdMode = (typeof AD_MODES)[number];

/** The simulated phone and store account. It outlives the app's process and its data. */
const DEFAULT_STATE = {
	billingMode: "succeed" as BillingMode,
	ownsPro: false,
	adMode: "banner" as AdMode,
	scannerMode: "wifi" as ScannerMode,
	fontScale: 1,
	isPinSupported: true,
	isDiskFull: false,
	isWidgetHostFailing: false,
	isSharingFailing: false,
	isFilePickerFailing: false,
	isClipboardSensitive: false,
	foreground: "app" as "app" | "launcher" | "configuration",
	widgets: [] as { widgetId: number; size: WidgetSize }[],
	nextWidgetId: 1,
	snapshotJson: null as string | null,
	shortcuts: [] as Shortcut[],
};

/** State that ends with the app's process. */
const TRANSIENT_STATE = {
	configuration: null as (ConfigurationProps & { isPlacement: boolean }) | null,
	brightnessHolderCount: 0,
	sharedImage: null as { fileName: string; base64: string; close(): void } | null,
	printedHtml: null as string | null,
};

export type DevState = typeof DEFAULT_STATE & typeof TRANSIENT_STATE;
export type DevStore = StoreApi<DevState>;

export function createDevStore(storage: KeyValueStorage): DevStore {
	const storedState: Partial<DevState> = JSON.parse(storage.getString(STORAGE_KEY) ?? "{}");
	const store = createStore<DevState>(() => ({
		...DEFAULT_STATE,
		...storedState,
		...TRANSIENT_STATE,
	}));
	store.subscribe((state) => {
		const foreground = state.foreground === "app" ? "app" : "launcher";
		storage.set(STORAGE_KEY, JSON.stringify({ ...state, ...TRANSIENT_STATE, foreground }));
	});
	return store;
}
