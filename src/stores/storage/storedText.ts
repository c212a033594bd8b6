// The text under a storage key. It is JSON with one entry per line, so that damage to one line
// leaves the others recoverable:
//
//   {"version":2,"revision":7,"entries":[
//   {"checksum":1234,"record":{...}},
//   "the text of a record that could not be read"
//   ]}
import { calculateChecksum } from "@/domain/checksum";

const TERMINATOR = "]}";
const FORMAT_1_TERMINATOR = "]";
const STRUCTURAL_LINES = ["", "[", FORMAT_1_TERMINATOR, TERMINATOR];

/** Stands for the records after a cut between two lines, of which nothing is left to preserve. */
const TRUNCATION_TEXT = "(the end of the stored text is missing)";

export type Entry = {
	/** Undefined if the entry holds only text. */
	record: unknown;
	/**
	 * "unverified" is a record of storage format 1, which had no checksums. "preserved" was already
	 * unreadable when it was stored.
	 */
	status: "verified" | "unverified" | "damaged" | "preserved";
	/** What to preserve if the record cannot be read. */
	getText(): string;
};

type Header = {
	/** The format of the records. */
	version: number;
	/** Counts the writes, so that the newer of two copies can be identified. */
	revision: number;
};

type StoredText = Header & { entries: Entry[] };

/** Storage format 1 had no header: a key held a list of records, or one record. */
const FORMAT_1_HEADER: Header = { version: 1, revision: 0 };

/** Returns undefined for text that is not JSON. */
function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

/**
 * A widget tap reads the whole text from both files. One character outside ASCII would make the
 * engine convert all of it to UTF-16, which takes several times as long as copying it.
 */
function escapeNonAscii(json: string): string {
	return json.replace(
		/[\u0080-\uffff]/g,
		(character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
	);
}

/** Records are immutable, so a save computes only the checksums of those that changed. */
const lineCache = new WeakMap<object, string>();

function serializeRecord(record: object): string {
	let line = lineCache.get(record);
	if (line === undefined) {
		const json = JSON.stringify(record);
		line = `{"checksum":${calculateChecksum(json)},"record":${escapeNonAscii(json)}}`;
		lineCache.set(record, line);
	}
	return line;
}

export function serializeText(
	{ version, revision }: Header,
	records: object[],
	unreadableTexts: string[],
): string {
	const lines = [
		...records.map(serializeRecord),
		...unreadableTexts.map((text) => escapeNonAscii(JSON.stringify(text))),
	];
	const firstLine = `{"version":${version},"revision":${revision},"entries":[`;
	return `${firstLine}\n${lines.join(",\n")}\n${TERMINATOR}`;
}

function createTextEntry(text: string, status: "damaged" | "preserved"): Entry {
	return { record: undefined, status, getText: () => text };
}

function createEntry(json: unknown, hasChecksum: boolean): Entry {
	if (typeof json === "string") return createTextEntry(json, "preserved");
	const getText = () => JSON.stringify(json);
	if (!hasChecksum) return { record: json, status: "unverified", getText };
	const { record, checksum }: { record?: unknown; checksum?: unknown } = json ?? {};
	const isValid = checksum === calculateChecksum(JSON.stringify(record) ?? "");
	return { record, status: isValid ? "verified" : "damaged", getText };
}

function parseLine(line: string, hasChecksum: boolean): Entry {
	const json = parseJson(line.replace(/,$/, ""));
	return json === undefined ? createTextEntry(line, "damaged") : createEntry(json, hasChecksum);
}

function readEnvelope(json: unknown): (Header & { entries: unknown[] }) | undefined {
	const { version, revision, entries }: Partial<Record<string, unknown>> = json ?? {};
	const hasHeader = typeof version === "number" && typeof revision === "number";
	return hasHeader && Array.isArray(entries) ? { version, revision, entries } : undefined;
}

/** Reads only the first line. Returns undefined for storage format 1 and for a damaged line. */
export function readHeader(text: string): Header | undefined {
	const [firstLine] = text.split("\n", 1);
	return readEnvelope(parseJson(firstLine + TERMINATOR));
}

/** For text that is not JSON as a whole. */
function recoverLines(text: string): StoredText {
	const header = readHeader(text);
	const lines = text.split("\n").slice(header ? 1 : 0);
	const entries = lines
		.filter((line) => !STRUCTURAL_LINES.includes(line))
		.map((line) => parseLine(line, header !== undefined));
	const isTerminated = lines.at(-1)?.startsWith(FORMAT_1_TERMINATOR);
	if (!isTerminated && entries.at(-1)?.status !== "damaged") {
		entries.push(createTextEntry(TRUNCATION_TEXT, "damaged"));
	}
	return { ...(header ?? FORMAT_1_HEADER), entries };
}

export function parseText(text: string): StoredText {
	const json = parseJson(text);
	if (json === undefined) return recoverLines(text);
	const envelope = readEnvelope(json);
	return envelope
		? { ...envelope, entries: envelope.entries.map((entry) => createEntry(entry, true)) }
		: { ...FORMAT_1_HEADER, entries: [json].flat().map((entry) => createEntry(entry, false)) };
}

/** Parses only the first line that names `id`. Returns undefined if there is none. */
export function findEntry(text: string, id: string): Entry | undefined {
	const idIndex = text.indexOf(`"id":${JSON.stringify(id)}`);
	if (idIndex < 0) return undefined;
	const line = text.slice(text.lastIndexOf("\n", idIndex) + 1, text.indexOf("\n", idIndex));
	return parseLine(line, true);
}

/** The record ids that can still be recognised in an unreadable text. */
export function listNamedIds(unreadableText: string): string[] {
	return [...unreadableText.matchAll(/"id":"([^"]+)"/g)].map(([, id = ""]) => id);
}

/** Drops the unreadable texts that hold nothing but records with one of `ids`. */
export function omitTextsOfIds(unreadableTexts: string[], ids: string[]): string[] {
	const omittedIds = new Set(ids);
	return unreadableTexts.filter((text) => {
		const namedIds = listNamedIds(text);
		return namedIds.length === 0 || !namedIds.every((id) => omittedIds.has(id));
	});
}
