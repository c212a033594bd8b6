import { Pressable, StyleSheet } from "react-native";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { CameraPreviewProps, Scanner } from "@/services/appServices";
import type { DevStore } from "./devStore";

const WIFI_CODE: ScannedCode = { format: "QR", text: "WIFI:S:Corner Cafe;T:WPA;P:flat-white-9;;" };
const BARCODE: ScannedCode = { format: "CODE39", text: "GYM-4471" };

/** What the camera or the photo shows in each mode. */
const CODES_BY_MODE = {
	wifi: [WIFI_CODE],
	barcode: [BARCODE],
	saeWifi: [{ format: "QR", text: "WIFI:T:SAE;S:Loft;P:top-floor-7;;" }],
	several: [WIFI_CODE, BARCODE, { format: "QR", text: "https://example.com/menu" }],
	noCode: [],
	unsupported: [{ format: "AZTEC", text: "TICKET-1" }],
	tooLong: [{ format: "QR", text: "long ".repeat(300) }],
	binary: [{ format: "QR", text: "\u0000\u0001\uFFFD" }],
	gs1: [{ format: "CODE128", text: "]C10104123456789010" }],
	denied: [WIFI_CODE],
	cancelled: [],
	unavailable: [],
	/** The camera preview throws, which shows the error boundary. */
	throwing: [],
} satisfies Record<string, ScannedCode[]>;

export type ScannerMode = keyof typeof CODES_BY_MODE;

export const SCANNER_MODES = Object.keys(CODES_BY_MODE) as ScannerMode[];

export function createFakeScanner(devStore: DevStore): Scanner {
	const getMode = () => devStore.getState().scannerMode;
	const hasCameraPermission = async () => getMode() !== "denied";

	/** A tap on the preview stands in for pointing the camera at the code. */
	function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
		if (getMode() === "throwing") throw new Error("scannerMode is throwing");
		return (
			<Pressable
				role="button"
				aria-label={isTorchOn ? "Fake camera, lit" : "Fake camera"}
				onPress={() => (getMode() === "unavailable" ? onError() : onScan(CODES_BY_MODE[getMode()]))}
				style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? "#55585C" : "#26282B" }]}
			/>
		);
	}

	return {
		CameraPreview,
		hasCameraPermission,
		requestCameraPermission: hasCameraPermission,
		async scanPhoto() {
			if (getMode() === "unavailable") throw new Error("scannerMode is unavailable");
			return getMode() === "cancelled" ? null : CODES_BY_MODE[getMode()];
		},
	};
}
