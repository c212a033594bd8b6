// zxing-wasm cannot run under Expo's TextDecoder, so createSymbol.test.ts decodes these samples.
import { createSymbol } from "@/domain/symbols/createSymbol";
import { SYMBOL_FORMATS } from "@/domain/symbols/formats";
import { createScannedCode } from "@/test/fixtures";
import { getSampleSymbol, SAMPLES } from "./sampleSymbols";

it.each(SYMBOL_FORMATS)("holds what the encoder draws for the %s sample", (format) => {
	const { symbol } = createSymbol(createScannedCode(format, SAMPLES[format].text));

	expect(getSampleSymbol(format)).toEqual(symbol);
});
