import { removeMarksExceptJoiners, trimInvisibleCharacters } from "../text";
import type { CardTypeDefinition } from "./definition";
import { isEmailAddress } from "./email";
import { offerCorrection, reportIncomplete, type ValidationReport } from "./validation";

const SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const HOST_WITH_PORT = /^[^:]+:\d{1,5}(?:[/?#]|$)/;

/** Schemes whose content can look like a port number, as in "sms:12345". */
const NUMERIC_SCHEME = /^(?:tel|sms|smsto|mms|fax|geo):/i;

/** "htps//host", "http:/host" and "https://https://host", after "https://" has been added. */
const MISTYPED_WEB_SCHEME = /^https?:(?!\/\/)|^https?:\/\/[a-z]+[:;.]?\/\//i;

/** A label pasted with the address, as in "Menu: example.com", which would pass for a scheme. */
const LEADING_LABEL = /^[^:/]+:\s/;

const WEB_AUTHORITY = /^(https?:\/\/)([^/?#]*)/i;

/** Punctuation from the text around an address, or in its full-width form. */
const HOST_PUNCTUATION = /[<>"'();,!*\\^`{|}：．。／]/;

/** A host that starts with a dot, has two in a row, or ends with its only one. */
const EMPTY_HOST_LABEL = /^\.|\.\.|^[^.]*\.$/;

/** A name or a bracketed IPv6 address, and the rest. */
const HOST_AND_PORT = /^(\[[^\]]*\]|[^:]*)(.*)$/s;

const MAX_PORT = 65_535;

const WEB_SCHEMES = ["https", "http"];

function getHostAndPort(url: string): string | undefined {
	return WEB_AUTHORITY.exec(url)?.[2]?.split("@").at(-1);
}

function hasInvalidAuthority(url: string): boolean {
	const hostAndPort = getHostAndPort(url);
	if (hostAndPort === undefined) return false;
	const [, host = "", portSuffix = ""] = HOST_AND_PORT.exec(hostAndPort) ?? [];
	const hasValidPort = /^(?::\d+)?$/.test(portSuffix) && Number(portSuffix.slice(1)) <= MAX_PORT;
	const hasValidHost = host !== "" && !HOST_PUNCTUATION.test(host) && !EMPTY_HOST_LABEL.test(host);
	return !hasValidHost || !hasValidPort || /\s/.test(WEB_AUTHORITY.exec(url)?.[2] ?? "");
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

function addMissingScheme(text: string): string {
	return hasScheme(text) ? text : `https://${text.replace(/^\/\//, "")}`;
}

/** Reports what no reading of `url` can resolve. True if there is nothing. */
function checkUrl(url: string, field: string, report: ValidationReport): boolean {
	if (/[\t\r\n]/.test(url)) {
		report.errors.push({ field, code: "urlHasLineBreak" });
	} else if (getHostAndPort(url) === "" || /^\/*$/.test(url.replace(SCHEME, ""))) {
		reportIncomplete(report, field, "urlRequired");
	} else if (MISTYPED_WEB_SCHEME.test(url) || LEADING_LABEL.test(url) || hasInvalidAuthority(url)) {
		reportIncomplete(report, field, "urlMalformed");
	} else {
		return true;
	}
	return false;
}

export function normalizeUrl(input: string, field: string, report: ValidationReport): string {
	const text = trimInvisibleCharacters(removeMarksExceptJoiners(input));
	const url = addMissingScheme(text);
	if (isEmailAddress(text) && !text.includes("/")) {
		report.errors.push({ field, code: "urlIsEmailAddress" });
		return url;
	}
	if (!checkUrl(url, field, report)) return url;
	const chosenUrl = offerCorrection(report, { field, code: "urlScheme" }, url, correctScheme(url));
	// The rules for a host apply only once the scheme is that of the web.
	if (chosenUrl !== url && !checkUrl(chosenUrl, field, report)) return chosenUrl;
	return offerCorrection(report, { field, code: "urlHost" }, chosenUrl, completeHost(chosenUrl));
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
		const hostAndPort = getHostAndPort(addMissingScheme(trimInvisibleCharacters(url))) ?? "";
		// What follows a space is free text.
		const [host = ""] = HOST_AND_PORT.exec(hostAndPort)?.[1]?.split(/\s/, 1) ?? [];
		return host.replace(/^www\./i, "");
	},
	listValues: ({ url }) => [{ label: "url", value: url }],
};
