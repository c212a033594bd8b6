// What every source needs to turn its records into cards.
import { MAX_EXTRA_LENGTHS } from "../cards/cardInput";
import { truncateName } from "../cards/cardName";
import type { CardContent, CardDetail } from "../cards/cardSchema";
import { interpretCode, type RefusalReason } from "../scanning/scannedCode";
import type { Code } from "../symbols/code";
import { FORMATS, type SymbolFormat } from "../symbols/formats";
import { countCodePoints, LINE_BREAKS } from "../text";
import type { DetailLabels } from "./importOptions";
import type { ImportedCard, RejectedRecord, Rejection } from "./importResult";

export function isRejection(result: object): result is Rejection {
	return "reason" in result;
}

export function createRejectedRecord(
	rejection: Rejection,
	index: number,
	name: string,
): RejectedRecord {
	return { ...rejection, index, name: truncateName(name) || null };
}

export function createCodeRejection(problem: RefusalReason, format: SymbolFormat): Rejection {
	if (problem === "empty") return { reason: "noCode" };
	const reason = problem === "invalid" ? "invalidContent" : problem;
	return { reason, params: { format: FORMATS[format].label } };
}

/** Returns a content that draws exactly `code`, or why there is none. It never encodes. */
export function createCodeContent(code: Code): CardContent | Rejection {
	const outcome = interpretCode(code);
	return outcome.isAccepted ? outcome.content : createCodeRejection(outcome.reason, code.format);
}

type CardText = { name: string; note?: string; printedNumber?: string; details: CardDetail[] };

export function normalizeText(text: string): string {
	return text.replace(LINE_BREAKS, "\n").trim();
}

/**
 * Omits what is blank. A name, note or number that is too long for the editor becomes a detail, so
 * that nothing is lost and the card can still be saved.
 */
export function createTextAttributes(text: CardText, labels: DetailLabels) {
	const fullName = normalizeText(text.name);
	const attributes: Pick<ImportedCard, keyof CardText> = { name: truncateName(fullName) };
	const details = [...text.details];
	if (attributes.name !== fullName) details.push({ label: labels.fullName, value: fullName });

	for (const [field, label] of [
		["printedNumber", labels.cardNumber],
		["note", labels.note],
	] as const) {
		const value = normalizeText(text[field] ?? "");
		if (countCodePoints(value) > MAX_EXTRA_LENGTHS[field]) details.push({ label, value });
		else if (value !== "") attributes[field] = value;
	}
	return details.length > 0 ? { ...attributes, details } : attributes;
}
