import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { Clipboard } from "../appServices";

export const deviceClipboard: Clipboard = {
	readText: () => getStringAsync(),
	writeText: (text) => setStringAsync(text),
};
