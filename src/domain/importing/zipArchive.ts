// fflate's own ZIP readers ignore encryption and checksums, and truncate an entry whose declared
// size is too small. The offsets here are those of PKWARE's APPNOTE.TXT, section 4.3.
import { crc32 } from "@exodus/bytes/crc.js";
import { Inflate } from "fflate";
import { decodeLatin1 } from "../bytes";
import { ImportError } from "./importResult";
import { MAX_ZIP_ENTRY_COUNT } from "./limits";

const DIRECTORY_END_SIGNATURE = 0x06054b50;
const DIRECTORY_END_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands 1,032 times at most, so a false size costs no more than 17 MB of work. */
const INFLATE_CHUNK_BYTE_COUNT = 16 * 1024;

export type ZipEntry = {
	/** Read as ISO-8859-1, because every name that an import looks for is ASCII. */
	path: string;
	archive: Uint8Array;
	isEncrypted: boolean;
	method: number;
	checksum: number;
	byteCount: number;
	packedByteCount: number;
	headerOffset: number;
};

/** Shared by all the ZIPs of one file. */
export type UnpackBudget = { remainingByteCount: number };

export function isZip(bytes: Uint8Array): boolean {
	const signature = decodeLatin1(bytes.subarray(0, 4));
	return signature === "PK\x03\x04" || signature === "PK\x05\x06";
}

function createView(bytes: Uint8Array): DataView {
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
	return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Reports a read outside the archive, or an invalid deflate stream, as damage. */
function catchDamage<Result>(read: () => Result): Result {
	try {
		return read();
	} catch (error) {
		throw error instanceof ImportError ? error : new ImportError("damagedZip");
	}
}

function findDirectory(view: DataView): { entryCount: number; offset: number } {
	const lastOffset = view.byteLength - DIRECTORY_END_BYTE_COUNT;
	let endOffset = lastOffset;
	while (view.getUint32(endOffset, true) !== DIRECTORY_END_SIGNATURE) {
		if (lastOffset - --endOffset > MAX_COMMENT_BYTE_COUNT) throw new ImportError("damagedZip");
	}
	const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
	if (locatorOffset >= 0 && view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
		const offset = readUint64(view, locatorOffset + 8);
		return { entryCount: readUint64(view, offset + 32), offset: readUint64(view, offset + 48) };
	}
	return {
		entryCount: view.getUint16(endOffset + 10, true),
		offset: view.getUint32(endOffset + 16, true),
	};
}

/** Streaming writers use ZIP64 for small files too. Its field holds only the marked values. */
function resolveZip64Values(values: number[], extraFields: Uint8Array): number[] {
	if (!values.includes(ZIP64_MARKER)) return values;
	const view = createView(extraFields);
	let offset = 0;
	while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
		offset += 4 + view.getUint16(offset + 2, true);
	}
	let valueIndex = 0;
	return values.map((value) =>
		value === ZIP64_MARKER ? readUint64(view, offset + 4 + 8 * valueIndex++) : value,
	);
}

function readDirectory(archive: Uint8Array): ZipEntry[] {
	const view = createView(archive);
	let { entryCount, offset } = findDirectory(view);
	if (entryCount > MAX_ZIP_ENTRY_COUNT) throw new ImportError("dataTooLarge");
	return Array.from({ length: entryCount }, () => {
		if (view.getUint32(offset, true) !== DIRECTORY_ENTRY_SIGNATURE) {
			throw new ImportError("damagedZip");
		}
		const pathEnd = offset + 46 + view.getUint16(offset + 28, true);
		const extraFieldsEnd = pathEnd + view.getUint16(offset + 30, true);
		const [byteCount = 0, packedByteCount = 0, headerOffset = 0] = resolveZip64Values(
			[24, 20, 42].map((fieldOffset) => view.getUint32(offset + fieldOffset, true)),
			archive.subarray(pathEnd, extraFieldsEnd),
		);
		const entry = {
			path: decodeLatin1(archive.subarray(offset + 46, pathEnd)),
			archive,
			isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
			method: view.getUint16(offset + 10, true),
			checksum: view.getUint32(offset + 16, true),
			byteCount,
			packedByteCount,
			headerOffset,
		};
		offset = extraFieldsEnd + view.getUint16(offset + 32, true);
		return entry;
	});
}

/** Lists the entries of `archive`, except the metadata that macOS adds. It unpacks nothing. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
	const entries = catchDamage(() => readDirectory(archive));
	return entries.filter(({ path }) => !path.startsWith("__MACOSX/"));
}

/** Ignores directories, which appear when someone unpacks an archive and packs it again. */
export function findZipEntry(entries: ZipEntry[], fileName: string): ZipEntry | undefined {
	return entries.find(({ path }) => path === fileName || path.endsWith(`/${fileName}`));
}

/** Throws a RangeError as soon as the output exceeds `byteCount`. */
function inflateBytes(packedBytes: Uint8Array, byteCount: number): Uint8Array {
	const output = new Uint8Array(byteCount);
	let outputLength = 0;
	const inflater = new Inflate((chunk) => {
		output.set(chunk, outputLength);
		outputLength += chunk.length;
	});
	for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
		const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
		inflater.push(packedBytes.subarray(offset, endOffset), endOffset >= packedBytes.length);
	}
	return output;
}

function unpackBytes({ archive, method, headerOffset, byteCount, packedByteCount }: ZipEntry) {
	const view = createView(archive);
	const pathLength = view.getUint16(headerOffset + 26, true);
	const dataOffset = headerOffset + 30 + pathLength + view.getUint16(headerOffset + 28, true);
	const packedBytes = archive.subarray(dataOffset, dataOffset + packedByteCount);
	if (method === STORE_METHOD) return packedBytes;
	if (method === DEFLATE_METHOD) return inflateBytes(packedBytes, byteCount);
	throw new ImportError("unsupportedCompression");
}

/** Checks `maxByteCount` and `budget` before it unpacks `entry`, and the checksum after. */
export function unpackZipEntry(
	entry: ZipEntry,
	maxByteCount: number,
	budget: UnpackBudget,
): Uint8Array {
	if (entry.isEncrypted) throw new ImportError("encryptedZip");
	const byteCount = Math.max(entry.byteCount, entry.packedByteCount);
	budget.remainingByteCount -= byteCount;
	if (byteCount > maxByteCount || budget.remainingByteCount < 0) {
		throw new ImportError("dataTooLarge");
	}
	const bytes = catchDamage(() => unpackBytes(entry));
	if (crc32(bytes) !== entry.checksum) throw new ImportError("damagedZip");
	return bytes;
}
