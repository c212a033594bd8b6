import type { ButtonColors } from "@/components/ui/Button";
import {
	BLACK,
	type CardColors,
	calculateContrast,
	isDarkColor,
	MIN_TEXT_CONTRAST,
	mixColors,
	WHITE,
} from "@/domain/colors";

export type ViewerColors = { text: string; filledButton: ButtonColors; tintedButton: ButtonColors };

/** Uses the code's own colour for text where it is legible, and black or white otherwise. */
export function getViewerColors({ fgColor, bgColor }: CardColors): ViewerColors {
	const [contrastingColor, oppositeColor] = isDarkColor(bgColor) ? [WHITE, BLACK] : [BLACK, WHITE];
	const text =
		calculateContrast(fgColor, bgColor) >= MIN_TEXT_CONTRAST ? fgColor : contrastingColor;
	const tint = mixColors(bgColor, text, 0.09);
	const isTintLegible = calculateContrast(text, tint) >= MIN_TEXT_CONTRAST;
	return {
		text,
		filledButton: { background: text, content: bgColor },
		tintedButton: {
			background: isTintLegible ? tint : mixColors(bgColor, oppositeColor, 0.2),
			content: text,
		},
	};
}
