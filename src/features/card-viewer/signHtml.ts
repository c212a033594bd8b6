import type { Card } from "@/domain/cards/cardSchema";
import { getModuleHeight, getModuleWidth } from "@/domain/symbols/symbol";
import { fitSymbolWidth } from "@/domain/symbols/symbolLayout";
import { createSymbolPath } from "@/domain/symbols/symbolPath";

// In mm. Both A4 and Letter have at least 180 mm between the margins.
const MAX_MATRIX_SIZE = 115;
const MAX_BARCODE_WIDTH = 170;
const BAR_HEIGHT = 55;

const STYLE = `
@page { margin: 15mm }
body { margin: 0; padding-top: 18mm; font: 17pt/1.45 sans-serif; color: #121314; text-align: center; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 44pt; line-height: 1.15; letter-spacing: -0.02em }
.instruction { margin: 3mm 0 10mm; font-size: 20pt }
svg { display: block; margin: 0 auto 10mm; break-inside: avoid }
p { margin: 0 0 2mm; white-space: pre-wrap }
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

function createCodeSvg({ symbol, fgColor, bgColor }: Card): string {
	const moduleWidth = getModuleWidth(symbol);
	const width = fitSymbolWidth(symbol, MAX_BARCODE_WIDTH, MAX_MATRIX_SIZE);
	const rowHeight = symbol.rowHeight || (BAR_HEIGHT * moduleWidth) / width;
	const moduleHeight = getModuleHeight(symbol) || rowHeight;
	const transform = `translate(${symbol.quietZoneX} ${symbol.quietZoneY}) scale(1 ${rowHeight})`;
	return `<svg viewBox="0 0 ${moduleWidth} ${moduleHeight}" style="width: ${width}mm">
<rect width="100%" height="100%" fill="${escapeHtml(bgColor)}"/>
<path transform="${transform}" fill="${escapeHtml(fgColor)}" d="${createSymbolPath(symbol)}"/>
</svg>`;
}

function createLineHtml({ label, text, isLiteral }: SignLine): string {
	const attributes = isLiteral ? ' class="literal" dir="ltr"' : "";
	return `<p><span>${escapeHtml(label)}</span> <bdi${attributes}>${escapeHtml(text)}</bdi></p>`;
}

/** A page to print. Its content security policy stops it from fetching or running anything. */
export function createSignHtml({ card, instruction, lines, language, direction }: Sign): string {
	return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(card.name)}</title>
<style>${STYLE}</style>
</head>
<body>
<h1 dir="auto">${escapeHtml(card.name)}</h1>
<p class="instruction">${escapeHtml(instruction)}</p>
${createCodeSvg(card)}
${lines.map(createLineHtml).join("\n")}
</body>
</html>`;
}
