import { z } from "zod";
import { LINE_BREAKS, removeInvisibleMarks } from "../text";
import type { CardTypeDefinition } from "./definition";
import { normalizeEmailAddress } from "./email";
import { normalizePhoneNumber } from "./phone";
import { encodeUrl, normalizeUrl } from "./url";
import { reportIncomplete } from "./validation";

const schema = z.object({
	fullName: z.string(),
	org: z.string().optional(),
	title: z.string().optional(),
	phone: z.string().optional(),
	email: z.string().optional(),
	url: z.string().optional(),
});

export type ContactPayload = z.infer<typeof schema>;

function hasContent(value: string | undefined): value is string {
	return value !== undefined && removeInvisibleMarks(value).trim() !== "";
}

function normalizeText(value: string): string {
	return value.trim().replace(LINE_BREAKS, "\n");
}

/** RFC 2426 section 4. */
function escapeText(value: string): string {
	return value.replace(/[\\,;]/g, "\\$&").replace(LINE_BREAKS, "\\n");
}

export const contactDefinition: CardTypeDefinition<ContactPayload> = {
	schema,
	emptyInput: { fullName: "", org: "", title: "", phone: "", email: "", url: "" },
	normalize({ fullName, org, title, phone, email, url }, report) {
		if (!hasContent(fullName)) reportIncomplete(report, "fullName", "fullNameRequired");
		const payload: ContactPayload = { fullName: normalizeText(fullName) };
		if (hasContent(org)) payload.org = normalizeText(org);
		if (hasContent(title)) payload.title = normalizeText(title);
		if (hasContent(phone)) payload.phone = normalizePhoneNumber(phone, "phone", report);
		if (hasContent(email)) payload.email = normalizeEmailAddress(email, "email", report);
		if (hasContent(url)) payload.url = normalizeUrl(url, "url", report);
		return payload;
	},
	encode({ fullName, org, title, phone, email, url }) {
		// Lines are not folded, because Android's contact importer fails on folded lines.
		const lines = [
			"BEGIN:VCARD",
			"VERSION:3.0",
			`N:;${escapeText(fullName)};;;`,
			`FN:${escapeText(fullName)}`,
			org && `ORG:${escapeText(org)}`,
			title && `TITLE:${escapeText(title)}`,
			phone && `TEL:${phone}`,
			email && `EMAIL:${escapeText(email)}`,
			url && `URL:${encodeUrl(url)}`,
			"END:VCARD",
		];
		return `${lines.filter(Boolean).join("\r\n")}\r\n`;
	},
	summarize: ({ fullName }) => fullName,
};
