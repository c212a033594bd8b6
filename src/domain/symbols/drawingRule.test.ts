// Draws barcodes of every length at common screen widths, and reads each with zxing-wasm.
import { decodeImage } from "@/test/decodeImage";
import { createRandomBytes, createScannedCode } from "@/test/fixtures";
import { renderSymbol } from "@/test/renderSymbol";
import { createSymbol } from "./createSymbol";
import { layOutSymbol } from "./symbolLayout";

/** In physical pixels, from widths in dp and densities. */
const WIDTHS = [320, 360, 390, 412].flatMap((width) =>
	[2, 2.625, 3, 3.5].map((density) => Math.round(width * density)),
);

const DIGITS = "0123456789";
const CAPITALS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

function createText(alphabet, length) {
	return [...createRandomBytes(length)].map((byte) => alphabet[byte % alphabet.length]).join("");
}

function listTexts(alphabet, minLength, maxLength, step = 1) {
	const textCount = Math.floor((maxLength - minLength) / step) + 1;
	return Array.from({ length: textCount }, (_, index) =>
		createText(alphabet, minLength + index * step),
	);
}

/** Returns the text and width of each drawing that does not decode. */
async function listFailures(format, texts) {
	const failures = [];
	for (const text of texts) {
		const { symbol } = createSymbol(createScannedCode(format, text));
		// Below 1 px per module nothing is drawn.
		for (const width of WIDTHS.filter((candidate) => layOutSymbol(symbol, candidate))) {
			const decodedText = await decodeImage(renderSymbol(symbol, width, 8));
			if (decodedText !== text) failures.push({ text, width });
		}
	}
	return failures;
}

it.each([
	["CODE128", "text", listTexts(`${CAPITALS}abcxyz-${DIGITS}`, 1, 80)],
	["CODE128", "digits", listTexts(DIGITS, 2, 80, 3)],
	["CODE39", "text", listTexts(`${CAPITALS}-.${DIGITS}`, 1, 80)],
	["CODE93", "text", listTexts(`${CAPITALS}-.${DIGITS}`, 1, 80)],
	["ITF", "digits", listTexts(DIGITS, 4, 80, 2)],
	["CODABAR", "digits", listTexts(DIGITS, 2, 78).map((digits) => `A${digits}B`)],
	["EAN13", "digits", ["4006381333931", "9783161484100"]],
	["EAN8", "digits", ["96385074"]],
	["UPCA", "digits", ["412345678903"]],
	["UPCE", "digits", ["01234565"]],
	["PDF417", "text", listTexts(`${CAPITALS}${DIGITS}`, 10, 160, 50)],
])("draws %s %s so that every length decodes at every width", async (format, _title, texts) => {
	expect(await listFailures(format, texts)).toEqual([]);
});
