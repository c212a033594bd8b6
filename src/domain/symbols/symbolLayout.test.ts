import { addGeometry } from "./symbol";
import { fitSymbolWidth, getMinScanWidth, layOutSymbol, layOutWholePixels } from "./symbolLayout";

// With their quiet zones, these are 37, 117 and 107 modules wide.
const SYMBOLS = {
	QR: addGeometry("QR", { rowCount: 29, columnCount: 29, runs: "" }),
	EAN13: addGeometry("EAN13", { rowCount: 1, columnCount: 95, runs: "" }),
	PDF417: addGeometry("PDF417", { rowCount: 8, columnCount: 103, runs: "" }),
};

it.each([
	["QR", 75, 75 / 37],
	["EAN13", 293, 293 / 117],
	["PDF417", 268, 268 / 107],
])("gives %s fractional modules in %i px", (format, width, moduleSize) => {
	const symbol = SYMBOLS[format];

	expect(layOutSymbol(symbol, width)).toEqual({
		moduleSize,
		offset: symbol.quietZoneX * moduleSize,
	});
});

it.each([
	["QR", 73, 1, 22],
	["EAN13", 292, 2, 51],
	["EAN13", 117, 1, 11],
	["PDF417", 267, 2, 30],
])("centres %s on whole pixels in %i px", (format, width, moduleSize, offset) => {
	expect(layOutSymbol(SYMBOLS[format], width)).toEqual({ moduleSize, offset });
});

it.each([36, 0])("draws no QR code in %i px", (width) => {
	expect(layOutSymbol(SYMBOLS.QR, width)).toBeNull();
});

it("keeps whole pixels at any width when asked to", () => {
	expect(layOutWholePixels(SYMBOLS.EAN13, 1024)).toEqual({ moduleSize: 8, offset: 132 });
});

it.each([
	["QR", 56],
	["EAN13", 400],
	["PDF417", 214],
])("fits %s in a box of 400 by 56 at a width of %i", (format, width) => {
	expect(fitSymbolWidth(SYMBOLS[format], 400, 56)).toBe(width);
});

it.each([
	["QR", 37 * 1.75],
	["EAN13", 117 * 1.3],
	["PDF417", 107 * 1.3],
])("counts the quiet zone in the scannable width of %s", (format, width) => {
	expect(getMinScanWidth(SYMBOLS[format])).toBeCloseTo(width);
});
