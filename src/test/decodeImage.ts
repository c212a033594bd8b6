import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without this override, zxing-wasm downloads its binary from a CDN.
const wasmBytes = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Returns the content of the first code in a PNG image, read as UTF-8, or null if it has none. */
export async function decodeImage(png: Uint8Array): Promise<string | null> {
	const [result] = await readBarcodes(new Uint8Array(png), { maxNumberOfSymbols: 1 });
	return result ? Buffer.from(result.bytes).toString("utf8") : null;
}
