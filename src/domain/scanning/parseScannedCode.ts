import type { ContactPayload } from "../cards/contact";
import {
	type CardContent,
	type CardType,
	createContent,
	encodePayload,
	validatePayload,
} from "../cards/payload";
import { findPaymentScheme } from "../cards/payment";
import { exceedsQrCapacity } from "../symbols/qrCapacity";
import type { BarcodeFormat, SymbolFormat } from "../symbols/symbol";
import { parseMecard, parseVcard } from "./parseContact";
import { parseMailto } from "./parseMailto";
import { parseWifi } from "./parseWifi";

const URL_PREFIX = /^(?:[a-z][a-z0-9+.-]*:\/\/|geo:|sms:|smsto:)/;

/** How ML Kit and ISO/IEC 15424 mark a GS1-128 code, whose FNC1 no card can reproduce. */
export const GS1_PREFIX = "]C1";

function createValidContent(type: CardType, input: unknown): CardContent | null {
	const validation = validatePayload(type, input);
	return validation.isValid ? createContent(type, validation.payload) : null;
}

/** Returns the content only if it encodes to exactly `text`. */
function createVerbatimContent(type: CardType, input: unknown, text: string): CardContent | null {
	const content = createValidContent(type, input);
	return content && encodePayload(content.type, content.payload) === text ? content : null;
}

function createContactContent(input: ContactPayload | null): CardContent | null {
	const url = input?.url;
	if (url && !createVerbatimContent("url", { url }, url)) return null;
	return createValidContent("contact", input);
}

function parseBarcode(format: BarcodeFormat, value: string): CardContent | null {
	if (value.startsWith(GS1_PREFIX)) return null;
	// A Codabar scanner may omit the start and stop letters. The editor adds them, with a notice.
	if (
		format === "CODABAR" &&
		createVerbatimContent("barcode", { format, value: `A${value}A` }, `A${value}A`)
	) {
		return { type: "barcode", payload: { format, value } };
	}
	// A UPC-A is an EAN-13 that starts with 0, and scanners report either name for either length.
	const isUpcOrEan13 = format === "UPCA" || format === "EAN13";
	const gtinFormat = value.length === 12 ? "UPCA" : "EAN13";
	const input = { format: isUpcOrEan13 ? gtinFormat : format, value };
	return createVerbatimContent("barcode", input, value);
}

function parseStructuredText(text: string): CardContent | null {
	if (/^WIFI:/i.test(text)) return createValidContent("wifi", parseWifi(text));
	if (/^BEGIN:VCARD/i.test(text)) return createContactContent(parseVcard(text));
	if (/^MECARD:/i.test(text)) return createContactContent(parseMecard(text));
	if (/^mailto:/i.test(text)) return createValidContent("email", parseMailto(text));
	if (/^tel:/i.test(text)) return createValidContent("phone", { number: text });
	if (findPaymentScheme(text)) return createVerbatimContent("payment", { content: text }, text);
	return URL_PREFIX.test(text) ? createVerbatimContent("url", { url: text }, text) : null;
}

/**
 * Returns the card that holds a scanned code, or null if no card can. A structured type is used
 * only when it keeps every value; anything else becomes a text card, verbatim.
 */
export function parseScannedCode(format: SymbolFormat, text: string): CardContent | null {
	if (format !== "QR") return parseBarcode(format, text);
	if (exceedsQrCapacity(text)) return null;
	return (
		parseStructuredText(text) ??
		createValidContent("text", { text }) ??
		// A URL card has no length limit of its own, so it holds URIs that exceed a text card's.
		createVerbatimContent("url", { url: text }, text)
	);
}
