import type { TextStyle } from "react-native";

/** Android names an embedded font after its file; app.json lists the files. */
export const FONT_FAMILIES = {
	regular: "Geist_400Regular",
	medium: "Geist_500Medium",
	semibold: "Geist_600SemiBold",
	mono: "GeistMono_400Regular",
};

const { regular, medium, semibold, mono } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
	title: { fontFamily: semibold, fontSize: 34, lineHeight: 42, letterSpacing: -1.02 },
	heading: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.33 },
	button: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
	compactButton: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
	tileName: { fontFamily: semibold, fontSize: 15.5, lineHeight: 19 },
	input: { fontFamily: regular, fontSize: 17 },
	row: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
	value: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
	label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	code: { fontFamily: mono, fontSize: 13, lineHeight: 20 },
	largeCode: { fontFamily: mono, fontSize: 26, lineHeight: 34 },
	sectionLabel: {
		fontFamily: mono,
		fontSize: 11.5,
		lineHeight: 16,
		letterSpacing: 0.7,
		textTransform: "uppercase",
	},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
