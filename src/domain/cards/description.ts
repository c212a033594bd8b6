// What the list, the viewer, widgets and signs say about a card besides its code.
import { FORMATS } from "../symbols/formats";
import { getFirstLine } from "../text";
import { groupDigits } from "./barcode";
import type { CardAttributes, CardContent, CardType, Payload } from "./cardSchema";
import { DEFINITIONS } from "./cardTypes";
import { getContentFormat } from "./content";
import type { LabelledValue, ValueLabel } from "./definition";
import { isSecretLabel, maskWifiPassword, removePasswords } from "./secrets";

/** A longer value is a ticket's data, which nobody reads out. */
const MAX_NUMBER_LENGTH = 40;

/** About as many characters as fit beside a tile's thumbnail. */
const MAX_SUMMARY_LENGTH = 13;
const SUMMARY_DIGIT_COUNT = 4;

export type DescribedCard = CardContent & Partial<CardAttributes>;

export type CardValue = Omit<LabelledValue, "label" | "value"> & {
	/** An imported detail has its own text; any other label is translated. */
	label: ValueLabel | { text: string };
	value: string;
};

export type CardIcon = CardType | "ticket";

export function getCardIcon(card: DescribedCard): CardIcon {
	const isTicketFormat = ["AZTEC", "PDF417"].includes(getContentFormat(card));
	const isPass = FORMATS[getContentFormat(card)].kind !== "linear" && Boolean(card.details);
	const isOpaque = card.type === "barcode" || card.type === "text";
	return isOpaque && (isTicketFormat || isPass) ? "ticket" : card.type;
}

/** Separators in GS1 and postal data have no glyph. */
export function replaceControlCharacters(text: string): string {
	return text.replace(/[^\P{Cc}\t\r\n]/gu, " ");
}

/** The value that a barcode card prints under its code, or null if it has none to read out. */
export function getBarcodeNumber(card: CardContent): string | null {
	if (card.type !== "barcode") return null;
	const { format, value } = card.payload;
	const isReadable = FORMATS[format].kind === "linear" || value.length <= MAX_NUMBER_LENGTH;
	return value !== "" && isReadable ? replaceControlCharacters(removePasswords(value)) : null;
}

function summarizePayload<Type extends CardType>(type: Type, payload: Payload<Type>): string {
	return DEFINITIONS[type].summarize(payload);
}

/** One line without passwords that identifies the content in full. */
export function describeContent(card: DescribedCard): string {
	const number = card.printedNumber ?? getBarcodeNumber(card);
	if (number) return getFirstLine(groupDigits(number, getContentFormat(card)));
	const summary = removePasswords(summarizePayload(card.type, card.payload));
	return getFirstLine(replaceControlCharacters(summary)) || FORMATS[getContentFormat(card)].label;
}

/** The first detail that is not a secret, with its label if a tile has space for both. */
function summarizeDetails({ details }: DescribedCard): string | undefined {
	const detail = details?.find(({ label }) => !isSecretLabel(label));
	const labelledValue = `${detail?.label} ${detail?.value}`.trim();
	return detail && labelledValue.length <= MAX_SUMMARY_LENGTH ? labelledValue : detail?.value;
}

/** One short line without passwords, for a tile. A number is reduced to its last digits. */
export function summarizeCard(card: DescribedCard): string {
	if (getCardIcon(card) === "ticket") {
		const hint = card.note ?? summarizeDetails(card);
		if (hint) return getFirstLine(removePasswords(hint));
	}
	const number = card.printedNumber ?? getBarcodeNumber(card);
	if (!number) {
		return card.type === "barcode" ? FORMATS[getContentFormat(card)].label : describeContent(card);
	}
	// Codabar's start and stop letters are not printed on a card.
	const isCodabar = !card.printedNumber && getContentFormat(card) === "CODABAR";
	const characters = [...(isCodabar ? number.slice(1, -1) : number).replace(/\s/g, "")];
	const lastCharacters = characters.slice(-SUMMARY_DIGIT_COUNT).join("");
	return characters.length > SUMMARY_DIGIT_COUNT ? `··· ${lastCharacters}` : lastCharacters;
}

function listPayloadValues<Type extends CardType>(type: Type, payload: Payload<Type>) {
	return DEFINITIONS[type].listValues(payload);
}

/** The values to read out, in order. A barcode's own number is not among them. */
export function listCardValues(card: DescribedCard): CardValue[] {
	const { printedNumber, pin, note, details = [] } = card;
	const values: (Omit<CardValue, "value"> & Pick<LabelledValue, "value">)[] = [
		...listPayloadValues(card.type, card.payload),
		...details.map(({ label, value }) => ({
			label: { text: label },
			value,
			isSecret: isSecretLabel(label),
		})),
		{
			label: "printedNumber",
			value: printedNumber,
			displayValue: printedNumber && groupDigits(printedNumber),
		},
		{ label: "pin", value: pin, isSecret: true },
		{ label: "note", value: note },
	];
	return values.flatMap(({ value, isSecret, ...rest }) =>
		// Any field can hold a pasted WiFi string.
		value ? [{ ...rest, value, isSecret: isSecret || maskWifiPassword(value) !== value }] : [],
	);
}
