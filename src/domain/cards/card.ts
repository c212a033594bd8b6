import { z } from "zod";
import { hexColorSchema } from "../colors";
import { createSymbol, type SymbolResult } from "../symbols/createSymbol";
import { type CodeSymbol, symbolSchema } from "../symbols/symbol";
import { hasBrokenCharacter } from "../text";
import type { ValidCard } from "./cardInput";
import {
	CARD_TYPES,
	type CardContent,
	createContent,
	encodePayload,
	getSymbolFormat,
	parsePayloadShape,
	validatePayload,
} from "./payload";

/** What is needed to draw a card. */
export type EncodedCard = ValidCard & { symbol: CodeSymbol };

export type CardMetadata = { id: string; sortOrder: number; createdAt: number; updatedAt: number };

export type Card = EncodedCard &
	CardMetadata & {
		/** Ties `symbol` to the encoded text, so that a damaged or stale symbol is never drawn. */
		symbolChecksum: number;
	};

/** The fields that a stored card and a card in a backup have in common. */
export const cardFieldsSchema = z.object({
	id: z.string().min(1),
	name: z.string(),
	type: z.enum(CARD_TYPES),
	payload: z.unknown(),
	fgColor: hexColorSchema,
	bgColor: hexColorSchema,
	sortOrder: z.int(),
	createdAt: z.int(),
	updatedAt: z.int(),
});

const storedSymbolSchema = z.object({ symbol: symbolSchema, symbolChecksum: z.number() });

export function getEncodedText(content: CardContent): string {
	return encodePayload(content.type, content.payload);
}

/** The digits or text printed under a barcode; null for a QR code. */
export function getCaption(content: CardContent): string | null {
	return content.type === "barcode" ? content.payload.value : null;
}

export function createContentSymbol(content: CardContent): SymbolResult {
	return createSymbol(getSymbolFormat(content), getEncodedText(content));
}

/** Equal for two contents exactly when they produce the same code. */
export function getSymbolKey(content: CardContent): string {
	return `${getSymbolFormat(content)}:${getEncodedText(content)}`;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function calculateSymbolChecksum(content: CardContent, symbol: CodeSymbol): number {
	const { rowCount, columnCount, quietZoneLeft, quietZoneRight, runs } = symbol;
	const text = `${getSymbolKey(content)} ${rowCount} ${columnCount} ${quietZoneLeft} ${quietZoneRight} ${runs}`;
	let hash = 0x811c9dc5;
	for (let index = 0; index < text.length; index++) {
		hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
	}
	return hash >>> 0;
}

export function createCard(encodedCard: EncodedCard, metadata: CardMetadata): Card {
	const symbolChecksum = calculateSymbolChecksum(encodedCard, encodedCard.symbol);
	const { id, sortOrder, createdAt, updatedAt } = metadata;
	return { ...encodedCard, id, sortOrder, createdAt, updatedAt, symbolChecksum };
}

/**
 * Reads a stored record, or returns null if it is not a valid card. The encoder runs only when
 * the stored symbol is missing or fails its checksum, and `isRepaired` reports that.
 */
export function parseStoredCard(record: unknown): { card: Card; isRepaired: boolean } | null {
	const fields = cardFieldsSchema.safeParse(record).data;
	const payload = fields && parsePayloadShape(fields.type, fields.payload);
	if (!fields || !payload) return null;

	const stored = storedSymbolSchema.safeParse(record).data;
	// A lone surrogate would make the email encoder throw.
	if (stored && !Object.values(payload).map(String).some(hasBrokenCharacter)) {
		const content = createContent(fields.type, payload);
		const card = createCard({ ...fields, ...content, symbol: stored.symbol }, fields);
		if (card.symbolChecksum === stored.symbolChecksum) return { card, isRepaired: false };
	}

	const validation = validatePayload(fields.type, payload);
	if (!validation.isValid) return null;
	const content = createContent(fields.type, validation.payload);
	const result = createContentSymbol(content);
	if (result.isTooLong) return null;
	const card = createCard({ ...fields, ...content, symbol: result.symbol }, fields);
	return { card, isRepaired: true };
}

export function compareSortOrder(first: { sortOrder: number }, second: { sortOrder: number }) {
	return first.sortOrder - second.sortOrder;
}
