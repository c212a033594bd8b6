import { createScannedCode } from "@/test/fixtures";
import { createFrameFilter, removeDuplicateCodes } from "./frameFilter";

const barcode = createScannedCode("CODE39", "GYM-4471");
const misreadBarcode = createScannedCode("CODE39", "GYM-4477");
const qrCode = createScannedCode("QR", "GYM-4471");

/** What a new filter accepts from each frame. */
const filterFrames = (...frames) => frames.map(createFrameFilter());

it.each(["QR", "AZTEC", "DATA_MATRIX", "PDF417"])("accepts %s at its first read", (format) => {
	const code = createScannedCode(format, "a");

	expect(filterFrames([code])).toEqual([[code]]);
});

it("accepts a linear code at its third read", () => {
	expect(filterFrames([barcode], [barcode], [barcode])).toEqual([[], [], [barcode]]);
});

it("counts again after a different read", () => {
	const results = filterFrames([barcode], [barcode], [misreadBarcode], [barcode], [barcode]);

	expect(results.flat()).toEqual([]);
});

it("keeps its count through a frame without a read", () => {
	expect(filterFrames([barcode], [], [barcode], [barcode]).at(-1)).toEqual([barcode]);
});

it("counts a code once per frame", () => {
	expect(filterFrames([barcode, barcode, barcode])).toEqual([[]]);
});

it("holds a QR code back until the barcode beside it is confirmed", () => {
	const frame = [qrCode, barcode];

	expect(filterFrames(frame, frame, frame)).toEqual([[], [], frame]);
});

it("does not report an unsupported format from one read", () => {
	expect(filterFrames([createScannedCode("DataBar", "1")])).toEqual([[]]);
});

it("treats only the same format, bytes and GS1 flag as a duplicate", () => {
	const codes = [barcode, misreadBarcode, qrCode, { ...qrCode, isGs1: true }];

	expect(removeDuplicateCodes([...codes, createScannedCode("QR", "GYM-4471")])).toEqual(codes);
});
