// An export and an import measure with the same functions, so that every backup can be imported.
import { MAX_BACKUP_VALUE_COUNT, MAX_DETAIL_COUNT, MAX_FIELD_LENGTH } from "../importing/limits";

/** A card, its list of details, and a detail. */
const RECORD_DEPTH = 3;

/**
 * Adds up the lengths of the strings in a card record, which need not be valid. Returns Infinity
 * if one string or list exceeds its limit.
 */
export function measureRecord(value: unknown, depth = RECORD_DEPTH): number {
	if (typeof value === "string") return value.length > MAX_FIELD_LENGTH ? Infinity : value.length;
	if (typeof value !== "object" || value === null || depth === 0) return 0;
	if (Array.isArray(value) && value.length > MAX_DETAIL_COUNT) return Infinity;
	return Object.values(value).reduce<number>(
		(length, child) => length + measureRecord(child, depth - 1),
		0,
	);
}

/** Counts the commas and opening brackets outside strings: about one for each value. */
export function exceedsValueCount(jsonText: string): boolean {
	if (jsonText.length <= MAX_BACKUP_VALUE_COUNT) return false;
	let valueCount = 0;
	let isInString = false;
	for (let index = 0; index < jsonText.length && valueCount <= MAX_BACKUP_VALUE_COUNT; index++) {
		const character = jsonText[index];
		if (character === '"') isInString = !isInString;
		else if (isInString) index += character === "\\" ? 1 : 0;
		else if (character === "," || character === "{" || character === "[") valueCount++;
	}
	return valueCount > MAX_BACKUP_VALUE_COUNT;
}
