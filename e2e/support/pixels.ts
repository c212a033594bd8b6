import type { PNG } from "pngjs";

/** Returns the colour as #RRGGBB. */
export function readPixel({ data, width }: PNG, x: number, y: number): string {
	const offset = (y * width + x) * 4;
	const hex = data.subarray(offset, offset + 3).toString("hex");
	return `#${hex.toUpperCase()}`;
}
