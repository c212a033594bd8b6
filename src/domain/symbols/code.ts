import type { SymbolFormat } from "./formats";

/** Ends a field of variable length in GS1 data. */
export const GS1_SEPARATOR = "\x1D";

/** What a scanner reads. `bytes` has no symbology prefix. */
export type Code = { format: SymbolFormat; bytes: Uint8Array; isGs1: boolean };
