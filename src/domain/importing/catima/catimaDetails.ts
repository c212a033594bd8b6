import type { CardDetail } from "../../cards/cardSchema";
import { DATE_FORMAT, type ImportContext } from "../importContext";
import { getCodeText, hasBarcode } from "./catimaCode";
import type { CatimaFields } from "./catimaTable";
import { isScientificNotation, parseInteger } from "./spreadsheetDamage";

/** As Java's BigDecimal writes an amount of money. */
const DECIMAL_NUMBER = /^-?\d{1,11}(?:\.\d{1,6})?(?:E\+0?\d)?$/;

/** "12,50". With three decimals, the comma could group thousands. */
const DECIMAL_COMMA = /,(?=\d\d?$)/;

/** A balance that is not a plain number is shown as it is written. */
function createBalanceDetail(fields: CatimaFields, context: ImportContext): CardDetail {
	const text = fields.balance.trim();
	const currency = fields.balancetype.trim();
	const decimalText = text.replace(DECIMAL_COMMA, ".");
	const label = currency ? context.labels.balance : context.labels.points;
	// Catima writes 0 for a card that has no balance.
	if (Number(decimalText) === 0) return { label, value: "" };
	const value = DECIMAL_NUMBER.test(decimalText)
		? context.formatAmount(Number(decimalText), currency)
		: `${text} ${currency}`.trim();
	return { label, value };
}

/** Catima stores local midnight, so the date is that of the phone's time zone. */
function formatDate(text: string, context: ImportContext): string {
	const time = parseInteger(text);
	if (time !== null) return context.formatDate(time, DATE_FORMAT);
	if (!isScientificNotation(text)) return text.trim();
	context.omissions.add("unreadableDates");
	return "";
}

export function listCatimaDetails(fields: CatimaFields, context: ImportContext): CardDetail[] {
	const { labels } = context;
	const hasUnusedValue = !hasBarcode(fields) && fields.barcodeid !== getCodeText(fields);
	return [
		createBalanceDetail(fields, context),
		{ label: labels.validFrom, value: formatDate(fields.validfrom, context) },
		{ label: labels.expiry, value: formatDate(fields.expiry, context) },
		{ label: labels.barcodeValue, value: hasUnusedValue ? fields.barcodeid : "" },
	].filter(({ value }) => value !== "");
}
