import { loadDocumentsModule } from "@modules/documents";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Images } from "react-native-nitro-image";
import { VisionCamera } from "react-native-vision-camera";
import { createBarcodeScanner } from "react-native-vision-camera-barcode-scanner";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { Scanner } from "../appServices";
import { convertBarcodes } from "./barcodeConversion";
import { CameraPreview } from "./CameraPreview";
import { deleteTemporaryFile } from "./temporaryFiles";

function isCameraAuthorized(): boolean {
	return VisionCamera.cameraPermissionStatus === "authorized";
}

/** Deletes the file at `renderedUri`, and frees its bitmap without waiting for a garbage collection. */
async function scanRenderedImage(renderedUri: string): Promise<ScannedCode[]> {
	const image = await Images.loadFromFileAsync(renderedUri).finally(() =>
		deleteTemporaryFile(renderedUri),
	);
	const scanner = createBarcodeScanner({ barcodeFormats: ["all-formats"] });
	try {
		return convertBarcodes(await scanner.scanCodesInImageAsync(image));
	} finally {
		image.dispose();
		scanner.dispose();
	}
}

/** An image that cannot be decoded has no codes. */
async function scanImageFile(fileUri: string): Promise<ScannedCode[]> {
	const renderedUri = await loadDocumentsModule().renderImage(fileUri);
	return renderedUri ? scanRenderedImage(renderedUri) : [];
}

export const deviceScanner: Scanner = {
	CameraPreview,
	requestCameraPermission: async () =>
		isCameraAuthorized() || VisionCamera.requestCameraPermission(),
	hasCameraPermission: async () => isCameraAuthorized(),
	async scanPhoto() {
		const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
		const uri = assets?.[0]?.uri;
		if (!uri) return null;
		// The picker copies the photo into the app's cache.
		return scanImageFile(uri).finally(() => deleteTemporaryFile(uri));
	},
	scanImage: (file) => scanImageFile(file.uri),
	async scanPdf(file, { maxPageCount, signal, onProgress }) {
		const documents = loadDocumentsModule();
		const inspection = await documents.inspectPdf(file.uri);
		if ("failure" in inspection) return inspection;
		const { pageCount } = inspection;
		if (pageCount > maxPageCount) return { failure: "tooManyPages" };
		const codes: ScannedCode[] = [];
		onProgress(0, pageCount);
		for (let pageIndex = 0; pageIndex < pageCount && !signal.aborted; pageIndex++) {
			const renderedUri = await documents.renderPdfPage(file.uri, pageIndex);
			if (!renderedUri) return { failure: "damagedPdf" };
			codes.push(...(await scanRenderedImage(renderedUri)));
			onProgress(pageIndex + 1, pageCount);
		}
		return { codes };
	},
};
