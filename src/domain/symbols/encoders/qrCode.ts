import { create as createQrCode, type QRCodeSegment } from "qrcode";
import { decodeUtf8 } from "../../bytes";
import type { Code } from "../code";
import { encodeWithBwip } from "./bwip";

function encodeSegments(content: string | QRCodeSegment[]): string[] | null {
	try {
		const { size, data } = createQrCode(content, { errorCorrectionLevel: "M" }).modules;
		return Array.from({ length: size }, (_, rowIndex) =>
			data.subarray(rowIndex * size, (rowIndex + 1) * size).join(""),
		);
	} catch (error) {
		// qrcode has no error types; its other errors mean invalid input, not excess length.
		if (error instanceof Error && error.message.includes("too big")) return null;
		throw error;
	}
}

export function encodeQrCode(code: Code): string[] | null {
	// qrcode has no FNC1 mode.
	if (code.isGs1) return encodeWithBwip("qrcode", code, { eclevel: "M", fixedeclevel: true });
	// Text is split into compact segments, by a heuristic that can fail where plain bytes fit.
	const text = decodeUtf8(code.bytes);
	const textRows = text === null ? null : encodeSegments(text);
	return textRows ?? encodeSegments([{ mode: "byte", data: code.bytes }]);
}
