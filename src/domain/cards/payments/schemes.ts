/** Names are trademarks or standards, so they are the same in every language. */
const PAYMENT_SCHEMES: [name: string, pattern: RegExp][] = [
	["Pix", /^000201.*br\.gov\.bcb\.pix/i],
	// Without its final CRC field, it could be a card number that starts with the same digits.
	["EMV", /^000201.*6304[\da-f]{4}$/i],
	["SEPA", /^BCD\r?\n00\d\r?\n/],
	["Swiss QR", /^SPC\r?\n\d{4}\r?\n/],
	["QR Platba", /^SPD\*\d/],
	["UPI", /^upi:\/\//i],
	["payto", /^payto:\/\//i],
	["Bitcoin", /^bitcoin:/i],
	["Bitcoin Cash", /^bitcoincash:/i],
	["Lightning", /^lightning:/i],
	["Ethereum", /^ethereum:/i],
	["Litecoin", /^litecoin:/i],
	["Dogecoin", /^dogecoin:/i],
	["Monero", /^monero:/i],
	["Solana", /^solana:/i],
];

export function findPaymentScheme(content: string): string | undefined {
	return PAYMENT_SCHEMES.find(([, pattern]) => pattern.test(content.trim()))?.[0];
}
