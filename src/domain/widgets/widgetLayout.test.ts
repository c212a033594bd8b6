import { readFileSync, writeFileSync } from "node:fs";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import { addGeometry } from "../symbols/symbol";
import { layOutCode, layOutPanel } from "./widgetLayout";
import { getNominalDimensions } from "./widgetSize";

const VECTORS_PATH = `${__dirname}/widgetLayout.vectors.jsonl`;
const SCREEN = { density: 2, fontScale: 1 };
const LANDSCAPE_2X2 = { width: 269, height: 117 };

const createSymbol = (format, rowCount, columnCount) =>
	addGeometry(format, { rowCount, columnCount, runs: "" });

const qrCode = { symbol: createSymbol("QR", 29, 29), caption: null, isTransparent: false };
const ean13 = { ...qrCode, symbol: createSymbol("EAN13", 1, 95), caption: "4006381333931" };
const pdf417 = { ...qrCode, symbol: createSymbol("PDF417", 11, 137) };

const layOutAt = (content, size, screen = SCREEN) =>
	layOutCode(content, getNominalDimensions(size), screen);

describe("the shared vectors", () => {
	const readVectors = () =>
		readFileSync(VECTORS_PATH, "utf8")
			.trim()
			.split("\n")
			.map((line) => JSON.parse(line));

	const createVector = (input) => ({
		input,
		code: layOutCode(input, input.dimensions, input.screen),
		panel: layOutPanel(input.dimensions, input.screen),
	});

	if (process.env.UPDATE_VECTORS) {
		const lines = readVectors().map(({ input }) => `${JSON.stringify(createVector(input))}\n`);
		writeFileSync(VECTORS_PATH, lines.join(""));
	}

	it.each(readVectors())("hold the layout of vector %#", (vector) => {
		expect(createVector(vector.input)).toEqual(vector);
	});
});

describe("a code", () => {
	it("has no label at 1x1", () => {
		expect(layOutAt(qrCode, "1x1").label).toBeNull();
	});

	it("takes the widget's whole width, with its background behind the name", () => {
		expect(layOutAt(qrCode, "2x2")).toMatchObject({
			width: 260,
			height: 312,
			backgroundHeight: 312,
		});
	});

	it("keeps only the background of the symbol when transparent", () => {
		expect(layOutAt({ ...qrCode, isTransparent: true }, "2x2").backgroundHeight).toBe(260);
	});

	it("leaves space for the name at the user's font scale", () => {
		expect(layOutCode(qrCode, LANDSCAPE_2X2, { density: 2, fontScale: 2 }).width).toBe(154);
	});

	it("is not drawn below one pixel per module", () => {
		expect(layOutAt({ ...qrCode, symbol: createSymbol("QR", 121, 121) }, "1x1")).toBeNull();
	});

	it("has rows of three modules when stacked", () => {
		const { moduleSize, rowHeight } = layOutAt(pdf417, "4x1").grid;

		expect(rowHeight).toBe(3 * moduleSize);
	});

	it("keeps its quiet zone inside its background and the launcher's corners", () => {
		const length = fc.integer({ min: 40, max: 400 });
		const inputs = fc.record({
			content: fc.constantFrom(qrCode, ean13, pdf417),
			isTransparent: fc.boolean(),
			dimensions: fc.record({ width: length, height: length }),
			screen: fc.record({
				density: fc.constantFrom(1.5, 2, 2.625, 3.5),
				fontScale: fc.constantFrom(0.85, 1, 2),
				cornerRadius: fc.constantFrom(0, 16, 28),
			}),
		});

		/** How far a point lies outside a rounded rectangle that starts at the origin. */
		function getOverhang([x, y], width, height, maxRadius) {
			const radius = Math.min(maxRadius, width / 2, height / 2);
			const distanceX = Math.max(0, radius - x, x - width + radius);
			const distanceY = Math.max(0, radius - y, y - height + radius);
			return Math.hypot(distanceX, distanceY) - radius;
		}

		fc.assert(
			fc.property(inputs, ({ content, isTransparent, dimensions, screen }) => {
				const layout = layOutCode({ ...content, isTransparent }, dimensions, screen);
				fc.pre(layout !== null);
				const { columnCount, rowCount, quietZoneX, quietZoneY } = content.symbol;
				const { left, top, moduleSize, rowHeight } = layout.grid;
				const xValues = [-quietZoneX, columnCount + quietZoneX].map((x) => left + x * moduleSize);
				const marginY = quietZoneY * moduleSize;
				const yValues = [top - marginY, top + rowCount * rowHeight + marginY];
				const cellWidth = Math.floor(dimensions.width * screen.density);
				const cellHeight = Math.floor(dimensions.height * screen.density);
				const cellRadius = screen.cornerRadius * screen.density;

				for (const [x, y] of xValues.flatMap((x) => yValues.map((y) => [x, y]))) {
					const cellPoint = [
						x + (cellWidth - layout.width) / 2,
						y + (cellHeight - layout.height) / 2,
					];
					const overhangs = [
						getOverhang([x, y], layout.width, layout.backgroundHeight, layout.cornerRadius),
						getOverhang(cellPoint, cellWidth, cellHeight, cellRadius),
					];
					expect(Math.max(...overhangs)).toBeLessThan(1e-9);
				}
			}),
			{ ...PROPERTY_OPTIONS, numRuns: 1000 },
		);
	});
});

describe("a barcode", () => {
	it("has its number beside the name at 4x1", () => {
		expect(layOutAt(ean13, "4x1").label).toMatchObject({ isCaptionBeside: true });
	});

	it("has its number above the name at 2x2", () => {
		expect(layOutAt(ean13, "2x2").label).toMatchObject({ isCaptionAbove: true });
	});

	it("omits a number that does not fit", () => {
		expect(layOutAt({ ...ean13, caption: "1".repeat(40) }, "4x1").label).toMatchObject({
			isCaptionAbove: false,
			isCaptionBeside: false,
		});
	});

	it("uses the height of a square widget", () => {
		const { width, grid } = layOutAt(ean13, "3x3");

		expect(grid.rowHeight / width).toBeGreaterThan(0.9);
	});

	it("takes the full width when it would not scan with a margin", () => {
		const code39 = { ...ean13, symbol: createSymbol("CODE39", 1, 159) };

		expect(layOutAt(code39, "4x1", { density: 1.625, fontScale: 1 }).grid.moduleSize).toBe(
			448 / 179,
		);
	});
});

describe("a panel", () => {
	const largeTextScreen = { density: 2, fontScale: 2 };

	it("is a square with an icon only at 1x1", () => {
		expect(layOutPanel(getNominalDimensions("1x1"), largeTextScreen)).toEqual({
			marginY: 45,
			isCompact: true,
			hasIcon: true,
		});
	});

	it("drops its icon when large text needs the space", () => {
		expect(layOutPanel(LANDSCAPE_2X2, largeTextScreen).hasIcon).toBe(false);
	});
});
