import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { decodeCodeBytes, encodeUtf8 } from "../bytes";
import type { Code } from "../symbols/code";
import { createSymbol, type SymbolResult } from "../symbols/createSymbol";
import type { SymbolFormat } from "../symbols/formats";
import type { CardContent, RawCode } from "./cardSchema";
import { encodePayload } from "./payload";

/** Tab, CR, LF, and the separators of GS1 and ISO/IEC 15434 data. */
const TEXT_CONTROL_CHARACTERS = ["\t", "\r", "\n", "\x04", "\x1C", "\x1D", "\x1E"];

export function createRawCode({ format, bytes, isGs1 }: Code): RawCode {
	return { format, base64: toBase64(bytes), isGs1 };
}

/** Drops every other field of a card. */
export function getContent({ type, payload, rawCode }: CardContent): CardContent {
	return { type, payload, ...(rawCode && { rawCode }) } as CardContent;
}

export function getContentFormat(content: CardContent): SymbolFormat {
	return content.rawCode?.format ?? (content.type === "barcode" ? content.payload.format : "QR");
}

/** What the card draws. */
export function getCode(content: CardContent): Code {
	const { type, payload, rawCode } = content;
	const format = getContentFormat(content);
	if (rawCode) return { format, bytes: fromBase64(rawCode.base64), isGs1: rawCode.isGs1 };
	const isGs1 = type === "barcode" && payload.isGs1 === true;
	return { format, bytes: encodeUtf8(encodePayload(type, payload)), isGs1 };
}

/** Equal for two contents exactly when they have the same format, bytes and GS1 flag. */
export function getCodeKey(content: CardContent): string {
	const { format, base64, isGs1 } = content.rawCode ?? createRawCode(getCode(content));
	return `${format} ${isGs1} ${base64}`;
}

export function createContentSymbol(content: CardContent): SymbolResult {
	return createSymbol(getCode(content));
}

export function isBinaryText(text: string): boolean {
	const controlCharacters = text.match(/\p{Cc}/gu) ?? [];
	return controlCharacters.some((character) => !TEXT_CONTROL_CHARACTERS.includes(character));
}

/** The text that a scanner reads, or null for binary content, which is never printed. */
export function getEncodedText(content: CardContent): string | null {
	if (!content.rawCode) return encodePayload(content.type, content.payload);
	const text = decodeCodeBytes(getCode(content).bytes);
	return isBinaryText(text) ? null : text;
}
