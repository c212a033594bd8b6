import { isBlank, LINE_BREAKS } from "../text";
import type { Payload } from "./cardSchema";
import type { CardTypeDefinition } from "./definition";
import { normalizeEmailAddress } from "./email";
import { normalizePhoneNumber } from "./phone";
import { encodeUrl, normalizeUrl } from "./url";
import { reportIncomplete, type ValidationReport } from "./validation";

type OptionalField = Exclude<keyof Payload<"contact">, "fullName">;
type Normalizer = (value: string, field: string, report: ValidationReport) => string;

function normalizeText(value: string): string {
	return value.trim().replace(LINE_BREAKS, "\n");
}

const NORMALIZERS: [OptionalField, Normalizer][] = [
	["org", normalizeText],
	["title", normalizeText],
	["phone", normalizePhoneNumber],
	["secondPhone", normalizePhoneNumber],
	["email", normalizeEmailAddress],
	["address", normalizeText],
	["url", normalizeUrl],
];

/** RFC 2426 section 4. */
function escapeText(value: string): string {
	return value.replace(/[\\,;]/g, "\\$&").replace(LINE_BREAKS, "\\n");
}

export const contactDefinition: CardTypeDefinition<"contact"> = {
	emptyInput: { fullName: "", ...Object.fromEntries(NORMALIZERS.map(([field]) => [field, ""])) },
	normalize(input, report) {
		if (isBlank(input.fullName)) reportIncomplete(report, "fullName", "fullNameRequired");
		const payload: Payload<"contact"> = { fullName: normalizeText(input.fullName) };
		for (const [field, normalizeField] of NORMALIZERS) {
			const value = input[field] ?? "";
			if (!isBlank(value)) payload[field] = normalizeField(value, field, report);
		}
		return payload;
	},
	encode({ fullName, org, title, phone, secondPhone, email, address, url }) {
		// Lines are not folded, because Android's contact importer fails on folded lines.
		const lines = [
			"BEGIN:VCARD",
			"VERSION:3.0",
			`N:;${escapeText(fullName)};;;`,
			`FN:${escapeText(fullName)}`,
			org && `ORG:${escapeText(org)}`,
			title && `TITLE:${escapeText(title)}`,
			phone && `TEL:${phone}`,
			secondPhone && `TEL:${secondPhone}`,
			email && `EMAIL:${escapeText(email)}`,
			// The whole address is the street component, because its parts differ between countries.
			address && `ADR:;;${escapeText(address)};;;;`,
			url && `URL:${encodeUrl(url)}`,
			"END:VCARD",
		];
		return `${lines.filter(Boolean).join("\r\n")}\r\n`;
	},
	summarize: ({ fullName }) => fullName,
	suggestName: ({ fullName }) => fullName,
	listValues: (payload) => [
		{ label: "contactName", value: payload.fullName },
		...(["phone", "secondPhone", "email", "org", "title", "address", "url"] as const).map(
			(label) => ({ label, value: payload[label] }),
		),
	],
};
