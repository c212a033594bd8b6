import { createSymbol } from "@/domain/symbols/createSymbol";
import { layOutViewer, shouldStartRotated } from "./viewerLayout";

const qrCode = createSymbol("QR", "a").symbol;
const createBarcode = (length) => createSymbol("CODE128", "a".repeat(length)).symbol;
const portrait = { width: 360, height: 740, fontScale: 1 };
const landscape = { width: 740, height: 340, fontScale: 1 };

it.each([
	["the full width in portrait", portrait, "stacked", 360],
	["the full height in landscape", landscape, "split", 340],
	[
		"less than the width when large text needs the space",
		{ ...portrait, fontScale: 2 },
		"stacked",
		340,
	],
])("gives a QR code %s", (_title, area, arrangement, codeWidth) => {
	expect(layOutViewer(qrCode, area, false)).toMatchObject({ arrangement, codeWidth });
});

it("gives a rotated barcode the long edge", () => {
	expect(layOutViewer(createBarcode(30), portrait, true).codeWidth).toBe(740);
});

it.each([
	[20, portrait, false],
	[21, portrait, true],
	[80, landscape, false],
])("for %i characters in %j starts rotated: %s", (length, area, expectedResult) => {
	expect(shouldStartRotated(createBarcode(length), area)).toBe(expectedResult);
});
