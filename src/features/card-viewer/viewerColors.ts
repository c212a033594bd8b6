import type { ButtonColors } from "@/components/ui/Button";
import {
	type CardColors,
	calculateContrast,
	getContrastingColor,
	MIN_TEXT_CONTRAST,
	mixColors,
} from "@/domain/colors";

export type ViewerColors = {
	text: string;
	/** For labels. It is legible on the background and on the panel. */
	secondaryText: string;
	panel: string;
	separator: string;
	button: ButtonColors;
};

/** Uses the code's own colour for text where it is legible, and black or white otherwise. */
export function getViewerColors({ fgColor, bgColor }: CardColors): ViewerColors {
	const isLegible = (color: string, backgroundColor: string) =>
		calculateContrast(color, backgroundColor) >= MIN_TEXT_CONTRAST;
	const text = isLegible(fgColor, bgColor) ? fgColor : getContrastingColor(bgColor);
	const tint = mixColors(bgColor, text, 0.07);
	const panel = isLegible(text, tint) ? tint : mixColors(bgColor, getContrastingColor(text), 0.2);
	const mutedText = mixColors(text, bgColor, 0.22);
	return {
		text,
		secondaryText: isLegible(mutedText, panel) && isLegible(mutedText, bgColor) ? mutedText : text,
		panel,
		separator: mixColors(panel, text, 0.12),
		button: { background: panel, content: text },
	};
}
