import { type CardColors, parseHexColor } from "../colors";
import { truncateName, validateCardName } from "./cardName";
import type { CardAttributes, CardContent, CardType, ValidCard } from "./cardSchema";
import { DEFINITIONS } from "./cardTypes";
import { getContent } from "./content";
import type { CardInput, Input } from "./inputSchema";
import { createContent, createPayloadInput, normalizePayload, parseInputShape } from "./payload";
import {
	type Choice,
	checkLength,
	createReport,
	type FieldValues,
	KEEP_CHOICE_ID,
	type ValidationReport,
} from "./validation";

export const MAX_EXTRA_LENGTHS = { note: 2000, pin: 40, printedNumber: 80 };

/** What an editor starts from: a saved card, a scanned or imported one, or only a type. */
export type CardSeed = ({ type: CardType; payload?: undefined } | CardContent) &
	Partial<CardAttributes>;

export type CardValidation = Omit<ValidationReport, "answers"> & {
	/** Null unless `errors` is empty. */
	card: ValidCard | null;
	/** Set whenever the payload is valid, so that the code can be previewed before it has a name. */
	content: CardContent | null;
};

/** A saved value has already answered its questions, by being what it is. */
function inferChoices(type: CardType, payloadInput: unknown, answers: Choice[] = []): Choice[] {
	const report = createReport(answers);
	normalizePayload(type, payloadInput, report);
	const choices = report.errors.flatMap((error) => error.choices ?? []);
	const newAnswers = choices.filter(({ id }) => id === KEEP_CHOICE_ID);
	// An answer can lead to a further question.
	return newAnswers.length === 0
		? answers
		: inferChoices(type, payloadInput, [...answers, ...newAnswers]);
}

/** `isFinal` marks a content that already is a working code, to which no rule applies. */
export function createCardInput(
	seed: CardSeed,
	defaults: CardColors & { accentColor: string },
	isFinal: boolean,
): CardInput {
	const payload = createPayloadInput(seed.type, seed.payload);
	const originalContent = isFinal && seed.payload ? getContent(seed) : undefined;
	return {
		type: seed.type,
		name: seed.name || null,
		payload,
		choices: originalContent ? inferChoices(seed.type, payload) : [],
		originalContent,
		fgColor: seed.fgColor ?? defaults.fgColor,
		bgColor: seed.bgColor ?? defaults.bgColor,
		accentColor: seed.accentColor ?? defaults.accentColor,
		note: seed.note ?? "",
		pin: seed.pin ?? "",
		printedNumber: seed.printedNumber ?? "",
		details: seed.details,
	};
}

/** Returns "" where the content has no safe name. */
export function suggestCardName<Type extends CardType>(type: Type, payloadInput: unknown): string {
	const input = parseInputShape(type, payloadInput);
	return truncateName((input && DEFINITIONS[type].suggestName?.(input)) ?? "");
}

export function getCardName({ name, type, payload }: CardInput): string {
	return name ?? suggestCardName(type, payload);
}

function listChangedFields(input: CardInput, original: CardContent): string[] {
	const originalValues: FieldValues = createPayloadInput(original.type, original.payload);
	const originalChoices = inferChoices(original.type, originalValues);
	const isOriginalChoice = ({ field, code, id }: Choice) =>
		originalChoices.some(
			(other) => other.field === field && other.code === code && other.id === id,
		);
	const editedFields = Object.keys(input.payload).filter(
		(field) => input.payload[field] !== originalValues[field],
	);
	const answeredFields = input.choices.filter((choice) => !isOriginalChoice(choice));
	return [...editedFields, ...answeredFields.map(({ field }) => field)];
}

/** The fields of a typed card that keep their saved value, whatever today's rules say of it. */
function listExemptFields<Type extends CardType>(
	type: Type,
	original: CardContent,
	changedFields: string[],
): string[] {
	const { affectsOtherFields } = DEFINITIONS[type];
	// A scanned card's payload is a lenient description, which has never been encoded.
	const isAllAffected =
		original.rawCode !== undefined ||
		changedFields.some((field) => affectsOtherFields?.(field as keyof Input<Type>));
	if (isAllAffected) return [];
	return Object.keys(original.payload).filter((field) => !changedFields.includes(field));
}

/** Applies the rules to the fields that the user changed. */
function validateContent(input: CardInput, report: ValidationReport): CardContent | null {
	const { type, originalContent: original } = input;
	const payload = normalizePayload(type, input.payload, report);
	const changedFields = original ? listChangedFields(input, original) : [];
	if (original && changedFields.length === 0) {
		report.errors = [];
		report.notices = [];
		return original;
	}

	const exemptFields = original ? listExemptFields(type, original, changedFields) : [];
	report.errors = report.errors.filter(
		({ field, code }) => !exemptFields.includes(field) || code === "tooLongToEncode",
	);
	if (!payload || report.errors.length > 0) return null;
	const savedValues = Object.entries(original?.payload ?? {}).filter(([field]) =>
		exemptFields.includes(field),
	);
	return createContent(type, { ...payload, ...Object.fromEntries(savedValues) });
}

function validateColor(field: keyof CardColors, input: CardInput, report: ValidationReport) {
	const color = parseHexColor(input[field]);
	if (!color) report.errors.push({ field, code: "colorInvalid", isIncomplete: true });
	return color ?? "";
}

/** Returns the trimmed note, PIN and printed number, without those that are blank. */
function validateExtras(input: CardInput, report: ValidationReport): Partial<CardAttributes> {
	const extras: Partial<CardAttributes> = input.details?.length ? { details: input.details } : {};
	for (const field of ["printedNumber", "pin", "note"] as const) {
		const value = input[field].trim();
		checkLength(report, field, value, MAX_EXTRA_LENGTHS[field]);
		if (value !== "") extras[field] = value;
	}
	return extras;
}

export function validateCard(input: CardInput): CardValidation {
	const report = createReport(input.choices);
	const content = validateContent(input, report);
	const { name, errors: nameErrors } = validateCardName(getCardName(input));
	// A name that fills itself is missing only because the content is.
	const isNameFirst = input.name !== null || !DEFINITIONS[input.type].suggestName;
	report.errors.splice(isNameFirst ? 0 : report.errors.length, 0, ...nameErrors);
	const attributes = {
		name,
		fgColor: validateColor("fgColor", input, report),
		bgColor: validateColor("bgColor", input, report),
		accentColor: input.accentColor,
		...validateExtras(input, report),
	};
	const { errors, notices, questions } = report;
	const card = content && errors.length === 0 ? { ...content, ...attributes } : null;
	return { card, content, errors, notices, questions };
}
