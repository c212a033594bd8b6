import { prepareZXingModule } from "zxing-wasm/reader";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";
import type { ImageDecoder } from "./scanner.fake";
import { readCodes } from "./zxing";

/** Without this override, zxing-wasm downloads its binary from a CDN. */
const overrides = { locateFile: () => wasmUrl };

export const decodeImageInBrowser: ImageDecoder = (image) => {
	prepareZXingModule({ overrides });
	return readCodes(image);
};
