import { z } from "zod/v3";
import { CARD_MIGRATIONS } from "../cards/cardMigrations";
import { type CardRecord, cardRecordSchema } from "../cards/cardSchema";
import { CARD_TYPES } from "../cards/cardTypes";
import { getCode } from "../cards/content";
import { decodeFileText } from "../importing/charset";
import {
	type ImportContents,
	ImportError,
	type RejectedRecord,
	type Rejection,
} from "../importing/importResult";
import { MAX_BACKUP_BYTE_COUNT, MAX_CARD_COUNT } from "../importing/limits";
import { createCodeRejection, createRejectedRecord, isRejection } from "../importing/records";
import { integerSchema } from "../integerSchema";
import { migrateRecord } from "../migration";
import { findCodeProblem } from "../symbols/capacity";
import type { Code } from "../symbols/code";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFile";
import { exceedsValueCount, measureRecord } from "./backupSize";

/** With the `u` flag, a surrogate pair is one code point outside this range. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: integerSchema.gt(BACKUP_VERSION) });
const bodySchema = z.object({
	version: integerSchema.min(1),
	cards: z.custom<unknown[]>(Array.isArray),
});
const nameSchema = z.object({ name: z.string() });
const unknownTypeSchema = z.object({
	type: z.string().refine((type) => !CARD_TYPES.some((knownType) => knownType === type)),
});

function parseJson(bytes: Uint8Array): unknown {
	if (bytes.length > MAX_BACKUP_BYTE_COUNT) throw new ImportError("dataTooLarge");
	const text = decodeFileText(bytes);
	if (exceedsValueCount(text)) throw new ImportError("dataTooLarge");
	try {
		return JSON.parse(text);
	} catch {
		throw new ImportError("invalidJson");
	}
}

/** Applies no editor rule: it refuses only a content that cannot be drawn as it is. */
function checkContent(card: CardRecord): Rejection | null {
	const encodedValues = card.rawCode ? [] : Object.values(card.payload);
	if (encodedValues.some((value) => LONE_SURROGATE.test(String(value)))) {
		return { reason: "invalidCodePoint" };
	}
	let code: Code;
	try {
		code = getCode(card);
	} catch {
		// The schema accepts Base64 whose padding bits are not zero, and the decoder does not.
		return { reason: "damagedRecord" };
	}
	const problem = findCodeProblem(code);
	return problem && createCodeRejection(problem, code.format);
}

function parseRecord(record: unknown, version: number, index: number): CardRecord | Rejection {
	if (measureRecord(record) === Infinity) return { reason: "fieldTooLong" };
	const migratedRecord = migrateRecord(CARD_MIGRATIONS, version, record, index);
	const card = cardRecordSchema.safeParse(migratedRecord).data;
	if (card) return checkContent(card) ?? card;
	return { reason: unknownTypeSchema.safeParse(record).success ? "unknownType" : "damagedRecord" };
}

/** Reads a backup of any released version. Returns null for the JSON of another app. */
export function parseBackup(bytes: Uint8Array): ImportContents | null {
	const json = parseJson(bytes);
	if (!formatSchema.safeParse(json).success) return null;
	if (newerVersionSchema.safeParse(json).success) throw new ImportError("newerVersion");
	const body = bodySchema.safeParse(json).data;
	if (!body) throw new ImportError("damagedBackup");
	if (body.cards.length > MAX_CARD_COUNT) throw new ImportError("tooManyCards");

	const cardsById = new Map<string, CardRecord>();
	const rejectedRecords: RejectedRecord[] = [];
	body.cards.forEach((record, index) => {
		const card = parseRecord(record, body.version, index);
		if (isRejection(card) || cardsById.has(card.id)) {
			const rejection: Rejection = isRejection(card) ? card : { reason: "duplicateId" };
			const name = nameSchema.safeParse(record).data?.name ?? "";
			rejectedRecords.push(createRejectedRecord(rejection, index, name));
		} else {
			cardsById.set(card.id, card);
		}
	});
	const cards = [...cardsById.values()].sort((first, second) => first.sortOrder - second.sortOrder);
	return { source: "backup", cards, rejectedRecords, omissions: [] };
}
