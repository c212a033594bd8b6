import { readFileSync } from "node:fs";
import { prepareZXingModule } from "zxing-wasm/reader";
import { readCodes } from "../../dev/zxing";
import type { ScannedCode } from "../domain/scanning/scannedCode";

// Without this override, zxing-wasm downloads its binary from a CDN.
const wasmBytes = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Returns the format, bytes and GS1 flag of the first code in a PNG image, or null if it has none. */
export async function decodeCode(png: Uint8Array): Promise<ScannedCode | null> {
	return (await readCodes(png, 1))[0] ?? null;
}

/** Returns the content of the first code in a PNG image, read as UTF-8, or null if it has none. */
export async function decodeImage(png: Uint8Array): Promise<string | null> {
	const code = await decodeCode(png);
	return code && Buffer.from(code.bytes).toString("utf8");
}
