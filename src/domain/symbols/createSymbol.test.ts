import { decodeImage } from "@/test/decodeImage";
import { renderSymbol } from "@/test/renderSymbol";
import { createSymbol } from "./createSymbol";
import { encodeRuns } from "./symbol";

it("run-length encodes rows", () => {
	expect(encodeRuns(["0110", "1001", "0000"])).toBe("12/0121/");
});

it.each([
	["2331 bytes", "茶".repeat(777)],
	["2331 bytes of alternating modes", "a1234".repeat(466).concat("a")],
	["5596 digits", "7".repeat(5596)],
])("encodes %s, the capacity of level M", async (_title, text) => {
	const { symbol } = createSymbol("QR", text);

	expect(await decodeImage(renderSymbol(symbol))).toBe(text);
});

it.each([
	["2332 bytes", "a".repeat(2332)],
	["5597 digits", "7".repeat(5597)],
	["mixed content that only the encoder can measure", "a1".repeat(1200)],
])("reports %s as too long", (_title, text) => {
	expect(createSymbol("QR", text)).toEqual({ isTooLong: true });
});

it("does not report empty text as too long", () => {
	expect(() => createSymbol("QR", "")).toThrow();
});

it("leaves the card's content out of an error", () => {
	expect(() => createSymbol("EAN13", "secret")).toThrow(/^text is not valid for format EAN13$/);
});

it.each([
	["QR", "a", 4, 4],
	["CODE128", "a", 10, 10],
	["EAN13", "4006381333931", 11, 7],
	["EAN8", "96385074", 7, 7],
	["UPCA", "412345678903", 9, 9],
	["CODE39", "A", 10, 10],
	["ITF", "1234", 10, 10],
	["CODABAR", "A12A", 10, 10],
])("gives %s its quiet zone", (format, text, quietZoneLeft, quietZoneRight) => {
	expect(createSymbol(format, text).symbol).toMatchObject({ quietZoneLeft, quietZoneRight });
});

it.each([2.28, 2.56, 3.28, 3.56])(
	"draws Codabar that decodes at %d px per module",
	async (moduleSize) => {
		const { symbol } = createSymbol("CODABAR", "A21234000123B");

		expect(await decodeImage(renderSymbol(symbol, moduleSize))).toBe("A21234000123B");
	},
);
