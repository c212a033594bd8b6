import type { Card } from "@/domain/cards/cardSchema";
import { getCardIcon } from "@/domain/cards/description";
import { type CodeSymbol, getModuleHeight, getModuleWidth } from "@/domain/symbols/symbol";
import { fitSymbolWidth } from "@/domain/symbols/symbolLayout";
import { createSymbolPath } from "@/domain/symbols/symbolPath";
import { createIconSvg } from "./signIcon";

// In mm. This area lies between the margins of both A4 and Letter.
const PAGE_WIDTH = 180;
const PAGE_HEIGHT = 245;
const MAX_BARCODE_WIDTH = 170;

/** In mm, largest first. Values that do not fit at 8 pt continue on another page. */
const FONT_SIZES = [6, 5.5, 5, 4.5, 4, 3.6, 3.2, 2.8];

// In multiples of the font size.
const NAME_SIZE = 2.5;
const INSTRUCTION_SIZE = 1.15;
const ICON_SIZE = 3;
const MAX_CODE_HEIGHT = 19;
const BAR_HEIGHT = 9;
const CODE_MARGIN = 1;
const LINE_HEIGHT = 1.4;

/** Generous advances, as shares of the font size, which allow for wrapping at words. */
const CHARACTER_WIDTH = 0.65;
const WIDE_CHARACTER_WIDTH = 1.1;

/** Chinese, Japanese, Korean and emoji. */
const WIDE_CHARACTER = /[\u2E80-\u{10FFFF}]/u;

const STYLE = `
@page { margin: 15mm }
body { margin: 0; font: 1rem/${LINE_HEIGHT} sans-serif; color: #000; text-align: center; overflow-wrap: anywhere }
h1 { margin: 0; font-size: ${NAME_SIZE}rem; letter-spacing: -0.02em }
p { margin: 0; white-space: pre-wrap }
.instruction { font-size: ${INSTRUCTION_SIZE}rem }
svg { display: block; margin: 0 auto }
.icon { width: ${ICON_SIZE}rem; fill: none; stroke: #000; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round }
.code { margin: ${CODE_MARGIN}rem auto; break-inside: avoid }
span { color: #4A4C51 }
bdi { font-weight: 600 }
.literal { font-family: monospace }`;

export type SignLine = { label: string; text: string; isLiteral: boolean };

export type Sign = {
	card: Card;
	instruction: string;
	lines: SignLine[];
	language: string;
	direction: "ltr" | "rtl";
};

function escapeHtml(text: string): string {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function calculateCodeSize(symbol: CodeSymbol, fontSize: number) {
	const width = fitSymbolWidth(symbol, MAX_BARCODE_WIDTH, MAX_CODE_HEIGHT * fontSize);
	const height = (width * getModuleHeight(symbol)) / getModuleWidth(symbol);
	return { width, height: height || BAR_HEIGHT * fontSize };
}

function estimateTextHeight(text: string, fontSize: number): number {
	let lineCount = 0;
	for (const paragraph of text.split("\n")) {
		let width = 0;
		for (const character of paragraph)
			width += WIDE_CHARACTER.test(character) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH;
		lineCount += Math.max(1, Math.ceil((width * fontSize) / PAGE_WIDTH));
	}
	return lineCount * LINE_HEIGHT * fontSize;
}

/** The page runs no script, so it cannot measure itself. */
function estimateHeight({ card, instruction, lines }: Sign, fontSize: number): number {
	return [
		(ICON_SIZE + 2 * CODE_MARGIN) * fontSize,
		estimateTextHeight(card.name, NAME_SIZE * fontSize),
		estimateTextHeight(instruction, INSTRUCTION_SIZE * fontSize),
		calculateCodeSize(card.symbol, fontSize).height,
		...lines.map(({ label, text }) => estimateTextHeight(`${label} ${text}`, fontSize)),
	].reduce((sum, height) => sum + height);
}

/** Black on white whatever the card's colours, which a monochrome printer would turn into greys. */
function createCodeSvg(symbol: CodeSymbol, fontSize: number): string {
	const { width, height } = calculateCodeSize(symbol, fontSize);
	const moduleWidth = getModuleWidth(symbol);
	const moduleHeight = (height * moduleWidth) / width;
	const transform = `translate(${symbol.quietZoneX} ${symbol.quietZoneY}) scale(1 ${symbol.rowHeight || moduleHeight})`;
	return `<svg class="code" viewBox="0 0 ${moduleWidth} ${moduleHeight}" style="width: ${width}mm">
<path transform="${transform}" d="${createSymbolPath(symbol)}"/>
</svg>`;
}

function createLineHtml({ label, text, isLiteral }: SignLine): string {
	const attributes = isLiteral ? ' class="literal" dir="ltr"' : "";
	return `<p><span>${escapeHtml(label)}</span> <bdi${attributes}>${escapeHtml(text)}</bdi></p>`;
}

/** A page to print. Its content security policy stops it from fetching or running anything. */
export function createSignHtml(sign: Sign): string {
	const { card, instruction, lines, language, direction } = sign;
	const fontSize =
		FONT_SIZES.find((size) => estimateHeight(sign, size) <= PAGE_HEIGHT) ?? Math.min(...FONT_SIZES);
	const paddingTop = Math.max(0, PAGE_HEIGHT - estimateHeight(sign, fontSize)) / 2;
	return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}" dir="${direction}" style="font-size: ${fontSize}mm">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(card.name)}</title>
<style>${STYLE}</style>
</head>
<body style="padding-top: ${paddingTop}mm">
${createIconSvg(getCardIcon(card))}
<h1 dir="auto">${escapeHtml(card.name)}</h1>
<p class="instruction">${escapeHtml(instruction)}</p>
${createCodeSvg(card.symbol, fontSize)}
${lines.map(createLineHtml).join("\n")}
</body>
</html>`;
}
