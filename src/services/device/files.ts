import { loadDocumentsModule } from "@modules/documents";
import type { Files } from "../appServices";
import { copyIncomingFile } from "./temporaryFiles";

/** expo-file-system's pickers cannot save to Downloads, and report every error as a cancellation. */
export const deviceFiles: Files = {
	saveText: (fileName, mimeType, text) => loadDocumentsModule().saveText(fileName, mimeType, text),
	async pickFile() {
		// No MIME filter: messaging apps and older Android versions mislabel JSON files and passes.
		const contentUri = await loadDocumentsModule().pickDocument("*/*");
		return contentUri ? copyIncomingFile(contentUri) : null;
	},
};
