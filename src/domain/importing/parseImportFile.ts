import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { parseBackup } from "../backup/parseBackup";
import { parseCatimaCsv, parseCatimaZip } from "./catima/catimaExport";
import { findCatimaDialect } from "./catima/catimaTable";
import { createImportContext, type ImportContext } from "./importContext";
import type { ImportOptions } from "./importOptions";
import { type ImportContents, ImportError, type ImportResult } from "./importResult";
import { MAX_FILE_BYTE_COUNT } from "./limits";
import { parsePassZip } from "./passes/passFile";
import { isZip, listZipEntries } from "./zipArchive";

/** Enough to reach the header of Catima's cards, which follows its groups. */
const PREFIX_BYTE_COUNT = 64 * 1024;

function parseByContent(bytes: Uint8Array, context: ImportContext): ImportContents | null {
	if (isZip(bytes)) {
		const entries = listZipEntries(bytes);
		const contents = parseCatimaZip(entries, context) ?? parsePassZip(entries, context);
		const isEncrypted = entries.some((entry) => entry.isEncrypted);
		if (!contents && isEncrypted) throw new ImportError("encryptedZip");
		return contents;
	}
	const prefix = legacyHookDecode(bytes.subarray(0, PREFIX_BYTE_COUNT)).trim();
	if (prefix === "" && bytes.length <= PREFIX_BYTE_COUNT) throw new ImportError("empty");
	if (prefix.startsWith("{")) return parseBackup(bytes);
	return findCatimaDialect(prefix) && parseCatimaCsv(bytes, context);
}

/**
 * Recognises a backup, a Catima export or a pass by its content, and returns its cards or why it
 * cannot be read. No `bytes` make it throw, and it never runs an encoder.
 */
export function parseImportFile(bytes: Uint8Array, options: ImportOptions = {}): ImportResult {
	if (bytes.length > MAX_FILE_BYTE_COUNT) return { failure: "tooLarge" };
	try {
		const contents = parseByContent(bytes, createImportContext(options));
		if (!contents) return { failure: "unknownFormat" };
		const recordCount = contents.cards.length + contents.rejectedRecords.length;
		return recordCount === 0 ? { failure: "noCards" } : contents;
	} catch (error) {
		if (error instanceof ImportError) return { failure: error.failure };
		throw error;
	}
}
