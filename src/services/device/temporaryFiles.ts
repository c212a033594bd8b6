import { loadDocumentsModule } from "@modules/documents";
import { File } from "expo-file-system";
import { MAX_FILE_BYTE_COUNT } from "@/domain/importing/limits";
import type { IncomingFile } from "../appServices";

/** Never throws. */
export function deleteTemporaryFile(fileUri: string): void {
	try {
		new File(fileUri).delete();
	} catch {
		// It was deleted before, or Android has cleared the cache.
	}
}

/** The copy of an oversized file stops one byte above the import limit, and is refused for that size. */
export async function copyIncomingFile(contentUri: string): Promise<IncomingFile> {
	const { uri, byteCount } = await loadDocumentsModule().copyDocument(
		contentUri,
		MAX_FILE_BYTE_COUNT + 1,
	);
	return {
		uri,
		byteCount,
		readBytes: () => new File(uri).bytes(),
		release: () => deleteTemporaryFile(uri),
	};
}
