import { z } from "zod";
import { removeInvisibleMarks } from "../text";
import type { CardTypeDefinition } from "./definition";
import { reportIncomplete, type ValidationReport } from "./validation";

const SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const HOST_WITH_PORT = /^[^:]+:\d{1,5}(?:[/?#]|$)/;

/** Schemes whose content can look like a port number, as in "sms:12345". */
const NUMERIC_SCHEME = /^(?:tel|sms|smsto|mms|fax|geo):/i;

/** "https//host", "http:/host" and "https://https://host", after "https://" has been added. */
const MISTYPED_WEB_SCHEME = /^https?:(?!\/\/)|^https?:\/\/https?[:;.]?\/\//i;

/** A label pasted with the address, as in "Menu: example.com", which would pass for a scheme. */
const LEADING_LABEL = /^[^:/]+:\s/;

/** Finds punctuation from the text around an address, and a missing host or port. */
function isInvalidAuthority(authority: string): boolean {
	const host = authority.slice(authority.lastIndexOf("@") + 1);
	return /\s/.test(authority) || /[<>"'();,：]|^:|:$/.test(host);
}

function hasScheme(url: string): boolean {
	return NUMERIC_SCHEME.test(url) || (SCHEME.test(url) && !HOST_WITH_PORT.test(url));
}

/** Trims whitespace and invisible marks. Inner marks stay: joiners are part of some words. */
function trimUrl(input: string): string {
	const visibleText = removeInvisibleMarks(input).trim();
	const startIndex = input.indexOf(visibleText.charAt(0));
	const endIndex = input.lastIndexOf(visibleText.slice(-1)) + 1;
	return visibleText === "" ? "" : input.slice(startIndex, endIndex);
}

export function normalizeUrl(input: string, field: string, report: ValidationReport): string {
	const text = trimUrl(input);
	const url = hasScheme(text) ? text : `https://${text.replace(/^\/\//, "")}`;
	const webAuthority = /^https?:\/\/([^/?#]*)/i.exec(url)?.[1];
	if (/[\t\r\n]/.test(url)) {
		report.errors.push({ field, code: "urlHasLineBreak" });
	} else if (webAuthority === "" || /^\/*$/.test(url.replace(SCHEME, ""))) {
		reportIncomplete(report, field, "urlRequired");
	} else if (
		MISTYPED_WEB_SCHEME.test(url) ||
		LEADING_LABEL.test(url) ||
		isInvalidAuthority(webAuthority ?? "")
	) {
		reportIncomplete(report, field, "urlMalformed");
	}
	return url;
}

export function encodeUrl(url: string): string {
	return url.replace(SCHEME, (scheme) => scheme.toLowerCase()).replaceAll(" ", "%20");
}

const schema = z.object({ url: z.string() });

export type UrlPayload = z.infer<typeof schema>;

export const urlDefinition: CardTypeDefinition<UrlPayload> = {
	schema,
	emptyInput: { url: "" },
	normalize: ({ url }, report) => ({ url: normalizeUrl(url, "url", report) }),
	encode: ({ url }) => encodeUrl(url),
	summarize: ({ url }) => url.replace(/^https?:\/\/(?:www\.)?/i, "").replace(/\/$/, ""),
};
