import fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import { createSampleCards, createScannedContent, createTestCard } from "@/test/fixtures";
import {
	CATIMA_SAMPLE_ROWS,
	createCatimaCsv,
	createCatimaZip,
	createPkpass,
	createPkpasses,
	createZip,
	SAMPLE_PASS,
} from "@/test/importSamples";
import { serializeBackup } from "../backup/backupFile";
import { createContentSymbol } from "../cards/content";
import { FORMATS } from "../symbols/formats";
import { planImport } from "./importPlan";
import { MAX_FILE_BYTE_COUNT } from "./limits";
import { parseImportFile } from "./parseImportFile";

const scannedCard = createTestCard(createScannedContent("CODE128", "10A1\x1D21B2", true));
const backupBytes = Buffer.from(serializeBackup([scannedCard, ...createSampleCards()]));

it.each([
	["no bytes", new Uint8Array(), "empty"],
	["only whitespace", Buffer.from("\uFEFF \r\n"), "empty"],
	["another app's CSV", Buffer.from("name,code\nCafe,123\n"), "unknownFormat"],
	["binary data", Uint8Array.of(0, 0xff, 0x80), "unknownFormat"],
	["too many bytes", new Uint8Array(MAX_FILE_BYTE_COUNT + 1), "tooLarge"],
])("refuses a file with %s", (_title, bytes, failure) => {
	expect(parseImportFile(bytes)).toEqual({ failure });
});

it("never runs an encoder", () => {
	const encoders = Object.values(FORMATS).map((format) => jest.spyOn(format, "encode"));

	for (const bytes of [backupBytes, createCatimaZip(), createPkpass()]) parseImportFile(bytes);

	expect(encoders.flatMap((encode) => encode.mock.calls)).toEqual([]);
	jest.restoreAllMocks();
});

describe("no bytes make a parser throw", () => {
	/** Replaces a few ranges of `bytes`, often with characters that have a meaning in the file. */
	function createMutationArbitrary(bytes) {
		const insertion = fc.oneof(
			fc.uint8Array({ maxLength: 4 }),
			fc.stringMatching(/^[",;:{}[\]\\\r\n0-9E+-]{0,3}$/).map((text) => Buffer.from(text)),
		);
		const edit = fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(4), insertion);
		return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) =>
			edits.reduce(
				(current, [offset, removedCount, inserted]) =>
					Buffer.concat([
						current.subarray(0, offset),
						inserted,
						// An edit that keeps the length leaves the offsets of a ZIP valid.
						current.subarray(offset + (removedCount % 2 ? removedCount : inserted.length)),
					]),
				bytes,
			),
		);
	}

	const passField = fc.record({
		label: fc.jsonValue(),
		value: fc.oneof(
			fc.jsonValue(),
			fc.stringMatching(/^\d{4}-[01]\d-[0-3]\dT[0-2]\d:\d\d(Z|[+-]\d\d:\d\d)?$/),
		),
		currencyCode: fc.option(fc.string({ maxLength: 3 })),
	});
	const passOverrides = fc.oneof(
		fc.dictionary(fc.constantFrom(...Object.keys(SAMPLE_PASS)), fc.jsonValue()),
		fc.record({ boardingPass: fc.record({ backFields: fc.array(passField) }) }),
	);
	const catimaRow = fc.record({
		barcodetype: fc.constantFrom("", "CODABAR", "CODE_39", "CODE_128", "UPC_E", "AZTEC"),
		cardid: fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[A-Dñ]?\d*[A-Dñ]?$/)),
		barcodeencoding: fc.constantFrom("", "UTF-8", "UTF-16", "KOI8-R", "constructor"),
		balance: fc.double(),
		balancetype: fc.string({ maxLength: 3 }),
		expiry: fc.maxSafeInteger(),
	});
	const datedRows = CATIMA_SAMPLE_ROWS.map((row) => ({ ...row, expiry: 1e12, balance: 2.5 }));

	it.each([
		["random bytes", fc.uint8Array({ maxLength: 200 })],
		["a mutated backup", createMutationArbitrary(backupBytes)],
		["a mutated Catima CSV", createMutationArbitrary(createCatimaCsv(datedRows))],
		["a mutated Catima ZIP", createMutationArbitrary(createCatimaZip())],
		["any Catima row", catimaRow.map((row) => createCatimaCsv([row]))],
		["a mutated pass", createMutationArbitrary(createPkpass())],
		[
			"a bundle with a mutated pass",
			createMutationArbitrary(createPkpass()).map((pass) => createPkpasses([pass])),
		],
		[
			"a mutated pass.json",
			createMutationArbitrary(Buffer.from(JSON.stringify(SAMPLE_PASS))).map((json) =>
				createZip({ "pass.json": json }),
			),
		],
		["any values in a pass", passOverrides.map((overrides) => createPkpass(overrides))],
	])("%s", (_title, bytesArbitrary) => {
		const property = fc.property(bytesArbitrary, (bytes) => {
			const { cards = [] } = parseImportFile(bytes);
			// Whatever is accepted has to survive the later steps too.
			planImport(cards, []).candidates.forEach(createContentSymbol);
		});

		fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
	});
});
