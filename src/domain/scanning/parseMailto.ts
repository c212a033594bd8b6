import type { Payload } from "../cards/cardSchema";
import { decodePercentEncoding, parseQuery } from "../text";

/** Returns null unless `text` is a mailto link with a recipient. */
export function parseMailto(text: string): Payload<"email"> | null {
	const address = /^mailto:([^?#]+)/i.exec(text)?.[1];
	if (!address) return null;
	const query = parseQuery(text);
	return {
		to: decodePercentEncoding(address),
		subject: query.get("subject"),
		body: query.get("body"),
	};
}
