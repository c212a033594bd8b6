import { loadDocumentsModule } from "@modules/documents";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { Clipboard } from "../appServices";

export const deviceClipboard: Clipboard = {
	readText: () => getStringAsync(),
	// expo-clipboard cannot mark a text as sensitive.
	writeText: (text, { isSensitive }) =>
		isSensitive ? loadDocumentsModule().copySensitiveText(text) : setStringAsync(text),
};
