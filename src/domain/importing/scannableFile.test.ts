import { createCatimaCsv, createZip } from "@/test/importSamples";
import { detectScannableFile } from "./scannableFile";

it.each([
	["a PNG", "\x89PNG\r\n\x1A\n", "image"],
	["a JPEG", "\xFF\xD8\xFF\xE0", "image"],
	["a GIF", "GIF89a", "image"],
	["a WebP", "RIFF\n\0\0\0WEBPVP8 ", "image"],
	["a BMP", "BM\x36\x10\0\0\0\0\0\0", "image"],
	["a HEIC", "\0\0\0\x18ftypheic", "image"],
	["an AVIF", "\0\0\0\x1Cftypavif", "image"],
	["a PDF", "%PDF-1.7", "pdf"],
	["a PDF after blank lines", "\r\n\r\n%PDF-1.4", "pdf"],
	["a video", "\0\0\0\x18ftypmp42", null],
	["text that starts like a BMP", "BMW club,12345", null],
	["an empty file", "", null],
])("classifies %s", (_title, header, expectedKind) => {
	expect(detectScannableFile(Buffer.from(header, "latin1"))).toBe(expectedKind);
});

it.each([
	["a ZIP that stores one", createZip({ "ticket.pdf": "%PDF-1.7" }, 0)],
	["a CSV that mentions one", createCatimaCsv([{ note: "%PDF-1.7" }])],
])("does not take %s for a PDF", (_title, bytes) => {
	expect(detectScannableFile(bytes)).toBeNull();
});
