import { decodeLatin1 } from "../bytes";

const HEADER_BYTE_COUNT = 1024;

const IMAGE_SIGNATURES = [
	/^\x89PNG\r\n/,
	/^\xFF\xD8\xFF/,
	/^GIF8[79]a/,
	/^RIFF[\s\S]{4}WEBP/,
	/^BM[\s\S]{4}\0{4}/,
	// HEIC and AVIF share their container with video, and differ from it in the brand.
	/^[\s\S]{4}ftyp(?:hei[cxms]|hev[cxms]|mif1|msf1|avi[fs])/,
];

/** Some servers write a byte-order mark or blank lines before the header. */
const PDF_SIGNATURE = /^(?:\xEF\xBB\xBF)?\s*%PDF-/;

/** Recognises, from its first 1,024 bytes, a file whose codes the scanner has to find. */
export function detectScannableFile(bytes: Uint8Array): "image" | "pdf" | null {
	const header = decodeLatin1(bytes.subarray(0, HEADER_BYTE_COUNT));
	if (PDF_SIGNATURE.test(header)) return "pdf";
	return IMAGE_SIGNATURES.some((signature) => signature.test(header)) ? "image" : null;
}
