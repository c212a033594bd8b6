import type { CardContent } from "../cards/cardSchema";
import { describeContent } from "../cards/description";

const HEAD_LENGTH = 22;
const TAIL_LENGTH = 20;

/** The characters before the first difference that are kept as its context. */
const CONTEXT_LENGTH = 10;

function countCommonPrefix(first: string[], second: string[]): number {
	const index = first.findIndex((character, position) => character !== second[position]);
	return index < 0 ? first.length : index;
}

/** Keeps the start of `text`, and the part where it first differs from the most similar other. */
function shortenText(text: string[], otherTexts: string[][]): string {
	if (text.length <= HEAD_LENGTH + TAIL_LENGTH) return text.join("");
	const differenceIndex = Math.max(0, ...otherTexts.map((other) => countCommonPrefix(text, other)));
	const tailIndex = Math.max(HEAD_LENGTH, differenceIndex - CONTEXT_LENGTH);
	return [
		...text.slice(0, HEAD_LENGTH),
		tailIndex > HEAD_LENGTH ? "…" : "",
		...text.slice(tailIndex, tailIndex + TAIL_LENGTH),
		tailIndex + TAIL_LENGTH < text.length ? "…" : "",
	].join("");
}

/**
 * A short description of each content that differs visibly from the others. Contents that differ
 * only in a password or in binary data are numbered. A null content gets "".
 */
export function describeDistinctly(contents: (CardContent | null)[]): string[] {
	const texts = contents.map((content) => [...(content ? describeContent(content) : "")]);
	const descriptions = texts.map((text) =>
		shortenText(
			text,
			texts.filter((other) => other !== text),
		),
	);
	return descriptions.map((description, index) => {
		const isRepeated = descriptions.indexOf(description) !== descriptions.lastIndexOf(description);
		return isRepeated && description !== "" ? `${description} (${index + 1})` : description;
	});
}
