import type { Card, CardAttributes, CardContent, CardMetadata } from "../domain/cards/cardSchema";
import { createContentSymbol } from "../domain/cards/content";
import { COLOR_PRESETS, getAccentColorAt } from "../domain/colors";
import { PRO_PRODUCT_ID } from "../domain/entitlement/entitlement";
import type { Entitlement } from "../domain/entitlement/entitlementSchema";
import { interpretScannedCode } from "../domain/scanning/scannedCode";
import type { SymbolFormat } from "../domain/symbols/formats";
import type { WidgetBinding } from "../domain/widgets/binding";

/** One normalised content for each card type and each barcode format. */
export const SAMPLE_CONTENTS = {
	wifi: {
		type: "wifi",
		payload: { ssid: "Corner Cafe", password: "flat-white-9", security: "WPA", hidden: false },
	},
	contact: { type: "contact", payload: { fullName: "Sam Example", phone: "+12025550142" } },
	url: { type: "url", payload: { url: "https://example.com/menu" } },
	text: { type: "text", payload: { text: "Locker 42, thé vert 🍵" } },
	email: { type: "email", payload: { to: "hello@example.com", subject: "Table for two" } },
	phone: { type: "phone", payload: { number: "+12025550142" } },
	payment: { type: "payment", payload: { content: "upi://pay?pa=tips@examplebank&cu=INR" } },
	code128: { type: "barcode", payload: { format: "CODE128", value: "LIB-204817" } },
	ean13: { type: "barcode", payload: { format: "EAN13", value: "4006381333931" } },
	ean8: { type: "barcode", payload: { format: "EAN8", value: "96385074" } },
	upcA: { type: "barcode", payload: { format: "UPCA", value: "412345678903" } },
	code39: { type: "barcode", payload: { format: "CODE39", value: "GYM-4471" } },
	itf: { type: "barcode", payload: { format: "ITF", value: "0012345678" } },
	codabar: { type: "barcode", payload: { format: "CODABAR", value: "A21234000123B" } },
	upcE: { type: "barcode", payload: { format: "UPCE", value: "01234565" } },
	code93: { type: "barcode", payload: { format: "CODE93", value: "POOL-93" } },
	aztec: { type: "barcode", payload: { format: "AZTEC", value: "634004024012345678" } },
	dataMatrix: { type: "barcode", payload: { format: "DATA_MATRIX", value: "LOCKER-7702" } },
	pdf417: { type: "barcode", payload: { format: "PDF417", value: "6061000000000000" } },
} satisfies Record<string, CardContent>;

export const PRO_ENTITLEMENT: Entitlement = {
	isPro: true,
	productId: PRO_PRODUCT_ID,
	purchaseToken: "test-token",
	verifiedAt: 1,
};

export function createTestCard(
	content: CardContent,
	overrides: Partial<CardAttributes & CardMetadata> = {},
): Card {
	const result = createContentSymbol(content);
	if (result.isTooLong) throw new Error(`content of type ${content.type} exceeds its capacity`);
	return {
		id: "card-1",
		name: "Test card",
		sortOrder: 0,
		createdAt: 1,
		updatedAt: 1,
		...COLOR_PRESETS.white,
		accentColor: getAccentColorAt(overrides.sortOrder ?? 0),
		...overrides,
		...content,
		symbol: result.symbol,
	};
}

/** What a scanner reports for `data`. Text stands for its UTF-8 bytes. */
export function createScannedCode<Format extends string>(
	format: Format,
	data: string | Uint8Array,
	isGs1 = false,
) {
	return { format, bytes: new Uint8Array(Buffer.from(data)), isGs1 };
}

/** The content, with its raw code, of a card that was scanned from `data`. */
export function createScannedContent(
	format: SymbolFormat,
	data: string | Uint8Array,
	isGs1 = false,
): CardContent {
	const outcome = interpretScannedCode(createScannedCode(format, data, isGs1));
	if (!outcome.isAccepted) throw new Error(`data is refused as ${outcome.reason}`);
	return outcome.content;
}

/** The same bytes for the same `byteCount`, with no pattern that an encoder could compact. */
export function createRandomBytes(byteCount: number): Uint8Array {
	let state = byteCount + 1;
	return Uint8Array.from({ length: byteCount }, () => {
		state = (state * 48_271) % 2_147_483_647;
		return state % 256;
	});
}

/** URL cards with the ids "card-1", "card-2", ... and the names "Card 1", "Card 2", ... */
export function createTestCards(cardCount: number): Card[] {
	return Array.from({ length: cardCount }, (_, index) =>
		createTestCard(
			{ type: "url", payload: { url: `https://example.com/${index + 1}` } },
			{ id: `card-${index + 1}`, name: `Card ${index + 1}`, sortOrder: index },
		),
	);
}

/** One card for each of `SAMPLE_CONTENTS`, whose key is its id and name. */
export function createSampleCards(): Card[] {
	return Object.entries(SAMPLE_CONTENTS).map(([id, content], sortOrder) =>
		createTestCard(content, { id, name: id, sortOrder }),
	);
}

export function createTestBinding(overrides: Partial<WidgetBinding> = {}): WidgetBinding {
	const createdAt = overrides.widgetId ?? 1;
	return {
		widgetId: 1,
		cardId: "card-1",
		size: "2x2",
		transparent: false,
		createdAt,
		...overrides,
	};
}
