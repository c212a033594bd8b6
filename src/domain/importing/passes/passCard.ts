import { truncateName } from "../../cards/cardName";
import type { CardContent } from "../../cards/cardSchema";
import { parseHexColor } from "../../colors";
import type { SymbolFormat } from "../../symbols/formats";
import { isBlank } from "../../text";
import { encodeText, LATIN1 } from "../charset";
import type { ImportContext } from "../importContext";
import type { ImportedCard, Rejection } from "../importResult";
import { MAX_FIELD_LENGTH } from "../limits";
import { createCodeContent, createTextAttributes, isRejection } from "../records";
import { listPassDetails, type Translate } from "./passDetails";
import { barcodeSchema, type Pass, type PassBarcode } from "./passSchema";

const FORMAT_PREFIX = "PKBarcodeFormat";

const FORMATS_BY_NAME = new Map<string, SymbolFormat>([
	["QR", "QR"],
	["PDF417", "PDF417"],
	["Aztec", "AZTEC"],
	["Code128", "CODE128"],
]);

/** A pass lists alternatives for one code, so it has no use for more. */
const MAX_BARCODE_COUNT = 10;

const RGB_COLOR = /^rgba?\(\s*(\d{1,3})\s*,\s*(\d{1,3})\s*,\s*(\d{1,3})\s*[,)]/i;

function parseColor(text: string): string | null {
	const channels = RGB_COLOR.exec(text.trim())?.slice(1).map(Number);
	const hexDigits = channels?.map((channel) => channel.toString(16).padStart(2, "0")).join("");
	return parseHexColor(hexDigits ?? text);
}

function createBarcodeContent(barcode: PassBarcode): CardContent | Rejection {
	const formatName = barcode.format.replace(FORMAT_PREFIX, "");
	const format = FORMATS_BY_NAME.get(formatName);
	if (!format) return { reason: "unsupportedFormat", params: { format: truncateName(formatName) } };
	const bytes = encodeText(barcode.message, barcode.messageEncoding || LATIN1);
	return isRejection(bytes) ? bytes : createCodeContent({ format, bytes, isGs1: false });
}

/** The first barcode that can be drawn, or else the first one, whose content is a rejection. */
function selectBarcode(pass: Pass) {
	const barcodes = [...pass.barcodes.slice(0, MAX_BARCODE_COUNT), pass.barcode]
		.flatMap((item) => barcodeSchema.safeParse(item).data ?? [])
		.map((barcode) => ({ ...barcode, content: createBarcodeContent(barcode) }));
	return barcodes.find(({ content }) => !isRejection(content)) ?? barcodes[0];
}

export function getPassName(pass: Pass, translate: Translate): string {
	const names = [pass.logoText, pass.organizationName, pass.description];
	return names.map((name) => translate(name)).find((name) => !isBlank(name)) ?? "";
}

export function convertPass(
	pass: Pass,
	translate: Translate,
	context: ImportContext,
): ImportedCard | Rejection {
	const barcode = selectBarcode(pass);
	if (!barcode) return { reason: "noCode" };
	const { content, message, altText } = barcode;
	if (isRejection(content)) return content;

	const name = getPassName(pass, translate);
	const printedNumber = altText === message ? "" : translate(altText);
	if (Math.max(name.length, printedNumber.length) > MAX_FIELD_LENGTH) {
		return { reason: "fieldTooLong" };
	}
	const details = listPassDetails(pass, translate, context);
	const accentColor = parseColor(pass.backgroundColor ?? "");
	return {
		...content,
		...createTextAttributes({ name, printedNumber, details }, context.labels),
		...(accentColor && { accentColor }),
	};
}
