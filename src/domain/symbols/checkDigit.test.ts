import { calculateCheckDigit, calculateUpcECheckDigit } from "./checkDigit";

it.each([
	["9638507", "4"],
	["400638133393", "1"],
	["0412345678901", "8"],
	["978316148410", "0"],
])("gives %s the check digit %s", (dataDigits, checkDigit) => {
	expect(calculateCheckDigit(dataDigits)).toBe(checkDigit);
});

it.each([
	["0123450", "01200000345"],
	["0123452", "01220000345"],
	["0123453", "01230000045"],
	["0123454", "01234000005"],
	["1123457", "11234500007"],
])("gives the UPC-E %s the check digit of the UPC-A %s", (upcEDigits, upcADigits) => {
	expect(calculateUpcECheckDigit(upcEDigits)).toBe(calculateCheckDigit(upcADigits));
});
