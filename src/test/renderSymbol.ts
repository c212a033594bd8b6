import { Resvg } from "@resvg/resvg-js";
import { type CodeSymbol, getTotalColumnCount, isBarcode } from "../domain/symbols/symbol";
import { createSymbolPath } from "../domain/symbols/symbolPath";

const BAR_HEIGHT = 30;

/** Rasterises the app's SVG path for `symbol` to a PNG, with an independent SVG renderer. */
export function renderSymbol(symbol: CodeSymbol, moduleSize = 3): Buffer {
	const width = getTotalColumnCount(symbol);
	const height = isBarcode(symbol) ? BAR_HEIGHT : width;
	const transform = isBarcode(symbol)
		? `translate(${symbol.quietZoneLeft}) scale(1 ${BAR_HEIGHT})`
		: `translate(${symbol.quietZoneLeft} ${symbol.quietZoneLeft})`;
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
		<path transform="${transform}" d="${createSymbolPath(symbol)}"/>
	</svg>`;
	const options = {
		background: "white",
		fitTo: { mode: "zoom", value: moduleSize },
		font: { loadSystemFonts: false },
	} as const;
	return new Resvg(svg, options).render().asPng();
}
