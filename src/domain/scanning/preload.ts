import { validatePayload } from "../cards/payload";
import { createSymbol } from "../symbols/createSymbol";

/** Evaluates bwip-js and the editor's schemas, so that the first scan's preview waits for neither. */
export function preloadScanModules(): void {
	createSymbol({ format: "AZTEC", bytes: Uint8Array.of(0), isGs1: false });
	validatePayload("text", { text: "" });
}
