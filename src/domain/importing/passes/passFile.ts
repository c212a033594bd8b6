import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import JSON5 from "json5";
import { decodeFileText } from "../charset";
import type { ImportContext } from "../importContext";
import {
	type ImportContents,
	ImportError,
	type ImportedCard,
	type ImportFailure,
	type Rejection,
} from "../importResult";
import { MAX_PASS_BYTE_COUNT, MAX_PASS_COUNT, MAX_PASS_TEXT_BYTE_COUNT } from "../limits";
import { createRejectedRecord, isRejection } from "../records";
import { findZipEntry, listZipEntries, unpackZipEntry, type ZipEntry } from "../zipArchive";
import { convertPass, getPassName } from "./passCard";
import { passSchema } from "./passSchema";
import { parsePassStrings, selectStringsEntry } from "./passStrings";

const PASS_FILE_NAME = "pass.json";

/** These concern one pass of a bundle. Any other failure refuses the whole bundle. */
const DAMAGE_FAILURES: ImportFailure[] = ["damagedZip", "invalidJson", "notUnicode"];

type PassRecord = { name: string; result: ImportedCard | Rejection };

const DAMAGED_PASS: PassRecord = { name: "", result: { reason: "damagedRecord" } };

/** Real passes have trailing commas, which JSON5 accepts. */
function parseJson(text: string): unknown {
	try {
		return JSON5.parse(text);
	} catch {
		throw new ImportError("invalidJson");
	}
}

function readPass(entries: ZipEntry[], context: ImportContext): PassRecord {
	const unpackText = (entry: ZipEntry) =>
		unpackZipEntry(entry, MAX_PASS_TEXT_BYTE_COUNT, context.unpackBudget);
	const passEntry = findZipEntry(entries, PASS_FILE_NAME);
	if (!passEntry) return DAMAGED_PASS;
	const pass = passSchema.safeParse(parseJson(decodeFileText(unpackText(passEntry)))).data;
	if (!pass) return DAMAGED_PASS;

	// A translation is never encoded, so one invalid byte in it does not cost the ticket.
	const stringsEntry = selectStringsEntry(entries, context.language);
	const strings = stringsEntry && parsePassStrings(legacyHookDecode(unpackText(stringsEntry)));
	const translate = (text = "") => (text && strings?.get(text)) ?? text;

	if (entries.some(({ path }) => path.endsWith(".png"))) context.omissions.add("passImages");
	return { name: getPassName(pass, translate), result: convertPass(pass, translate, context) };
}

function readBundledPass(entry: ZipEntry, context: ImportContext): PassRecord {
	try {
		const archive = unpackZipEntry(entry, MAX_PASS_BYTE_COUNT, context.unpackBudget);
		return readPass(listZipEntries(archive), context);
	} catch (error) {
		if (error instanceof ImportError && DAMAGE_FAILURES.includes(error.failure)) {
			return DAMAGED_PASS;
		}
		throw error;
	}
}

function readPasses(entries: ZipEntry[], context: ImportContext): PassRecord[] {
	if (findZipEntry(entries, PASS_FILE_NAME)) return [readPass(entries, context)];
	const passEntries = entries.filter(({ path }) => /\.pkpass$/i.test(path));
	if (passEntries.length > MAX_PASS_COUNT) throw new ImportError("tooManyPasses");
	return passEntries.map((entry) => readBundledPass(entry, context));
}

/** Returns null unless `entries` are those of a `.pkpass` or a `.pkpasses`. */
export function parsePassZip(entries: ZipEntry[], context: ImportContext): ImportContents | null {
	const records = readPasses(entries, context);
	if (records.length === 0) return null;
	return {
		source: "pass",
		cards: records.flatMap(({ result }) => (isRejection(result) ? [] : [result])),
		rejectedRecords: records.flatMap(({ name, result }, index) =>
			isRejection(result) ? [createRejectedRecord(result, index, name)] : [],
		),
		omissions: [...context.omissions],
	};
}
