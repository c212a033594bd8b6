import { type FilePrintOptions, printAsync } from "expo-print";
import type { Printer } from "../appServices";

/**
 * A WebView's text otherwise follows the system's font scale, and would overflow the page. Both
 * print functions read this option on Android, although only one's type lists it.
 */
const PAGE_OPTIONS: Pick<FilePrintOptions, "textZoom"> = { textZoom: 100 };

/** expo-print loads `html` in a WebView with no base URL and no JavaScript, and writes no file. */
export const devicePrinter: Printer = {
	printHtml: (html) => printAsync({ html, ...PAGE_OPTIONS }),
};
