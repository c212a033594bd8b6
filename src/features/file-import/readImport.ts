import type { ImportOptions } from "@/domain/importing/importOptions";
import type {
	ImportContents,
	ImportedCard,
	ImportFailure,
	RejectedRecord,
} from "@/domain/importing/importResult";
import { MAX_FILE_BYTE_COUNT, MAX_PDF_PAGE_COUNT } from "@/domain/importing/limits";
import { parseImportFile } from "@/domain/importing/parseImportFile";
import { detectScannableFile } from "@/domain/importing/scannableFile";
import { removeDuplicateCodes } from "@/domain/scanning/frameFilter";
import {
	interpretCode,
	interpretScannedCode,
	type ScannedCode,
} from "@/domain/scanning/scannedCode";
import { FORMATS, isSymbolFormat } from "@/domain/symbols/formats";
import type { IncomingFile, PdfScanOptions, PdfScanResult, Scanner } from "@/services/appServices";

type PdfFailure = Extract<PdfScanResult, { failure: string }>["failure"];

export type ReadFailure =
	ImportFailure | PdfFailure | "noCode" | "unreadable" | "scannerUnavailable" | "pickerFailed";

export type FileContents = Omit<ImportContents, "source"> & {
	source: ImportContents["source"] | "image" | "pdf";
};

type ReadOptions = ImportOptions &
	Pick<PdfScanOptions, "signal" | "onProgress"> & { scanner: Scanner };

const REJECTION_REASONS = {
	unsupportedFormat: "unsupportedFormat",
	tooLong: "tooLong",
	invalid: "invalidContent",
	empty: "invalidContent",
} as const;

function convertCodes(source: "image" | "pdf", scannedCodes: ScannedCode[]): FileContents {
	const codes = removeDuplicateCodes(scannedCodes);
	// Only the editor, which a single code opens, can ask for what a scanner left out.
	const interpret = codes.length === 1 ? interpretScannedCode : interpretCode;
	const cards: ImportedCard[] = [];
	const rejectedRecords: RejectedRecord[] = [];
	codes.forEach((code, index) => {
		const outcome = interpret(code);
		if (outcome.isAccepted) {
			cards.push({ ...outcome.content, name: outcome.name });
		} else {
			const format = isSymbolFormat(code.format) ? FORMATS[code.format].label : code.format;
			rejectedRecords.push({
				index,
				name: null,
				reason: REJECTION_REASONS[outcome.reason],
				params: { format },
			});
		}
	});
	return { source, cards, rejectedRecords, omissions: [] };
}

async function scanFile(
	file: IncomingFile,
	source: "image" | "pdf",
	{ scanner, signal, onProgress }: ReadOptions,
) {
	try {
		const result =
			source === "image"
				? { codes: await scanner.scanImage(file) }
				: await scanner.scanPdf(file, { maxPageCount: MAX_PDF_PAGE_COUNT, signal, onProgress });
		if ("failure" in result) return result;
		return result.codes.length > 0
			? convertCodes(source, result.codes)
			: ({ failure: "noCode" } as const);
	} catch {
		return { failure: "scannerUnavailable" } as const;
	}
}

/** Recognises `file` by its content, reads it, and deletes any temporary copy. Never rejects. */
export async function readImport(
	file: IncomingFile,
	options: ReadOptions,
): Promise<FileContents | { failure: ReadFailure }> {
	try {
		if (file.byteCount > MAX_FILE_BYTE_COUNT) return { failure: "tooLarge" };
		const bytes = await file.readBytes();
		const scannableKind = detectScannableFile(bytes);
		return scannableKind
			? await scanFile(file, scannableKind, options)
			: parseImportFile(bytes, options);
	} catch {
		return { failure: "unreadable" };
	} finally {
		file.release();
	}
}
