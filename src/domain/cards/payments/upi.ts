// NPCI's UPI Linking Specification.
import { convertDigitsToAscii, parseQuery } from "../../text";
import { checkLength, reportIncomplete } from "../validation";
import { normalizeAmount } from "./amount";
import { checkPayee, cleanText, normalizeFreeText } from "./fields";
import type { PaymentForm } from "./methods";

const MAX_PAYEE_LENGTH = 99;
const MAX_NOTE_LENGTH = 50;

/** Unlike the domain of an email address, the handle after the "@" has no dot, unless it names a branch. */
const UPI_ID = /^[\w.-]{2,256}@[a-z][a-z\d]{1,63}(?:\.ifsc\.npci)?$/i;

export function isUpiId(text: string): boolean {
	return UPI_ID.test(text);
}

export const upiForm: PaymentForm = {
	build(input, report) {
		const payee = normalizeFreeText(input.payee, "payee", report);
		checkPayee(payee, MAX_PAYEE_LENGTH, report);
		const upiId = convertDigitsToAscii(cleanText(input.upiId));
		if (!isUpiId(upiId)) reportIncomplete(report, "upiId", "upiIdInvalid");
		const amount = normalizeAmount(input.amount, "INR", report);
		const note = normalizeFreeText(input.reference, "reference", report);
		checkLength(report, "reference", note, MAX_NOTE_LENGTH);
		if (report.errors.length > 0) return "";

		// The "@" stays literal, because some payment apps do not decode the id.
		const parameters = [
			`pa=${upiId}`,
			`pn=${encodeURIComponent(payee)}`,
			amount && `am=${amount}`,
			"cu=INR",
			note && `tn=${encodeURIComponent(note)}`,
		];
		return `upi://pay?${parameters.filter(Boolean).join("&")}`;
	},
	parse(content) {
		if (!/^upi:\/\//i.test(content)) return null;
		// Many generators write a space as "+", as HTML forms do.
		const query = parseQuery(content.replaceAll("+", "%20"));
		return {
			payee: query.get("pn"),
			upiId: query.get("pa"),
			currency: query.get("cu") ?? "INR",
			amount: query.get("am"),
			reference: query.get("tn"),
		};
	},
};
