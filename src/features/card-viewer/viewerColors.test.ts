import fc from "fast-check";
import { calculateContrast } from "@/domain/colors";
import { getViewerColors } from "./viewerColors";

const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

it("keeps text and buttons legible for any colour pair", () => {
	const colorPair = fc.oneof(
		fc.tuple(color, color),
		color.map((value) => [value, value]),
	);
	const property = fc.property(colorPair, ([fgColor, bgColor]) => {
		const { text, secondaryText, panel, button } = getViewerColors({ fgColor, bgColor });

		for (const { content, background } of [
			{ content: text, background: bgColor },
			{ content: secondaryText, background: bgColor },
			{ content: secondaryText, background: panel },
			button,
		]) {
			expect(calculateContrast(content, background)).toBeGreaterThanOrEqual(4.5);
		}
	});
	fc.assert(property, { seed: 1, numRuns: 2000, unbiased: true });
});
