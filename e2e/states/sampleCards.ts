import type { CardAttributes, CardContent } from "../../src/domain/cards/cardSchema";
import { ACCENT_COLORS, COLOR_PRESETS } from "../../src/domain/colors";
import {
	createRandomBytes,
	createScannedContent,
	createTestBinding,
	createTestCard,
	SAMPLE_CONTENTS,
} from "../../src/test/fixtures";

type Definition = [name: string, content: CardContent, attributes?: Partial<CardAttributes>];

/** Each card's id is its name. */
function createCards(definitions: Definition[]) {
	return definitions.map(([name, content, attributes], sortOrder) =>
		createTestCard(content, { id: name, name, sortOrder, ...attributes }),
	);
}

export const LONG_NAME = "Neighbourhood swimming pool season pass!";
export const EMOJI_NAME = "🍵 Tea club 👩‍👩‍👧";
export const ARABIC_NAME = "بطاقة المكتبة";

const LONG_TEXT = "The gate code changes on Mondays. ".repeat(30).slice(0, 1000);
const TRANSFER_TEXT = "BCD\n002\n1\nSCT\n\nCorner Cafe\nDE89370400440532013000\nEUR4.50\n\n\nTips";

const CONTACT = {
	fullName: "Sam Example",
	phone: "+12025550142",
	email: "sam@example.com",
	org: "Example Studio",
};

const TICKET_DETAILS = [
	{ label: "Zones", value: "1 to 4" },
	{ label: "Seat", value: "14A" },
];

export const CARDS = createCards([
	["Cafe WiFi", SAMPLE_CONTENTS.wifi, { ...COLOR_PRESETS.green, accentColor: ACCENT_COLORS.teal }],
	["Greenway Market", SAMPLE_CONTENTS.ean13, { pin: "4711", note: "Double points on Tuesdays" }],
	["My contact", { type: "contact", payload: CONTACT }, COLOR_PRESETS.blue],
	["Rail pass", createScannedContent("AZTEC", createRandomBytes(180)), { details: TICKET_DETAILS }],
	["Tip jar", { type: "payment", payload: { content: TRANSFER_TEXT } }, COLOR_PRESETS.pink],
	["City library", SAMPLE_CONTENTS.code128],
	["Gym pass", SAMPLE_CONTENTS.code39, COLOR_PRESETS.yellow],
	["Menu", SAMPLE_CONTENTS.url],
	["Coffee card", SAMPLE_CONTENTS.pdf417],
	["Parcel locker", SAMPLE_CONTENTS.dataMatrix],
	["Bookings", SAMPLE_CONTENTS.email],
	["Front desk", SAMPLE_CONTENTS.phone],
]);

const UNUSUAL_CARDS = createCards([
	[LONG_NAME, { type: "text", payload: { text: LONG_TEXT } }],
	[
		EMOJI_NAME,
		{ type: "barcode", payload: { format: "CODE128", value: "TEA-CLUB-2027-MEMBER-004217-GOLD" } },
		COLOR_PRESETS.yellow,
	],
	[ARABIC_NAME, { type: "text", payload: { text: "مرحبا بكم في المكتبة" } }, COLOR_PRESETS.blue],
	["Same colours", SAMPLE_CONTENTS.url, { fgColor: "#777777", bgColor: "#777777" }],
	["White import", SAMPLE_CONTENTS.upcA, { accentColor: "#FFFFFF" }],
]);

export const WIFI_BINDING = createTestBinding({ cardId: "Cafe WiFi" });

export const FREE_DATA = { cards: CARDS.slice(0, 2) };
export const FULL_DATA = { cards: CARDS.slice(0, 3) };
export const PRO_DATA = { cards: CARDS, isPro: true };
export const UNUSUAL_DATA = { cards: UNUSUAL_CARDS, isPro: true };
