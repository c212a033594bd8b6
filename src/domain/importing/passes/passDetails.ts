import type { CardDetail } from "../../cards/cardSchema";
import type { ImportContext } from "../importContext";
import { MAX_DETAIL_COUNT, MAX_FIELD_LENGTH } from "../limits";
import { normalizeText } from "../records";
import { formatPassDate } from "./passDate";
import { fieldSchema, type Pass, type PassField } from "./passSchema";

/** Leaves room for the details that a long name and a long number become. */
const MAX_FIELD_COUNT = MAX_DETAIL_COUNT - 2;

/** Returns the translation of a key of `pass.strings`, or any other text unchanged. */
export type Translate = (text?: string) => string;

function formatValue(field: PassField, translate: Translate, context: ImportContext): string {
	const { value, currencyCode, numberStyle } = field;
	if (typeof value === "number") {
		if (currencyCode) return context.formatAmount(value, currencyCode);
		if (numberStyle === "PKNumberStylePercent") return context.formatNumber(value, "percent");
		// Without a style, the number can be a seat or a member's, which has no digit groups.
		return numberStyle ? context.formatNumber(value) : String(value);
	}
	const text = translate(value);
	if (currencyCode && /^-?\d{1,11}(?:\.\d+)?$/.test(text)) {
		return context.formatAmount(Number(text), currencyCode);
	}
	return formatPassDate(text, field, context) ?? text;
}

/** The front of the pass, then its own dates and description, then its back. */
function listFields(pass: Pass, { labels }: ImportContext): unknown[] {
	const style =
		pass.boardingPass ?? pass.eventTicket ?? pass.coupon ?? pass.storeCard ?? pass.generic;
	return [
		pass.voided ? [{ label: labels.status, value: labels.voided }] : [],
		style?.headerFields ?? [],
		style?.primaryFields ?? [],
		style?.secondaryFields ?? [],
		style?.auxiliaryFields ?? [],
		[
			{ label: labels.date, value: pass.relevantDate },
			{ label: labels.expiry, value: pass.expirationDate },
			{ label: labels.description, value: pass.description },
		].filter(({ value }) => value),
		style?.backFields ?? [],
	].flat();
}

/** Together, the details hold no more than one field does: one translation can fill many. */
export function listPassDetails(
	pass: Pass,
	translate: Translate,
	context: ImportContext,
): CardDetail[] {
	const fields = listFields(pass, context);
	if (fields.length > MAX_FIELD_COUNT) context.omissions.add("longDetails");

	const details: CardDetail[] = [];
	let remainingLength = MAX_FIELD_LENGTH;
	for (const item of fields.slice(0, MAX_FIELD_COUNT)) {
		const field = fieldSchema.safeParse(item).data;
		if (!field) continue;
		const label = translate(field.label);
		const value = formatValue(field, translate, context);
		if (label.length + value.length > remainingLength) {
			context.omissions.add("longDetails");
			continue;
		}
		const detail = { label: normalizeText(label), value: normalizeText(value) };
		// A pass often repeats a field of its front on its back.
		const isRepeated = details.some(
			(other) => other.label === detail.label && other.value === detail.value,
		);
		if (detail.value === "" || isRepeated) continue;
		details.push(detail);
		remainingLength -= label.length + value.length;
	}
	return details;
}
