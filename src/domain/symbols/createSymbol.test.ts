import fc from "fast-check";
import { SAMPLES } from "@/components/cards/sampleSymbols";
import { CODE_ARBITRARIES, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { decodeCode } from "@/test/decodeImage";
import { createScannedCode } from "@/test/fixtures";
import { renderSymbol } from "@/test/renderSymbol";
import { createSymbol } from "./createSymbol";

const redrawCode = (code) => decodeCode(renderSymbol(createSymbol(code).symbol));

it.each(Object.entries(CODE_ARBITRARIES))(
	"draws any %s content so that it decodes to the same format, bytes and GS1 flag",
	async (_title, arbitrary) => {
		const property = fc.asyncProperty(arbitrary, async (code) => {
			expect(await redrawCode(code)).toEqual(code);
		});
		await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
	},
);

describe.each(["QR", "AZTEC", "DATA_MATRIX", "PDF417", "CODE128"])("%s", (format) => {
	it.each([
		["bwip-js's escape syntax", "^FNC1^065^^"],
		["jsbarcode's function characters", Uint8Array.of(0x41, 0xc8, 0xcf, 0xd3, 0x42)],
		["a byte-order mark", "\uFEFFa"],
		["NUL bytes", new Uint8Array(3)],
		["a group separator outside GS1 data", "10A\x1D21B"],
		["the header of postal data", "[)>\x1E05\x1D0104\x1E\x04"],
	])("keeps %s as data", async (_title, data) => {
		const code = createScannedCode(format, data);

		expect(await redrawCode(code)).toEqual(code);
	});
});

it.each(Object.entries(SAMPLES))(
	"draws the %s sample so that it decodes",
	async (format, { text }) => {
		const code = createScannedCode(format, text);

		expect(await redrawCode(code)).toEqual(code);
	},
);

it("draws Code 39 text outside its character set as Full ASCII pairs", async () => {
	expect(await redrawCode(createScannedCode("CODE39", "Gym_1"))).toEqual(
		createScannedCode("CODE39", "G+Y+M%O1"),
	);
});

it.each([
	["EAN13", "bytes are not valid for format EAN13"],
	["UPCE", "bytes are not valid for encoder upce"],
])("leaves the card's content out of an error for %s", (format, message) => {
	expect(() => createSymbol(createScannedCode(format, "secret"))).toThrow(new Error(message));
});

it.each([
	["QR", "a", 4, 4, 1],
	["AZTEC", "a", 2, 2, 1],
	["DATA_MATRIX", "a", 2, 2, 1],
	["PDF417", "a", 2, 2, 3],
	["EAN13", "4006381333931", 11, 0, 0],
	["EAN8", "96385074", 7, 0, 0],
	["UPCA", "412345678903", 9, 0, 0],
	["UPCE", "01234565", 9, 0, 0],
	["CODE128", "a", 10, 0, 0],
	["CODE39", "A", 10, 0, 0],
	["CODE93", "A", 10, 0, 0],
	["ITF", "1234", 10, 0, 0],
	["CODABAR", "A12A", 10, 0, 0],
])("gives %s its quiet zones and row height", (format, text, quietZoneX, quietZoneY, rowHeight) => {
	const { symbol } = createSymbol(createScannedCode(format, text));

	expect(symbol).toMatchObject({ format, quietZoneX, quietZoneY, rowHeight });
});

it("ends a Code 39 at its last bar, so that it is centred", () => {
	// Three characters of 15 modules, and the two gaps between them.
	expect(createSymbol(createScannedCode("CODE39", "A")).symbol.columnCount).toBe(47);
});
