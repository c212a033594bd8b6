import { countCodePoints, hasControlCharacter, hasInvalidCodePoint } from "../text";

export type ErrorCode =
	| "nameRequired"
	| "ssidRequired"
	| "ssidTooLong"
	| "passwordRequired"
	| "passwordTooLong"
	| "fullNameRequired"
	| "textRequired"
	| "paymentRequired"
	| "paymentChecksum"
	| "paymentBareIban"
	| "paymentBareUpiId"
	| "payeeRequired"
	| "ibanInvalid"
	| "ibanOutsideSepa"
	| "bicInvalid"
	| "upiIdInvalid"
	| "pixKeyInvalid"
	| "cityRequired"
	| "lettersAndDigitsOnly"
	| "amountInvalid"
	| "amountAmbiguous"
	| "amountOutOfRange"
	| "barcodeRequired"
	| "formatRequired"
	| "urlRequired"
	| "urlMalformed"
	| "urlHasLineBreak"
	| "urlIsEmailAddress"
	| "emailInvalid"
	| "phoneDigitCount"
	| "phoneSeveralNumbers"
	| "digitsOnly"
	| "gtinDigitCount"
	| "checkDigit"
	| "upcENumberSystem"
	| "gs1FieldInvalid"
	| "asciiOnly"
	| "code39Characters"
	| "code39ShiftPair"
	| "itfDigitCount"
	| "codabarCharacters"
	| "codabarTooShort"
	| "colorInvalid"
	| "tooManyCharacters"
	| "tooLongToEncode"
	| "invalidCodePoint"
	| "controlCharacter"
	| "wrongShape"
	| QuestionCode;

/** Input with more than one reading. Each is an error until the user has chosen. */
export const QUESTION_CODES = [
	"outerSpaces",
	"innerSpaces",
	"urlScheme",
	"urlHost",
	"gs1Parentheses",
	"itfCheckDigit",
	"codabarGuards",
	"pixKeyType",
] as const;

export type QuestionCode = (typeof QUESTION_CODES)[number];

export type NoticeCode =
	| "wpaPasswordTooShort"
	| "wepKeyLength"
	| "phoneWithoutCountryCode"
	| "looksLikeUpcA"
	| "tooWideForWidget";

/** The values of an editor's fields, by name. */
export type FieldValues = Record<string, string | boolean | undefined>;

/** The id of the choice that leaves a value as it was typed. */
export const KEEP_CHOICE_ID = "keep";

export type Choice = {
	field: string;
	code: QuestionCode;
	/** Identifies the choice among those of its question, whatever the field holds. */
	id: string;
	/** The field's value under this reading. */
	value: string;
};

export type Question = { field: string; code: QuestionCode; choices: Choice[]; answer?: Choice };

/** Blocks saving. */
export type FieldError = {
	field: string;
	code: ErrorCode;
	params?: Record<string, string | number>;
	/** More typing may resolve the error, so the editor defers it until the field loses focus. */
	isIncomplete?: boolean;
	/** Passing one of them to `validatePayload` resolves the error. */
	choices?: Choice[];
	/** Field values that resolve the error. */
	suggestion?: FieldValues;
};

/** Allows saving. */
export type FieldNotice = {
	field: string;
	code: NoticeCode;
	/** Field values that resolve the notice. */
	suggestion?: FieldValues;
};

/** Collects what a validator finds. */
export type ValidationReport = {
	errors: FieldError[];
	notices: FieldNotice[];
	/** Every ambiguity in the input, answered or not. */
	questions: Question[];
	/** The choices that the user has already made. */
	answers: Choice[];
};

export function createReport(answers: Choice[] = []): ValidationReport {
	return { errors: [], notices: [], questions: [], answers };
}

export function reportIncomplete(report: ValidationReport, field: string, code: ErrorCode): void {
	report.errors.push({ field, code, isIncomplete: true });
}

type QuestionDefinition = {
	field: string;
	code: QuestionCode;
	/** Each reading's value by its id, the likeliest first. */
	valuesById: Record<string, string>;
	/** The answer that a saved card implies. */
	defaultId?: string;
};

/** Returns the user's answer. Without one, it reports an error that lists the choices. */
export function askQuestion(
	report: ValidationReport,
	{ field, code, valuesById, defaultId }: QuestionDefinition,
): Choice | undefined {
	const choices = Object.entries(valuesById).map(([id, value]) => ({ field, code, id, value }));
	const answerId =
		report.answers.find((answer) => answer.field === field && answer.code === code)?.id ??
		defaultId;
	const answer = choices.find(({ id }) => id === answerId);
	report.questions.push({ field, code, choices, answer });
	if (!answer) report.errors.push({ field, code, choices });
	return answer;
}

/** Asks whether `value` means `correctedValue`, unless they are equal. Returns the chosen one. */
export function offerCorrection(
	report: ValidationReport,
	{ field, code }: Pick<Question, "field" | "code">,
	value: string,
	correctedValue: string,
): string {
	if (value === correctedValue) return value;
	const valuesById = { correct: correctedValue, [KEEP_CHOICE_ID]: value };
	return askQuestion(report, { field, code, valuesById })?.value ?? value;
}

/** Reports a `value` of more than `maxLength` code points. True if it is within the limit. */
export function checkLength(
	report: ValidationReport,
	field: string,
	value: string,
	maxLength: number,
): boolean {
	const isWithinLimit = countCodePoints(value) <= maxLength;
	if (!isWithinLimit) {
		report.errors.push({ field, code: "tooManyCharacters", params: { maxLength } });
	}
	return isWithinLimit;
}

/** Reports a blank `value`, or one of more than `maxLength` code points. True if it is neither. */
export function checkRequiredText(
	report: ValidationReport,
	value: string,
	rule: { field: string; requiredCode: ErrorCode; maxLength: number },
): boolean {
	const { field, requiredCode, maxLength } = rule;
	if (!checkLength(report, field, value, maxLength)) return false;
	if (value.trim() === "") reportIncomplete(report, field, requiredCode);
	return value.trim() !== "";
}

/** Reports characters that scanners drop or misread. */
export function checkCharacters(report: ValidationReport, field: string, value: string): void {
	if (hasInvalidCodePoint(value)) report.errors.push({ field, code: "invalidCodePoint" });
	else if (hasControlCharacter(value)) report.errors.push({ field, code: "controlCharacter" });
}
