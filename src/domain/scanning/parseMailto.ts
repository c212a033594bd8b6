import type { EmailPayload } from "../cards/email";

function decodeComponent(component: string): string | null {
	try {
		return decodeURIComponent(component);
	} catch {
		return null;
	}
}

/** Returns null unless an email card keeps every value of `text`. */
export function parseMailto(text: string): EmailPayload | null {
	const [, address, query = ""] = /^mailto:([^?#]+)(?:\?([^#]*))?$/i.exec(text) ?? [];
	const to = address && decodeComponent(address);
	// Mail apps disagree on whether a plus in the query is a space.
	if (!to || query.includes("+")) return null;

	const payload: EmailPayload = { to };
	for (const parameter of query.split("&").filter(Boolean)) {
		const [, rawName = "", encodedValue = ""] = /^(\w+)=([\s\S]*)$/.exec(parameter) ?? [];
		const name = rawName.toLowerCase();
		const value = decodeComponent(encodedValue);
		if ((name !== "subject" && name !== "body") || name in payload || value === null) return null;
		payload[name] = value;
	}
	return payload;
}
