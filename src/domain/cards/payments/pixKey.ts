import { parsePhoneNumberFromString } from "libphonenumber-js";
import { convertDigitsToAscii, removeDigitGrouping } from "../../text";
import { isEmailAddress } from "../email";
import {
	askQuestion,
	KEEP_CHOICE_ID,
	reportIncomplete,
	type ValidationReport,
} from "../validation";
import { cleanText } from "./fields";

const MAX_KEY_LENGTH = 77;
const RANDOM_KEY = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** No area code has a zero. */
const MOBILE_NUMBER = /^\+55[1-9]{2}9\d{8}$/;
const CPF = { shape: /^\d{11}$/, maxWeight: 11 };
/** The first twelve characters can be letters. */
const CNPJ = { shape: /^[\dA-Z]{12}\d\d$/, maxWeight: 9 };

/** Modulo 11, with weights that rise from 2 at the right and start again after `maxWeight`. */
function appendCheckDigit(text: string, maxWeight: number): string {
	const sum = [...text].reverse().reduce((total, character, index) => {
		const value = character.charCodeAt(0) - "0".charCodeAt(0);
		return total + value * (2 + (index % (maxWeight - 1)));
	}, 0);
	return text + (((sum * 10) % 11) % 10);
}

function isTaxId(text: string, { shape, maxWeight }: typeof CPF): boolean {
	// A repeated digit passes the check, and is never issued.
	if (!shape.test(text) || new Set(text).size === 1) return false;
	return appendCheckDigit(appendCheckDigit(text.slice(0, -2), maxWeight), maxWeight) === text;
}

/** Returns the key as the Pix directory stores it: a tax id, a phone, an email or a random key. */
export function normalizePixKey(input: string, report: ValidationReport): string {
	const field = "pixKey";
	const text = convertDigitsToAscii(cleanText(input));
	const isEmail = isEmailAddress(text) && /^[!-~]+$/.test(text) && text.length <= MAX_KEY_LENGTH;
	if (isEmail || RANDOM_KEY.test(text)) return text.toLowerCase();

	const compactText = removeDigitGrouping(text).replace(/[./]/g, "").toUpperCase();
	const taxId = [CPF, CNPJ].some((kind) => isTaxId(compactText, kind)) ? compactText : undefined;
	// Only a tax id is printed with dots.
	const phoneNumber = text.includes(".")
		? undefined
		: parsePhoneNumberFromString(text, { defaultCountry: "BR", extract: false })?.number;
	const phone = phoneNumber && MOBILE_NUMBER.test(phoneNumber) ? phoneNumber : undefined;
	if (taxId && phone) {
		const valuesById = { [KEEP_CHOICE_ID]: taxId, phone };
		return askQuestion(report, { field, code: "pixKeyType", valuesById })?.value ?? taxId;
	}
	if (!taxId && !phone) reportIncomplete(report, field, "pixKeyInvalid");
	return taxId ?? phone ?? "";
}
