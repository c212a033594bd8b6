import { encodeUtf8 } from "../bytes";
import type { CardContent } from "../cards/cardSchema";
import { parseCodeText } from "./parseCodeText";
import { interpretCode } from "./scannedCode";

/** The types whose fields can hold all of a text. Any other could drop part of it. */
const VERBATIM_TYPES = ["url", "payment"];

/** The content that an editor starts with for text from another app. Nothing of the text is lost. */
export function interpretSharedText(text: string): CardContent {
	const content = parseCodeText(text);
	// Many apps share a link with a comment after it, which is not part of the address.
	if (content?.type === "url" && /^https?:\S*\s/i.test(content.payload.url)) {
		return { type: "text", payload: { text } };
	}
	if (content && VERBATIM_TYPES.includes(content.type)) return content;
	const outcome = content && interpretCode({ format: "QR", bytes: encodeUtf8(text), isGs1: false });
	return outcome?.isAccepted ? outcome.content : { type: "text", payload: { text } };
}
