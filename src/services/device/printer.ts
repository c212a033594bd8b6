import { printAsync } from "expo-print";
import type { Printer } from "../appServices";

/** expo-print loads `html` in a WebView with no base URL and no JavaScript, and writes no file. */
export const devicePrinter: Printer = { printHtml: (html) => printAsync({ html }) };
