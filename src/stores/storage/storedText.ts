// The text under a storage key. It is JSON with one entry per line, so that damage to one line
// leaves the others recoverable:
//
//   {"version":2,"revision":7,"entries":[
//   {"checksum":1234,"record":{...}},
//   "the text of a record that could not be read"
//   ]}
import { calculateChecksum } from "@/domain/checksum";

const TERMINATOR = "]}";
const STRUCTURAL_LINES = ["", "[", "]", TERMINATOR];

export type Entry = {
	/** Undefined if the entry is not JSON, or was already unreadable when it was stored. */
	record: unknown;
	/** "absent" for storage format 1, which had no checksums. */
	checksum: "valid" | "invalid" | "absent";
	/** What to preserve if the record cannot be read. */
	getText(): string;
};

type Header = {
	/** The format of the records. */
	version: number;
	/** Counts the writes, so that the newer of two copies can be told. */
	revision: number;
};

export type StoredText = Header & { entries: Entry[] };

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

/** Records are immutable, so a save computes only the checksums of those that changed. */
const lineCache = new WeakMap<object, string>();

function serializeRecord(record: object): string {
	let line = lineCache.get(record);
	if (line === undefined) {
		const json = JSON.stringify(record);
		line = `{"checksum":${calculateChecksum(json)},"record":${json}}`;
		lineCache.set(record, line);
	}
	return line;
}

export function serializeText(
	header: Header,
	records: object[],
	unreadableTexts: string[],
): string {
	const lines = [
		...records.map(serializeRecord),
		...unreadableTexts.map((text) => JSON.stringify(text)),
	];
	const firstLine = JSON.stringify({ ...header, entries: [] }).slice(0, -TERMINATOR.length);
	return `${firstLine}\n${lines.join(",\n")}\n${TERMINATOR}`;
}

function createEntry(json: unknown, hasChecksum: boolean): Entry {
	if (typeof json === "string")
		return { record: undefined, checksum: "invalid", getText: () => json };
	const getText = () => JSON.stringify(json);
	if (!hasChecksum) return { record: json, checksum: "absent", getText };
	const { record, checksum }: { record?: unknown; checksum?: unknown } = json ?? {};
	const isValid = checksum === calculateChecksum(JSON.stringify(record) ?? "");
	return { record, checksum: isValid ? "valid" : "invalid", getText };
}

/** A line that is not JSON becomes a string, like an entry that was already unreadable. */
function parseLine(line: string): unknown {
	return parseJson(line.replace(/,$/, "")) ?? line;
}

function readHeader(json: unknown): (Header & { entries: unknown[] }) | undefined {
	const { version, revision, entries }: Partial<Record<string, unknown>> = json ?? {};
	const isHeader = typeof version === "number" && typeof revision === "number";
	return isHeader && Array.isArray(entries) ? { version, revision, entries } : undefined;
}

function readFirstLine(text: string): Header | undefined {
	return readHeader(parseJson(text.slice(0, text.indexOf("\n")) + TERMINATOR));
}

export function parseText(text: string): StoredText {
	const json = parseJson(text);
	const intactText = readHeader(json);
	if (intactText) {
		return { ...intactText, entries: intactText.entries.map((entry) => createEntry(entry, true)) };
	}
	if (json !== undefined) {
		return { ...FORMAT_1_HEADER, entries: [json].flat().map((entry) => createEntry(entry, false)) };
	}
	const header = readFirstLine(text);
	const entries = text
		.split("\n")
		.slice(header ? 1 : 0)
		.filter((line) => !STRUCTURAL_LINES.includes(line))
		.map((line) => createEntry(parseLine(line), header !== undefined));
	return { ...(header ?? FORMAT_1_HEADER), entries };
}

/** Reads only the line of the record with `id`. Returns undefined unless it is intact and of `version`. */
export function findIntactRecord(text: string, version: number, id: string): unknown {
	const idIndex = text.indexOf(`"id":${JSON.stringify(id)}`);
	if (idIndex < 0 || readFirstLine(text)?.version !== version) return undefined;
	const line = text.slice(text.lastIndexOf("\n", idIndex) + 1, text.indexOf("\n", idIndex));
	const entry = createEntry(parseLine(line), true);
	return entry.checksum === "valid" ? entry.record : undefined;
}

/** Drops the unreadable texts that hold nothing but records with one of `ids`. */
export function omitTextsOfIds(unreadableTexts: string[], ids: string[]): string[] {
	return unreadableTexts.filter((text) => {
		const namedIds = [...text.matchAll(/"id":"([^"]+)"/g)].map(([, id = ""]) => id);
		return namedIds.length === 0 || !namedIds.every((id) => ids.includes(id));
	});
}
