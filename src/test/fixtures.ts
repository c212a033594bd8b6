import { type Card, createCard, createContentSymbol } from "../domain/cards/card";
import type { CardContent } from "../domain/cards/payload";
import { COLOR_PRESETS } from "../domain/colors";
import { type Entitlement, PRO_PRODUCT_ID } from "../domain/entitlement/entitlement";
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
} satisfies Record<string, CardContent>;

export const PRO_ENTITLEMENT: Entitlement = {
	isPro: true,
	productId: PRO_PRODUCT_ID,
	purchaseToken: "test-token",
	verifiedAt: 1,
};

type CardOverrides = Partial<Pick<Card, "id" | "name" | "fgColor" | "bgColor" | "sortOrder">>;

export function createTestCard(content: CardContent, overrides: CardOverrides = {}): Card {
	const result = createContentSymbol(content);
	if (result.isTooLong) throw new Error(`content of type ${content.type} exceeds QR capacity`);
	const defaults = { id: "card-1", name: "Test card", sortOrder: 0, createdAt: 1, updatedAt: 1 };
	const fields = { ...defaults, ...COLOR_PRESETS.white, ...overrides };
	return createCard({ ...fields, ...content, symbol: result.symbol }, fields);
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

/** The text that zxing-wasm reports, which is 13 digits for a UPC-A. */
export function getZxingText(content: CardContent, encodedText: string): string {
	const isUpcA = content.type === "barcode" && content.payload.format === "UPCA";
	return isUpcA ? `0${encodedText}` : encodedText;
}
