import { Pressable, StyleSheet } from "react-native";
import { decodeLatin1 } from "@/domain/bytes";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { CameraPreviewProps, Files, IncomingFile, Scanner } from "@/services/appServices";
import { CODES_BY_MODE } from "./cannedCodes";
import type { DevStore } from "./devStore";

export type ImageDecoder = (image: Uint8Array) => Promise<ScannedCode[]>;

/** The app accepts a linear code after this many identical reads. */
const FRAMES_PER_TAP = 3;

const PDF_PAGE_DELAY_MS = 100;

/** Without `decodeImage`, an image holds the mode's canned codes, as a PDF always does. */
export function createFakeScanner(
	devStore: DevStore,
	files: Files,
	decodeImage?: ImageDecoder,
): Scanner {
	const getMode = () => devStore.getState().scannerMode;
	const hasCameraPermission = async () => getMode() !== "denied";

	function throwIfUnavailable(): void {
		if (getMode() === "unavailable") throw new Error("scannerMode is unavailable");
	}

	async function scanImage(file: IncomingFile): Promise<ScannedCode[]> {
		throwIfUnavailable();
		return decodeImage ? decodeImage(await file.readBytes()) : CODES_BY_MODE[getMode()];
	}

	async function scanPhoto(): Promise<ScannedCode[] | null> {
		throwIfUnavailable();
		if (getMode() === "cancelled") return null;
		if (getMode() !== "image") return CODES_BY_MODE[getMode()];
		const file = await files.pickFile();
		return file && scanImage(file).finally(() => file.release());
	}

	/** A tap on the preview stands in for pointing the camera at the code. */
	function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
		if (getMode() === "throwing") throw new Error("scannerMode is throwing");
		function emitFrames(codes: ScannedCode[] | null): void {
			for (let index = 0; index < FRAMES_PER_TAP; index++) onScan(codes ?? []);
		}
		return (
			<Pressable
				role="button"
				aria-label={isTorchOn ? "Fake camera, lit" : "Fake camera"}
				onPress={() => scanPhoto().then(emitFrames, onError)}
				style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? "#55585C" : "#26282B" }]}
			/>
		);
	}

	return {
		CameraPreview,
		hasCameraPermission,
		requestCameraPermission: hasCameraPermission,
		scanPhoto,
		scanImage,
		async scanPdf(file, { maxPageCount, signal, onProgress }) {
			throwIfUnavailable();
			const content = decodeLatin1(await file.readBytes());
			if (content.includes("/Encrypt")) return { failure: "encryptedPdf" };
			// Page objects inside a compressed stream are not visible, and count as one page.
			const pageCount = content.match(/\/Type\s*\/Page\b/g)?.length ?? 1;
			if (pageCount > maxPageCount) return { failure: "tooManyPages" };
			onProgress(0, pageCount);
			for (let pageIndex = 0; pageIndex < pageCount && !signal.aborted; pageIndex++) {
				await new Promise((resolve) => setTimeout(resolve, PDF_PAGE_DELAY_MS));
				onProgress(pageIndex + 1, pageCount);
			}
			return { codes: CODES_BY_MODE[getMode()] };
		},
	};
}
