// Renders the launcher icons and the widget picker's previews. The output is committed.
import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import type { CardContent } from "../src/domain/cards/cardSchema";
import { createContentSymbol } from "../src/domain/cards/content";
import { getBarcodeNumber } from "../src/domain/cards/description";
import { type CardColors, COLOR_PRESETS } from "../src/domain/colors";
import { createSymbolPath } from "../src/domain/symbols/symbolPath";
import { type CodeLayout, layOutCode } from "../src/domain/widgets/widgetLayout";
import { getNominalDimensions, type WidgetSize } from "../src/domain/widgets/widgetSize";
import { LOGO } from "../src/theme/logo";

const PREVIEW_DIRECTORY = "modules/code-widget/android/src/main/res/drawable-nodpi";
const PREVIEW_SCREEN = { density: 3, fontScale: 1, cornerRadius: 20 };
/** In dp: the padding of a label's text, and the distance from its bottom edge to its baseline. */
const TEXT_PADDING_X = 8;
const TEXT_BASELINE = 5;
const ICON_WIDTH = 1024;
const FONT_PATHS = [
	require.resolve("@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf"),
	require.resolve("@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf"),
];

type Sample = { size: WidgetSize; name: string; content: CardContent; colors: CardColors };

function writePng(path: string, viewBox: string, width: number, elements: string): void {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`;
	const font = { loadSystemFonts: false, fontFiles: FONT_PATHS };
	writeFileSync(
		path,
		new Resvg(svg, { font, fitTo: { mode: "width", value: width } }).render().asPng(),
	);
}

function createRect(attributes: Record<string, string | number>): string {
	const attributeList = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
	return `<rect ${attributeList.join(" ")}/>`;
}

function createMark(tileColor: string): string {
	const stroke = { fill: "none", stroke: LOGO.outlineColor, "stroke-width": LOGO.outlineWidth };
	const outlines = LOGO.outlines.map((outline) => createRect({ ...outline, ...stroke }));
	return outlines.join("") + createRect({ ...LOGO.tile, fill: tileColor });
}

function createLabel({ width, height, label }: CodeLayout, name: string, caption: string | null) {
	if (!label) return "";
	const y = height - label.paddingBottom - TEXT_BASELINE * PREVIEW_SCREEN.density;
	const margin = label.paddingX + TEXT_PADDING_X * PREVIEW_SCREEN.density;
	const createText = (text: string | null, x: number, anchor: string, family = "Geist") =>
		`<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="${family}" font-size="${label.textSize}">${text}</text>`;
	return label.isCaptionBeside
		? createText(name, margin, "start") + createText(caption, width - margin, "end", "Geist Mono")
		: createText(name, width / 2, "middle");
}

function writePreview(resourceName: string, { size, name, content, colors }: Sample): void {
	const result = createContentSymbol(content);
	if (result.isTooLong) throw new Error(`the sample for size ${size} exceeds its capacity`);
	const { symbol } = result;
	const caption = getBarcodeNumber(content);
	const dimensions = getNominalDimensions(size);
	const layout = layOutCode({ symbol, caption, isTransparent: false }, dimensions, PREVIEW_SCREEN);
	if (!layout) throw new Error(`the sample does not fit size ${size}`);
	const { width, height, cornerRadius, grid } = layout;
	const transform = `translate(${grid.left} ${grid.top}) scale(${grid.moduleSize} ${grid.rowHeight})`;
	const elements = `${createRect({ width, height, rx: cornerRadius, fill: colors.bgColor })}
		<g fill="${colors.fgColor}">
			<path transform="${transform}" d="${createSymbolPath(symbol)}"/>
			${createLabel(layout, name, caption)}
		</g>`;
	const path = `${PREVIEW_DIRECTORY}/code_widget_${resourceName}_preview.png`;
	writePng(path, `0 0 ${width} ${height}`, width, elements);
}

const background = createRect({
	width: 32,
	height: 32,
	rx: LOGO.backgroundRadius,
	fill: LOGO.backgroundColor,
});
writePng("assets/icon.png", "0 0 32 32", ICON_WIDTH, background + createMark(LOGO.tileColor));

// A launcher shows only the central 66 of an adaptive icon's 108 dp.
const ADAPTIVE_VIEW_BOX = "-11 -11 54 54";
writePng("assets/adaptive-icon.png", ADAPTIVE_VIEW_BOX, ICON_WIDTH, createMark(LOGO.tileColor));
writePng(
	"assets/adaptive-icon-monochrome.png",
	ADAPTIVE_VIEW_BOX,
	ICON_WIDTH,
	createMark(LOGO.outlineColor),
);

const createTextContent = (text: string): CardContent => ({ type: "text", payload: { text } });

// One image serves every language, so the names are ones that need no translation.
writePreview("small", {
	size: "1x1",
	name: "",
	content: createTextContent("Codetile"),
	colors: COLOR_PRESETS.pink,
});
writePreview("medium", {
	size: "2x2",
	name: "WiFi",
	content: createTextContent("A sample code from Codetile"),
	colors: COLOR_PRESETS.green,
});
writePreview("wide", {
	size: "4x1",
	name: "Greenway",
	content: { type: "barcode", payload: { format: "EAN13", value: "4006381333931" } },
	colors: COLOR_PRESETS.yellow,
});
writePreview("large", {
	size: "3x3",
	name: "Ada",
	content: createTextContent("A sample code from Codetile, as dense as a short contact card"),
	colors: COLOR_PRESETS.blue,
});
