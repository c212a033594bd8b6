import { z } from "zod";
import { encodeUtf8, hasOuterWhitespace } from "../text";
import type { CardTypeDefinition } from "./definition";
import { checkRequiredText } from "./validation";

export const MAX_PAYMENT_LENGTH = 500;

const EMV_PREFIX = /^000201/;
const BARE_UPI_ID = /^[\w.-]+@[a-z]+$/i;

/** Names are trademarks or standards, so they are the same in every language. */
const PAYMENT_SCHEMES: [name: string, pattern: RegExp][] = [
	["PIX", /^000201.*br\.gov\.bcb\.pix/i],
	["EMV", EMV_PREFIX],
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

/** CRC-16/CCITT-FALSE, as EMVCo's merchant-presented QR specification requires. */
function calculateCrc(text: string): number {
	let crc = 0xffff;
	for (const byte of encodeUtf8(text)) {
		crc ^= byte << 8;
		for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
			crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
		}
	}
	return crc;
}

function hasValidEmvCrc(content: string): boolean {
	return (
		/6304[0-9A-F]{4}$/i.test(content) &&
		Number.parseInt(content.slice(-4), 16) === calculateCrc(content.slice(0, -4))
	);
}

const schema = z.object({ content: z.string() });

export type PaymentPayload = z.infer<typeof schema>;

export const paymentDefinition: CardTypeDefinition<PaymentPayload> = {
	schema,
	emptyInput: { content: "" },
	normalize(input, report) {
		const field = "content";
		const rule = { field, requiredCode: "paymentRequired", maxLength: MAX_PAYMENT_LENGTH } as const;
		if (!checkRequiredText(report, input.content, rule)) return input;
		const content = input.content.trim();
		if (hasOuterWhitespace(input.content)) {
			report.notices.push({ field, code: "paymentOuterSpace" });
		}
		if (EMV_PREFIX.test(content) && !hasValidEmvCrc(content)) {
			report.notices.push({ field, code: "paymentChecksum" });
		}
		if (BARE_UPI_ID.test(content)) report.notices.push({ field, code: "paymentBareUpiId" });
		return input;
	},
	encode: ({ content }) => content,
	summarize: ({ content }) => findPaymentScheme(content) ?? content,
};
