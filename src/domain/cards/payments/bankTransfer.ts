// EPC069-12, version 002: one value per line, in a fixed order.
import { countrySpecs, isValidBIC, isValidIBAN } from "ibantools";
import { encodeUtf8 } from "../../bytes";
import { removeDigitGrouping } from "../../text";
import { checkLength, reportIncomplete, type ValidationReport } from "../validation";
import { normalizeAmount } from "./amount";
import { checkPayee, normalizeFreeText } from "./fields";
import type { PaymentForm } from "./methods";
import { isEeaCountry, isSepaCountry } from "./regions";

const MAX_PAYEE_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 140;
const MAX_BYTE_COUNT = 331;

/** The identifier, the version, UTF-8 and "SEPA Credit Transfer". */
const HEADER_LINES = ["BCD", "002", "1", "SCT"];

/** Removes the grouping of a printed IBAN, BIC or creditor reference. */
function compactIdentifier(input: string): string {
	return removeDigitGrouping(input).toUpperCase();
}

function compactIban(input: string): string {
	return compactIdentifier(input).replace(/^IBAN:?/, "");
}

/** True for the country code and length of an IBAN, even if a digit is mistyped. */
export function hasIbanShape(input: string): boolean {
	const iban = compactIban(input);
	return (
		/^[A-Z]{2}\d\d[\dA-Z]+$/.test(iban) && iban.length === countrySpecs[iban.slice(0, 2)]?.chars
	);
}

/** Version 002 may omit the BIC only for an account in the European Economic Area. */
export function requiresBic(iban: string): boolean {
	const country = compactIban(iban).slice(0, 2);
	return isSepaCountry(country) && !isEeaCountry(country);
}

function normalizeIban(input: string, report: ValidationReport): string {
	const field = "iban";
	const iban = compactIban(input);
	const country = iban.slice(0, 2);
	if (!isValidIBAN(iban)) {
		const isIncomplete = iban.length < (countrySpecs[country]?.chars ?? Number.POSITIVE_INFINITY);
		report.errors.push({ field, code: "ibanInvalid", isIncomplete });
	} else if (!isSepaCountry(country)) {
		report.errors.push({ field, code: "ibanOutsideSepa" });
	}
	return iban;
}

/** ISO 11649: "RF", two check digits under MOD 97-10, and up to 21 letters or digits. */
function isCreditorReference(text: string): boolean {
	if (!/^RF\d\d[0-9A-Z]{1,21}$/.test(text)) return false;
	const toDigits = (character: string) => Number.parseInt(character, 36);
	const digits = [...text.slice(4), ...text.slice(0, 4)].map(toDigits).join("");
	return BigInt(digits) % 97n === 1n;
}

export const bankTransferForm: PaymentForm = {
	build(input, report) {
		const payee = normalizeFreeText(input.payee, "payee", report);
		checkPayee(payee, MAX_PAYEE_LENGTH, report);
		const iban = normalizeIban(input.iban, report);
		const bic = requiresBic(iban) ? compactIdentifier(input.bic) : "";
		if (requiresBic(iban) && !isValidBIC(bic)) reportIncomplete(report, "bic", "bicInvalid");
		const amount = normalizeAmount(input.amount, "EUR", report);
		const reference = normalizeFreeText(input.reference, "reference", report);
		checkLength(report, "reference", reference, MAX_REFERENCE_LENGTH);

		const purposeCode = "";
		const referenceLines = isCreditorReference(compactIdentifier(reference))
			? [compactIdentifier(reference)]
			: ["", reference];
		const lines = [bic, payee, iban, amount && `EUR${amount}`, purposeCode, ...referenceLines];
		// No line break may follow the last value.
		const content = [...HEADER_LINES, ...lines].join("\n").trimEnd();
		if (report.errors.length === 0 && encodeUtf8(content).length > MAX_BYTE_COUNT) {
			report.errors.push({ field: "reference", code: "tooLongToEncode" });
		}
		return content;
	},
	parse(content) {
		if (!/^BCD\r?\n00\d\r?\n/.test(content)) return null;
		const [bic, payee, iban, amount = "", _purposeCode, creditorReference, freeReference] = content
			.split(/\r?\n/)
			.slice(HEADER_LINES.length);
		const reference = creditorReference || freeReference;
		return { bic, payee, iban, currency: amount.slice(0, 3), amount: amount.slice(3), reference };
	},
};
