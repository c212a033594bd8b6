// react-native-web has no font scale, and reads "left" literally. This gives it Android's behaviour.
import type { ReactNode } from "react";
import {
	Dimensions,
	StyleSheet,
	Text,
	TextInput,
	type TextProps,
	type TextStyle,
} from "react-native";

type Render = (props: TextProps & { value?: string }, ref: unknown) => ReactNode;

function scaleStyle(style: TextStyle, scale: number): TextStyle {
	const { fontSize, lineHeight } = style;
	return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function wrapRender(component: unknown, fontScale: number, isRightToLeft: boolean): void {
	const forwardRefComponent = component as { render: Render };
	const { render } = forwardRefComponent;
	forwardRefComponent.render = (props, ref) => {
		const { allowFontScaling = true, maxFontSizeMultiplier } = props;
		const style = StyleSheet.flatten(props.style) ?? {};
		const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
		// An input aligns its text by the text's own script, and its placeholder with the layout.
		const isAlignedWithLayout =
			component === Text ? style.textAlign === "left" : props.value === "";
		const isMirrored = isRightToLeft && isAlignedWithLayout;
		const overrides = [scaleStyle(style, scale), isMirrored && { textAlign: "right" as const }];
		return render({ ...props, style: [props.style, overrides] }, ref);
	};
}

/** Call it before the first render. Android too applies either setting by starting again. */
export function simulateTextSettings(fontScale: number, isRightToLeft: boolean): void {
	if (fontScale === 1 && !isRightToLeft) return;
	for (const component of [Text, TextInput]) wrapRender(component, fontScale, isRightToLeft);
	const getDimensions = Dimensions.get;
	Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** In a browser, SafeAreaProvider measures its frame only when a transition of its probe ends. */
export function measureFrameOnResize(): void {
	window.addEventListener("resize", () => {
		for (const element of document.body.children)
			element.dispatchEvent(new Event("webkitTransitionEnd"));
	});
}
