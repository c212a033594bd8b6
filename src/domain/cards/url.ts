import { removeInvisibleMarks } from "../text";
import type { CardTypeDefinition } from "./definition";
import { isEmailAddress } from "./email";
import { offerCorrection, reportIncomplete, type ValidationReport } from "./validation";

const SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const HOST_WITH_PORT = /^[^:]+:\d{1,5}(?:[/?#]|$)/;

/** Schemes whose content can look like a port number, as in "sms:12345". */
const NUMERIC_SCHEME = /^(?:tel|sms|smsto|mms|fax|geo):/i;

/** "https//host", "http:/host" and "https://https://host", after "https://" has been added. */
const MISTYPED_WEB_SCHEME = /^https?:(?!\/\/)|^https?:\/\/https?[:;.]?\/\//i;

/** A label pasted with the address, as in "Menu: example.com", which would pass for a scheme. */
const LEADING_LABEL = /^[^:/]+:\s/;

const WEB_AUTHORITY = /^(https?:\/\/)([^/?#]*)/i;

/** Punctuation from the text around an address. */
const HOST_PUNCTUATION = /[<>"'();,：]/;

/** A host that starts with a dot or has two in a row, or a missing host or port. */
const EMPTY_HOST_PART = /^[.:]|\.\.|:$/;

const WEB_SCHEMES = ["https", "http"];

function getHostAndPort(url: string): string | undefined {
	return WEB_AUTHORITY.exec(url)?.[2]?.split("@").at(-1);
}

function hasInvalidAuthority(url: string): boolean {
	const host = getHostAndPort(url) ?? "";
	const authority = WEB_AUTHORITY.exec(url)?.[2] ?? "";
	return /\s/.test(authority) || HOST_PUNCTUATION.test(host) || EMPTY_HOST_PART.test(host);
}

/** True if one insertion, deletion, substitution or swap of neighbours makes the texts equal. */
function isOneEditApart(first: string, second: string): boolean {
	let index = 0;
	while (index < first.length && first[index] === second[index]) index++;
	const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
	const swappedRest = firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2);
	return (
		[firstRest.slice(1), swappedRest].includes(secondRest) ||
		[firstRest, firstRest.slice(1)].includes(secondRest.slice(1))
	);
}

/** "htps://example.com" becomes "https://example.com". */
function correctScheme(url: string): string {
	const scheme = SCHEME.exec(url)?.[0].slice(0, -1).toLowerCase() ?? "";
	const webScheme = WEB_SCHEMES.find((name) => isOneEditApart(scheme, name));
	if (!webScheme || WEB_SCHEMES.includes(scheme)) return url;
	return `${webScheme}://${url.replace(SCHEME, "").replace(/^\/+/, "")}`;
}

/** "https://example/menu" becomes "https://example.com/menu". An IPv6 address has no dot either. */
function completeHost(url: string): string {
	if (/[.[]/.test(getHostAndPort(url) ?? ".")) return url;
	return url.replace(WEB_AUTHORITY, (authority) => authority.replace(/(:\d+)?$/, ".com$1"));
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
	if (/[\t\r\n]/.test(url)) {
		report.errors.push({ field, code: "urlHasLineBreak" });
	} else if (getHostAndPort(url) === "" || /^\/*$/.test(url.replace(SCHEME, ""))) {
		reportIncomplete(report, field, "urlRequired");
	} else if (isEmailAddress(text) && !text.includes("/")) {
		report.errors.push({ field, code: "urlIsEmailAddress" });
	} else if (MISTYPED_WEB_SCHEME.test(url) || LEADING_LABEL.test(url) || hasInvalidAuthority(url)) {
		reportIncomplete(report, field, "urlMalformed");
	} else {
		const webUrl = offerCorrection(report, { field, code: "urlScheme" }, url, correctScheme(url));
		return offerCorrection(report, { field, code: "urlHost" }, webUrl, completeHost(webUrl));
	}
	return url;
}

export function encodeUrl(url: string): string {
	return url.replace(SCHEME, (scheme) => scheme.toLowerCase()).replaceAll(" ", "%20");
}

export const urlDefinition: CardTypeDefinition<"url"> = {
	emptyInput: { url: "" },
	normalize: ({ url }, report) => ({ url: normalizeUrl(url, "url", report) }),
	encode: ({ url }) => encodeUrl(url),
	summarize: ({ url }) => url.replace(/^https?:\/\/(?:www\.)?/i, "").replace(/\/$/, ""),
	suggestName({ url }) {
		const text = trimUrl(url);
		const host = getHostAndPort(hasScheme(text) ? text : `https://${text}`) ?? "";
		return host.replace(/^www\./i, "").replace(/:.*/, "");
	},
	listValues: ({ url }) => [{ label: "url", value: url }],
};
