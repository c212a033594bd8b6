import { createReport } from "../validation";
import { normalizeAmount } from "./amount";

function inspectAmount(input, currency = "EUR") {
	const report = createReport();
	const amount = normalizeAmount(input, currency, report);
	return { amount, errorCodes: report.errors.map(({ code }) => code) };
}

it.each([
	[" ", ""],
	["4", "4.00"],
	["4,5", "4.50"],
	["4.", "4.00"],
	[",01", "0.01"],
	["007", "7.00"],
	["1.234,56", "1234.56"],
	["1,234.56", "1234.56"],
	["1\u202F234,56", "1234.56"],
	["1’234.50", "1234.50"],
	["1.234.567", "1234567.00"],
	["12,34,567.8", "1234567.80"],
	["999999999.99", "999999999.99"],
	["４．５０", "4.50"],
	["١٬٢٣٤٫٥٠", "1234.50"],
	["४.५०", "4.50"],
	["\u200E4.50\n", "4.50"],
])("reads %j as %j", (input, amount) => {
	expect(inspectAmount(input)).toEqual({ amount, errorCodes: [] });
});

it.each([
	["4,50\u00A0€", "EUR"],
	["eur 4.50", "EUR"],
	["Rs. 4.50", "INR"],
	["₹4.50", "INR"],
	["R$ 4,50", "BRL"],
])("ignores the sign in %j for %s", (input, currency) => {
	expect(inspectAmount(input, currency).amount).toBe("4.50");
});

it.each([
	["1.234", "amountAmbiguous"],
	["1,234", "amountAmbiguous"],
	["4 50", "amountInvalid"],
	["4€50", "amountInvalid"],
	["₹40", "amountInvalid"],
	["$4", "amountInvalid"],
	["0.005", "amountInvalid"],
	["4.50.00", "amountInvalid"],
	["1,234,56", "amountInvalid"],
	["1.12,345", "amountInvalid"],
	["-4", "amountInvalid"],
	["1e3", "amountInvalid"],
	["0,00", "amountOutOfRange"],
	["1000000000", "amountOutOfRange"],
])("refuses %j in euros with %s", (input, errorCode) => {
	expect(inspectAmount(input).errorCodes).toEqual([errorCode]);
});
