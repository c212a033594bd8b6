// A static BR Code, by Banco Central do Brasil's "Manual de Padrões para Iniciação do Pix".
import { convertDigitsToAscii, removeDiacritics } from "../../text";
import { checkLength, checkRequiredText, type ValidationReport } from "../validation";
import { normalizeAmount } from "./amount";
import { appendCrc, encodeField, isEmvCode, parseFields } from "./emv";
import { checkPayee, cleanText } from "./fields";
import type { PaymentForm } from "./methods";
import { normalizePixKey } from "./pixKey";

const MAX_PAYEE_LENGTH = 25;
const MAX_CITY_LENGTH = 15;
const MAX_REFERENCE_LENGTH = 25;

const PIX_DOMAIN = "br.gov.bcb.pix";
const UNSPECIFIED_CATEGORY = "0000";
const BRAZILIAN_REAL = "986";
const NO_REFERENCE = "***";

const IDS = {
	format: "00",
	account: "26",
	category: "52",
	currency: "53",
	amount: "54",
	country: "58",
	payee: "59",
	city: "60",
	additionalData: "62",
};

/** Within `IDS.account` and `IDS.additionalData`. */
const NESTED_IDS = { domain: "00", key: "01", reference: "05" };

/** The format allows only ASCII, so "São Paulo" becomes "Sao Paulo". */
function normalizeAscii(input: string, field: string, report: ValidationReport): string {
	const text = removeDiacritics(cleanText(input)).replaceAll("’", "'");
	if (/[^\x20-\x7E]/.test(text)) report.errors.push({ field, code: "asciiOnly" });
	return text;
}

function normalizeReference(input: string, report: ValidationReport): string {
	const field = "reference";
	const reference = convertDigitsToAscii(cleanText(input));
	if (/[^\da-z]/i.test(reference)) report.errors.push({ field, code: "lettersAndDigitsOnly" });
	else checkLength(report, field, reference, MAX_REFERENCE_LENGTH);
	return reference;
}

export const pixForm: PaymentForm = {
	build(input, report) {
		const payee = normalizeAscii(input.payee, "payee", report);
		checkPayee(payee, MAX_PAYEE_LENGTH, report);
		const key = normalizePixKey(input.pixKey, report);
		const city = normalizeAscii(input.city, "city", report);
		const cityRule = {
			field: "city",
			requiredCode: "cityRequired",
			maxLength: MAX_CITY_LENGTH,
		} as const;
		checkRequiredText(report, city, cityRule);
		const amount = normalizeAmount(input.amount, "BRL", report);
		const reference = normalizeReference(input.reference, report) || NO_REFERENCE;

		const account = encodeField(NESTED_IDS.domain, PIX_DOMAIN) + encodeField(NESTED_IDS.key, key);
		const fields = [
			encodeField(IDS.format, "01"),
			encodeField(IDS.account, account),
			encodeField(IDS.category, UNSPECIFIED_CATEGORY),
			encodeField(IDS.currency, BRAZILIAN_REAL),
			encodeField(IDS.amount, amount),
			encodeField(IDS.country, "BR"),
			encodeField(IDS.payee, payee),
			encodeField(IDS.city, city),
			encodeField(IDS.additionalData, encodeField(NESTED_IDS.reference, reference)),
		];
		return appendCrc(fields.join(""));
	},
	parse(content) {
		if (!isEmvCode(content)) return null;
		const fields = parseFields(content);
		// A code that also takes cards can have its Pix account in any field from 26 to 51.
		const account = [...fields.values()]
			.map(parseFields)
			.find((nestedFields) => nestedFields.get(NESTED_IDS.domain)?.toLowerCase() === PIX_DOMAIN);
		if (!account) return null;
		const reference = parseFields(fields.get(IDS.additionalData)).get(NESTED_IDS.reference);
		return {
			payee: fields.get(IDS.payee),
			pixKey: account.get(NESTED_IDS.key),
			city: fields.get(IDS.city),
			currency: "BRL",
			amount: fields.get(IDS.amount),
			reference: reference === NO_REFERENCE ? undefined : reference,
		};
	},
};
