import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import {
	getNominalDimensions,
	getScannableSizes,
	isScannableAt,
	listWidgetSizes,
} from "./widgetSize";

/** Android's densities are whole dpi divided by 160. These are all from 1.5 to 3.5. */
const DPI_VALUES = Array.from({ length: 321 }, (_, index) => 240 + index);

const createText = (text) => ({ type: "text", payload: { text } });
const getSymbol = (content) => createTestCard(content).symbol;

const listFailingDpiValues = (symbol, dimensions) =>
	DPI_VALUES.filter(
		(dpi) => !isScannableAt(symbol, dimensions, { density: dpi / 160, fontScale: 1 }),
	);

it.each([
	["a small Data Matrix code", SAMPLE_CONTENTS.dataMatrix, ["1x1", "2x2", "3x3"]],
	["a WiFi code", SAMPLE_CONTENTS.wifi, ["2x2", "3x3"]],
	["1000 characters", createText("a".repeat(1000)), []],
	["an EAN-13", SAMPLE_CONTENTS.ean13, ["4x1", "3x3"]],
	["a short PDF417 code", SAMPLE_CONTENTS.pdf417, ["4x1", "3x3"]],
])("lists the sizes at which %s scans at density 2.625", (_title, content, expectedSizes) => {
	expect(getScannableSizes(getSymbol(content), { density: 2.625, fontScale: 1 })).toEqual(
		expectedSizes,
	);
});

it.each([
	["matrix", SAMPLE_CONTENTS.url, false],
	["linear", SAMPLE_CONTENTS.ean13, true],
	["stacked", SAMPLE_CONTENTS.pdf417, true],
])("decides whether to offer 4x1 for a %s symbol", (_title, content, isOffered) => {
	expect(listWidgetSizes(getSymbol(content)).includes("4x1")).toBe(isOffered);
});

it("counts the height that large text takes from a code", () => {
	const symbol = getSymbol(SAMPLE_CONTENTS.wifi);
	const isScannable = (fontScale) =>
		isScannableAt(symbol, { width: 269, height: 117 }, { density: 3, fontScale });

	expect([isScannable(1), isScannable(2)]).toEqual([true, false]);
});

describe("at 4x1", () => {
	const dimensions = getNominalDimensions("4x1");

	it.each([
		SAMPLE_CONTENTS.ean13.payload,
		SAMPLE_CONTENTS.upcA.payload,
		SAMPLE_CONTENTS.code128.payload,
		{ format: "CODE128", value: "634004024012345678" },
	])("scans $format $value at every density", (payload) => {
		expect(listFailingDpiValues(getSymbol({ type: "barcode", payload }), dimensions)).toEqual([]);
	});

	// There, 2 px are less than 1.3 dp, and 179 modules of 2.5 px are wider than the widget.
	it.each([SAMPLE_CONTENTS.code39.payload, SAMPLE_CONTENTS.codabar.payload])(
		"scans $format $value except from 247 to 259 dpi",
		(payload) => {
			expect(listFailingDpiValues(getSymbol({ type: "barcode", payload }), dimensions)).toEqual(
				DPI_VALUES.filter((dpi) => dpi >= 247 && dpi <= 259),
			);
		},
	);
});
