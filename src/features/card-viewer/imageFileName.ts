/** Keeps the letters and digits of any script, and joins them with hyphens. */
export function createImageFileName(cardName: string): string {
	const words = cardName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ["code"];
	return `${words.join("-")}.png`;
}
