import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

const CATIMA_COLUMNS = [
	"_id",
	"store",
	"note",
	"validfrom",
	"expiry",
	"balance",
	"balancetype",
	"cardid",
	"barcodeid",
	"barcodetype",
	"barcodeencoding",
	"headercolor",
	"starstatus",
	"lastused",
	"archive",
] as const;

export type CatimaSampleRow = Partial<Record<(typeof CATIMA_COLUMNS)[number], string | number>>;

export type ZipFiles = Record<string, string | Uint8Array>;

/** Only the signature, because an import never opens a picture. */
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** Catima's signed ARGB form of an opaque colour. */
const createArgb = (rgb: number) => 0xff000000 | rgb;

/** Five cards that import, and a MaxiCode one that does not. */
export const CATIMA_SAMPLE_ROWS: CatimaSampleRow[] = (
	[
		["Greenway Market", "EAN_13", "4006381333931", 0x4d7c0f],
		["Pharmacy", "EAN_13", "0412345678903", 0x0e7490],
		["City library", "CODE_128", "LIB-204817", 0x6b35c9],
		["Gym pass", "CODE_39", "GYM-4471", 0xc2410c],
		["Hardware store", "ITF", "60420265", 0x7c4a2d],
		["Courier label", "MAXICODE", "1Z204817", 0x3f4a5a],
	] as const
).map(([store, barcodetype, cardid, rgb]) => ({
	store,
	barcodetype,
	cardid,
	headercolor: createArgb(rgb),
}));

/** The same `files` always give the same bytes. Level 0 stores them uncompressed. */
export function createZip(files: ZipFiles, level: 0 | 6 = 6): Uint8Array {
	const entries = Object.entries(files).map(([path, content]) => [
		path,
		typeof content === "string" ? strToU8(content) : content,
	]);
	return zipSync(Object.fromEntries(entries), { level, mtime: new Date(2027, 0, 10) });
}

/** Calls `patch` with a view that starts at each central directory entry of a copy of `zip`. */
export function patchZipDirectory(zip: Uint8Array, patch: (entry: DataView) => void): Uint8Array {
	const copy = new Uint8Array(zip);
	const view = new DataView(copy.buffer);
	const endOffset = copy.length - 22;
	let offset = view.getUint32(endOffset + 16, true);
	while (offset < endOffset) {
		patch(new DataView(copy.buffer, offset));
		offset += 46 + view.getUint16(offset + 28, true) + view.getUint16(offset + 30, true);
	}
	return copy;
}

/** The text of a version 2 export. Each of `groups` holds the first card. */
export function createCatimaCsvText(rows: CatimaSampleRow[], groups: string[] = []): string {
	const cardRows = rows.map((overrides, index) => {
		const row: CatimaSampleRow = {
			_id: index + 1,
			store: `Store ${index + 1}`,
			balance: 0,
			cardid: `CARD-${index + 1}`,
			barcodetype: "CODE_128",
			barcodeencoding: "ISO-8859-1",
			starstatus: 0,
			lastused: 0,
			archive: 0,
			...overrides,
		};
		return CATIMA_COLUMNS.map((column) => row[column] ?? "");
	});
	const sections: unknown[][][] = [
		[["2"]],
		[["_id"], ...groups.map((group) => [group])],
		[[...CATIMA_COLUMNS], ...cardRows],
		[["cardId", "groupId"], ...groups.map((group) => [1, group])],
	];
	return sections.map((section) => `${Papa.unparse(section)}\r\n`).join("\r\n");
}

export function createCatimaCsv(rows = CATIMA_SAMPLE_ROWS): Uint8Array {
	return strToU8(createCatimaCsvText(rows));
}

/** By default, the sample rows with one photo. */
export function createCatimaZip(
	rows = CATIMA_SAMPLE_ROWS,
	images: ZipFiles = { "card_1_front.png": PNG_BYTES },
): Uint8Array {
	return createZip({ "catima.csv": createCatimaCsv(rows), ...images });
}

/** A Catima export whose directory has the encryption flag and the method number of AES. */
export function createEncryptedZip(): Uint8Array {
	return patchZipDirectory(createCatimaZip(), (entry) => {
		entry.setUint16(8, 1, true);
		entry.setUint16(10, 99, true);
	});
}

export const SAMPLE_PASS = {
	formatVersion: 1,
	organizationName: "Example Rail",
	logoText: "Rail pass",
	backgroundColor: "rgb(180, 35, 74)",
	barcodes: [
		{ format: "PKBarcodeFormatAztec", message: "RAIL-7702-0114", messageEncoding: "iso-8859-1" },
	],
	boardingPass: {
		primaryFields: [{ key: "zones", label: "zones_label", value: "zones_value" }],
		secondaryFields: [{ key: "seat", label: "seat_label", value: "14A" }],
	},
};

const SAMPLE_PASS_FILES: ZipFiles = {
	"icon.png": PNG_BYTES,
	"en.lproj/pass.strings":
		'"zones_label" = "Zones";\n"zones_value" = "1 to 4";\n"seat_label" = "Seat";\n',
	"fr.lproj/pass.strings":
		'"zones_label" = "Zones";\n"zones_value" = "1 à 4";\n"seat_label" = "Siège";\n',
};

/** `overrides` replace keys of `SAMPLE_PASS`, and `files` add or replace entries of the ZIP. */
export function createPkpass(overrides: object = {}, files: ZipFiles = {}): Uint8Array {
	const passJson = JSON.stringify({ ...SAMPLE_PASS, ...overrides });
	return createZip({ "pass.json": passJson, ...SAMPLE_PASS_FILES, ...files });
}

/** Bundles the results of `createPkpass`. */
export function createPkpasses(passes: Uint8Array[]): Uint8Array {
	return createZip(Object.fromEntries(passes.map((pass, index) => [`${index + 1}.pkpass`, pass])));
}
