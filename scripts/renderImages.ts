// Renders the launcher icons and the widget picker's previews. The output is committed.
import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { type CardColors, COLOR_PRESETS } from "../src/domain/colors";
import { createSymbol } from "../src/domain/symbols/createSymbol";
import { getTotalColumnCount } from "../src/domain/symbols/symbol";
import { createSymbolPath } from "../src/domain/symbols/symbolPath";
import { LOGO } from "../src/theme/logo";

const PREVIEW_DIRECTORY = "modules/code-widget/android/src/main/res/drawable-nodpi";
const PREVIEW_DENSITY = 3;
const ICON_WIDTH = 1024;
const FONT_PATH = require.resolve("@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf");

function writePng(path: string, viewBox: string, width: number, elements: string): void {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`;
	const font = { loadSystemFonts: false, fontFiles: [FONT_PATH] };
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

function writePreview(sizeName: string, width: number, colors: CardColors, name = ""): void {
	const result = createSymbol("QR", name ? "A sample code from Codetile" : "Codetile");
	if (result.isTooLong) throw new Error("the sample text exceeds QR capacity");
	const { symbol } = result;
	const [padding, radius, nameHeight] = name ? [6, 20, 24] : [2, 10, 0];
	const height = width + nameHeight;
	const tileSize = width - 2 * padding;
	const moduleSize = tileSize / getTotalColumnCount(symbol);
	const offset = padding + symbol.quietZoneLeft * moduleSize;
	const tile = { x: padding, y: padding, width: tileSize, height: tileSize, rx: radius - padding };
	const elements = `${createRect({ width, height, rx: radius, fill: "#FFFFFF" })}
		${createRect({ ...tile, fill: colors.bgColor })}
		<path transform="translate(${offset} ${offset}) scale(${moduleSize})" fill="${colors.fgColor}" d="${createSymbolPath(symbol)}"/>
		<text x="${width / 2}" y="${height - 11}" font-size="12" text-anchor="middle" fill="#121314">${name}</text>`;
	const path = `${PREVIEW_DIRECTORY}/code_widget_${sizeName}_preview.png`;
	writePng(path, `0 0 ${width} ${height}`, width * PREVIEW_DENSITY, elements);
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

writePreview("small", 57, COLOR_PRESETS.pink);
writePreview("medium", 130, COLOR_PRESETS.green, "WiFi");
writePreview("large", 210, COLOR_PRESETS.blue, "Contact");
