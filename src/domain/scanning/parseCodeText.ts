import type { CardContent } from "../cards/cardSchema";
import { findPaymentScheme } from "../cards/payments/schemes";
import { decodePercentEncoding } from "../text";
import { parseMecard, parseVcard } from "./parseContact";
import { parseMailto } from "./parseMailto";
import { parseWifi } from "./parseWifi";

const WHOLE_URL = /^(?:[a-z][a-z0-9+.-]*:\/\/|geo:|sms:|smsto:)\P{Cc}+$/iu;

/** Recognises the structured types in a code's text, leniently. Returns null for any other text. */
export function parseCodeText(rawText: string): CardContent | null {
	const wifi = parseWifi(rawText);
	if (wifi) return { type: "wifi", payload: wifi };
	const text = rawText.trim();
	const contact = parseVcard(text) ?? parseMecard(text);
	if (contact) return { type: "contact", payload: contact };
	const email = parseMailto(text);
	if (email) return { type: "email", payload: email };
	const number = /^tel:(.+)$/i.exec(text)?.[1];
	if (number) return { type: "phone", payload: { number: decodePercentEncoding(number) } };
	if (findPaymentScheme(text)) return { type: "payment", payload: { content: text } };
	return WHOLE_URL.test(text) ? { type: "url", payload: { url: text } } : null;
}
