import { countCodePoints, groupByFour, trimInvisibleCharacters } from "../text";
import type { CardTypeDefinition } from "./definition";
import { bankTransferForm, hasIbanShape } from "./payments/bankTransfer";
import { hasValidCrc, isEmvCode } from "./payments/emv";
import type { PaymentForm, PaymentInput, PaymentMethod } from "./payments/methods";
import { pixForm } from "./payments/pix";
import { findPaymentScheme } from "./payments/schemes";
import { isUpiId, upiForm } from "./payments/upi";
import { checkRequiredText, createReport, type ValidationReport } from "./validation";

export const MAX_PAYMENT_LENGTH = 500;

const FORMS = { bank: bankTransferForm, upi: upiForm, pix: pixForm } satisfies Record<
	Exclude<PaymentMethod, "other">,
	PaymentForm
>;

const EMPTY_INPUT: PaymentInput = {
	method: "other",
	content: "",
	payee: "",
	iban: "",
	bic: "",
	upiId: "",
	pixKey: "",
	city: "",
	amount: "",
	reference: "",
};

/** Reads a code of one of the three methods, whoever wrote it. */
function parseContent(content: string) {
	for (const method of ["bank", "upi", "pix"] as const) {
		const values = FORMS[method].parse(content.trim());
		if (values) return { ...values, method };
	}
	return null;
}

function normalizeRawContent(input: string, report: ValidationReport): string {
	const field = "content";
	const content = trimInvisibleCharacters(input);
	const rule = { field, requiredCode: "paymentRequired", maxLength: MAX_PAYMENT_LENGTH } as const;
	if (!checkRequiredText(report, content, rule)) return content;
	if (isEmvCode(content) && !hasValidCrc(content)) {
		report.errors.push({ field, code: "paymentChecksum" });
	} else if (hasIbanShape(content)) {
		const suggestion = { method: "bank", iban: content, content: "" };
		report.errors.push({ field, code: "paymentBareIban", suggestion });
	} else if (isUpiId(content)) {
		const suggestion = { method: "upi", upiId: content, content: "" };
		report.errors.push({ field, code: "paymentBareUpiId", suggestion });
	}
	return content;
}

/** Returns "" for a form with errors, so that none is repeated for the hidden `content` field. */
function buildContent(form: PaymentForm, input: PaymentInput, report: ValidationReport): string {
	const content = form.build(input, report);
	// Percent-encoding makes nine characters of one Devanagari letter.
	if (report.errors.length === 0 && countCodePoints(content) > MAX_PAYMENT_LENGTH) {
		const field = input.reference.length > input.payee.length ? "reference" : "payee";
		report.errors.push({ field, code: "tooLongToEncode" });
	}
	return report.errors.length === 0 ? content : "";
}

export const paymentDefinition: CardTypeDefinition<"payment"> = {
	emptyInput: EMPTY_INPUT,
	/** Opens a form only if it writes the same string again, so that an edit drops no field. */
	createInput({ content }) {
		const parsedValues = parseContent(content);
		if (!parsedValues) return { content };
		const { currency: _currency, ...values } = parsedValues;
		const entries = Object.entries(values).filter(([, value]) => value !== undefined);
		const input: PaymentInput = { ...EMPTY_INPUT, ...Object.fromEntries(entries) };
		const isExact = FORMS[values.method].build(input, createReport()) === content;
		return isExact ? input : { content };
	},
	affectsOtherFields: () => true,
	normalize(input, report) {
		if (input.method === "other") return { content: normalizeRawContent(input.content, report) };
		return { content: buildContent(FORMS[input.method], input, report) };
	},
	encode: ({ content }) => content,
	summarize: ({ content }) => parseContent(content)?.payee || findPaymentScheme(content) || content,
	suggestName: ({ method, payee, content }) =>
		method === "other" ? parseContent(content)?.payee || findPaymentScheme(content) || "" : payee,
	listSearchTerms({ content }) {
		const values = parseContent(content);
		return values ? [values.bic, values.city] : [content];
	},
	listValues({ content }) {
		const { payee, iban, upiId, pixKey, amount, currency, reference } = parseContent(content) ?? {};
		return [
			{ label: "payee", value: payee },
			{ label: "iban", value: iban, displayValue: iban && groupByFour(iban) },
			{ label: "upiId", value: upiId },
			{ label: "pixKey", value: pixKey },
			{ label: "amount", value: amount, displayValue: `${amount} ${currency}` },
			{ label: "reference", value: reference },
		];
	},
};
