import { decodeCode } from "@/test/decodeImage";
import { createRandomBytes, createScannedCode } from "@/test/fixtures";
import { renderSymbol } from "@/test/renderSymbol";
import { exceedsCapacity, findCodeProblem } from "./capacity";
import { createSymbol } from "./createSymbol";
import { FORMATS } from "./formats";

/** Bytes above 127 that vary, so that neither a text mode nor Aztec's bit stuffing applies. */
const createBinaryData = (byteCount) =>
	Uint8Array.from({ length: byteCount }, (_, index) => [0xaa, 0xa9, 0x96][index % 3]);

const DATA_FACTORIES = {
	digitCount: (length) => "7".repeat(length),
	textCount: (length) => "K".repeat(length),
	byteCount: createBinaryData,
};

const CAPACITIES = ["QR", "AZTEC", "DATA_MATRIX", "PDF417"].flatMap((format) =>
	Object.entries(FORMATS[format].capacity).map(([kind, length]) => ({ format, kind, length })),
);

// Aztec's encoder needs half a minute under Jest for its largest digit and text symbols.
it.each(CAPACITIES.filter(({ format, kind }) => format !== "AZTEC" || kind === "byteCount"))(
	"draws $format at its $kind of $length so that it decodes",
	async ({ format, kind, length }) => {
		const code = createScannedCode(format, DATA_FACTORIES[kind](length));

		expect(await decodeCode(renderSymbol(createSymbol(code).symbol))).toEqual(code);
	},
);

it.each(CAPACITIES)(
	"refuses $format above its $kind without an encoder",
	({ format, kind, length }) => {
		expect(exceedsCapacity(createScannedCode(format, DATA_FACTORIES[kind](length + 1)))).toBe(true);
	},
);

it("refuses PDF417 content whose mode switch leaves no room for error correction", () => {
	const code = createScannedCode("PDF417", "k".repeat(1850));

	expect([exceedsCapacity(code), createSymbol(code).isTooLong]).toEqual([false, true]);
});

it("keeps a PDF417 within 928 codewords when short content needs many", async () => {
	const code = createScannedCode(
		"PDF417",
		createRandomBytes(860).map((byte) => (byte % 2 === 0 ? 0x31 : 0x61)),
	);

	expect(await decodeCode(renderSymbol(createSymbol(code).symbol))).toEqual(code);
});

it("refuses Aztec text that the encoder would write as one overlong binary run", () => {
	const code = createScannedCode("AZTEC", "a~A;".repeat(520));

	expect([exceedsCapacity(code), createSymbol(code).isTooLong]).toEqual([false, true]);
});

it("refuses Aztec data that bit stuffing takes above the capacity", () => {
	const code = createScannedCode("AZTEC", new Uint8Array(2078));

	expect(createSymbol(code).isTooLong).toBe(true);
});

it("falls back to byte mode when a QR code's compact segments do not fit", () => {
	const code = createScannedCode("QR", "a1234".repeat(466).concat("a"));

	expect(createSymbol(code).isTooLong).toBe(false);
});

it.each([
	["QR", 1200],
	["DATA_MATRIX", 1000],
	["PDF417", 700],
])("leaves mixed %s content to the encoder, which reports it as too long", (format, pairCount) => {
	const code = createScannedCode(format, (format === "QR" ? "a1" : "a~").repeat(pairCount));

	expect([exceedsCapacity(code), createSymbol(code).isTooLong]).toEqual([false, true]);
});

it.each([
	["CODE128", "a".repeat(200), false, null],
	["CODE128", "a".repeat(201), false, "tooLong"],
	["CODE128", "", false, "empty"],
	["CODE39", "é", false, "invalid"],
	["CODE93", "é", false, "invalid"],
	["CODABAR", "1234", false, "invalid"],
	["EAN8", "96385070", false, "invalid"],
	["UPCA", "4006381333931", false, "invalid"],
	["UPCE", "01234560", false, "invalid"],
	["PDF417", "1012", true, "invalid"],
	["QR", "10A%", true, "invalid"],
])("finds the problem of %s content: %#", (format, text, isGs1, problem) => {
	expect(findCodeProblem(createScannedCode(format, text, isGs1))).toBe(problem);
});
