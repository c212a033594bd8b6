import { type BarcodeType, Camera, CameraView, scanFromURLAsync } from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { StyleSheet } from "react-native";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { CameraPreviewProps, Scanner } from "../appServices";

/** The camera reports `name`; `scanFromURLAsync` reports ML Kit's `Barcode.FORMAT_*` constant. */
const FORMATS: { name: BarcodeType; constant: number; format: ScannedCode["format"] }[] = [
	{ name: "code128", constant: 1, format: "CODE128" },
	{ name: "code39", constant: 2, format: "CODE39" },
	{ name: "code93", constant: 4, format: "CODE93" },
	{ name: "codabar", constant: 8, format: "CODABAR" },
	{ name: "datamatrix", constant: 16, format: "DATA_MATRIX" },
	{ name: "ean13", constant: 32, format: "EAN13" },
	{ name: "ean8", constant: 64, format: "EAN8" },
	{ name: "itf14", constant: 128, format: "ITF" },
	{ name: "qr", constant: 256, format: "QR" },
	{ name: "upc_a", constant: 512, format: "UPCA" },
	{ name: "upc_e", constant: 1024, format: "UPCE" },
	{ name: "pdf417", constant: 2048, format: "PDF417" },
	{ name: "aztec", constant: 4096, format: "AZTEC" },
];

const SCANNER_SETTINGS = { barcodeTypes: FORMATS.map(({ name }) => name) };

/** Reads `raw`, because on Android `data` is a display value that omits parts of the content. */
function convertResult(result: { type: string | number; raw?: string | null }): ScannedCode[] {
	const match = FORMATS.find(
		({ name, constant }) => result.type === name || result.type === constant,
	);
	return match ? [{ format: match.format, text: result.raw ?? "" }] : [];
}

function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			facing="back"
			enableTorch={isTorchOn}
			barcodeScannerSettings={SCANNER_SETTINGS}
			onBarcodeScanned={(result) => onScan(convertResult(result))}
			onMountError={onError}
		/>
	);
}

export const deviceScanner: Scanner = {
	CameraPreview,
	requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
	hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
	async scanPhoto() {
		const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
		const uri = assets?.[0]?.uri;
		if (!uri) return null;
		try {
			const results = await scanFromURLAsync(uri, SCANNER_SETTINGS.barcodeTypes);
			return results.flatMap(convertResult);
		} finally {
			// The picker copies the photo into the app's cache.
			new File(uri).delete();
		}
	},
};
