/** GS1 modulo 10: the weights alternate 3, 1 from the rightmost digit. */
export function calculateCheckDigit(dataDigits: string): string {
	const sum = [...dataDigits]
		.reverse()
		.reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
	return String((10 - (sum % 10)) % 10);
}

/** Restores the zeros that the 7 data digits of a UPC-E omit from the 11 of a UPC-A. */
function expandUpcE(dataDigits: string): string {
	const lastDigit = dataDigits.charAt(6);
	const insertZeros = (index: number) =>
		`${dataDigits.slice(0, index)}00000${dataDigits.slice(index, 6)}`;
	if (lastDigit <= "2") return `${dataDigits.slice(0, 3)}${lastDigit}0000${dataDigits.slice(3, 6)}`;
	if (lastDigit === "3") return insertZeros(4);
	if (lastDigit === "4") return insertZeros(5);
	return `${dataDigits.slice(0, 6)}0000${lastDigit}`;
}

/** A UPC-E has the check digit of the UPC-A that it abbreviates. */
export function calculateUpcECheckDigit(dataDigits: string): string {
	return calculateCheckDigit(expandUpcE(dataDigits));
}

export function hasValidCheckDigit(digits: string, calculate = calculateCheckDigit): boolean {
	return digits.endsWith(calculate(digits.slice(0, -1)));
}
