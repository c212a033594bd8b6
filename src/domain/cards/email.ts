import {
	convertFullWidthToAscii,
	decodePercentEncoding,
	LINE_BREAKS,
	removeInvisibleMarks,
} from "../text";
import type { CardTypeDefinition } from "./definition";
import { reportIncomplete, type ValidationReport } from "./validation";

export function isEmailAddress(address: string): boolean {
	const [localPart, domain, ...extraParts] = address.split("@", 3);
	if (!localPart || !domain || extraParts.length > 0) return false;
	const domainLabels = domain.split(".");
	return (
		!/[\s,;:<>()[\]\\"]/.test(address) &&
		!/[/?#&=%]/.test(domain) &&
		domainLabels.length > 1 &&
		!domainLabels.includes("")
	);
}

/** Accepts the forms that other apps copy: "Name <address>" and "mailto:address". */
export function normalizeEmailAddress(
	input: string,
	field: string,
	report: ValidationReport,
): string {
	const text = removeInvisibleMarks(convertFullWidthToAscii(input)).trim();
	const bareText = /^[^<>@]*<([^<>]*)>$/.exec(text)?.[1]?.trim() ?? text;
	const linkedAddress = /^mailto:(.*)$/i.exec(bareText)?.[1];
	const address = linkedAddress ? decodePercentEncoding(linkedAddress) : bareText;
	if (!isEmailAddress(address)) reportIncomplete(report, field, "emailInvalid");
	return address;
}

/** RFC 6068 percent-encoding, in which every line break is CRLF. */
function encodeComponent(value: string): string {
	return encodeURIComponent(value.replace(LINE_BREAKS, "\r\n"));
}

export const emailDefinition: CardTypeDefinition<"email"> = {
	emptyInput: { to: "", subject: "", body: "" },
	normalize: ({ to, subject, body }, report) => ({
		to: normalizeEmailAddress(to, "to", report),
		...(subject && { subject }),
		...(body && { body }),
	}),
	encode({ to, subject, body }) {
		const query = Object.entries({ subject, body })
			.flatMap(([name, value]) => (value ? [`${name}=${encodeComponent(value)}`] : []))
			.join("&");
		const address = to.split("@").map(encodeComponent).join("@");
		return query ? `mailto:${address}?${query}` : `mailto:${address}`;
	},
	summarize: ({ to }) => to,
	suggestName: ({ to }) => to,
	listValues: ({ to, subject, body }) => [
		{ label: "email", value: to },
		{ label: "subject", value: subject },
		{ label: "body", value: body },
	],
};
