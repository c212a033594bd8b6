import { z } from "zod";
import {
	type CardMetadata,
	cardFieldsSchema,
	compareSortOrder,
	createContentSymbol,
	getEncodedText,
} from "../cards/card";
import { cardInputSchema, type ValidCard, validateCard } from "../cards/cardInput";
import { CARD_TYPES, createTooLongError } from "../cards/payload";
import type { FieldError } from "../cards/validation";
import { fitsQrByteMode } from "../symbols/qrCapacity";

export type ImportCandidate = ValidCard & CardMetadata;

export type RejectedRecord = {
	/** The record's zero-based index in the file. */
	index: number;
	name: string | null;
	reason: FieldError | "unknownType" | "duplicateId";
};

export type ImportPlan = {
	/** The valid cards that are not on this phone, in their saved order. */
	candidates: ImportCandidate[];
	/** How many valid cards have an id that is already on this phone. */
	existingCount: number;
	rejectedRecords: RejectedRecord[];
};

const recordSchema = cardFieldsSchema.extend(cardInputSchema.shape);
const nameSchema = z.object({ name: z.string().trim().min(1) });
const unknownTypeSchema = z.object({
	type: z.string().refine((type) => !CARD_TYPES.some((knownType) => knownType === type)),
});

const SHAPE_ERROR: FieldError = { field: "", code: "wrongShape" };

function validateRecord(
	record: unknown,
): { candidate: ImportCandidate } | { reason: RejectedRecord["reason"] } {
	const fields = recordSchema.safeParse(record).data;
	if (!fields) {
		return { reason: unknownTypeSchema.safeParse(record).success ? "unknownType" : SHAPE_ERROR };
	}
	const { card, errors } = validateCard(fields);
	if (!card) return { reason: errors[0] ?? SHAPE_ERROR };
	// Only the encoder can decide for mixed content above the byte-mode capacity.
	if (!fitsQrByteMode(getEncodedText(card)) && createContentSymbol(card).isTooLong) {
		return { reason: createTooLongError(card.payload) };
	}
	return { candidate: { ...fields, ...card } };
}

/** Sorts a backup's `records` into new, existing and invalid cards. It changes nothing. */
export function planImport(records: unknown[], existingIds: Set<string>): ImportPlan {
	const plan: ImportPlan = { candidates: [], existingCount: 0, rejectedRecords: [] };
	const visitedIds = new Set<string>();
	records.forEach((record, index) => {
		const result = validateRecord(record);
		if ("reason" in result || visitedIds.has(result.candidate.id)) {
			const name = nameSchema.safeParse(record).data?.name ?? null;
			const reason = "reason" in result ? result.reason : "duplicateId";
			plan.rejectedRecords.push({ index, name, reason });
			return;
		}
		visitedIds.add(result.candidate.id);
		if (existingIds.has(result.candidate.id)) plan.existingCount++;
		else plan.candidates.push(result.candidate);
	});
	plan.candidates.sort(compareSortOrder);
	return plan;
}
