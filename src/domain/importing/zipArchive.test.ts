import { createRandomBytes } from "@/test/fixtures";
import {
	createCatimaCsv,
	createCatimaZip,
	createEncryptedZip,
	createPkpass,
	createPkpasses,
	createZip,
	patchZipDirectory,
} from "@/test/importSamples";
import { MAX_CSV_BYTE_COUNT, MAX_ZIP_ENTRY_COUNT, MEGABYTE } from "./limits";
import { parseImportFile } from "./parseImportFile";

const csv = createCatimaCsv();
const zip = createZip({ "catima.csv": csv });
const expectedResult = parseImportFile(csv);

/** Moves the sizes and the offset of the only entry of `zip` to a ZIP64 field. */
function convertToZip64() {
	const bytes = Buffer.from(zip);
	const directoryEnd = bytes.subarray(-22);
	const entry = bytes.subarray(directoryEnd.readUInt32LE(16));
	const field = Buffer.alloc(28);
	field.writeUInt16LE(1, 0);
	field.writeUInt16LE(24, 2);
	[24, 20, 42].forEach((offset, index) => {
		field.writeUInt32LE(entry.readUInt32LE(offset), 4 + 8 * index);
		entry.writeUInt32LE(0xffffffff, offset);
	});
	entry.writeUInt16LE(field.length, 30);
	return Buffer.concat([bytes.subarray(0, -22), field, directoryEnd]);
}

it.each([
	["a deflated entry", zip],
	["a stored entry", createZip({ "catima.csv": csv }, 0)],
	["ZIP64 sizes", convertToZip64()],
	["bytes after the directory", Buffer.concat([zip, Buffer.from("\r\n")])],
	["a directory", createZip({ "__MACOSX/a/catima.csv": "\0", "a/catima.csv": csv })],
])("reads an archive with %s", (_title, bytes) => {
	expect(parseImportFile(bytes)).toEqual(expectedResult);
});

it("never unpacks a photo", () => {
	const bytes = patchZipDirectory(createCatimaZip(), (entry) => {
		const isPhoto = entry.getUint32(42, true) > 0;
		if (isPhoto) entry.setUint32(24, 2000 * MEGABYTE, true);
	});

	expect(parseImportFile(bytes).cards).toEqual(expectedResult.cards);
});

it("refuses a changed digit, which only the checksum shows", () => {
	const bytes = Buffer.from(createZip({ "catima.csv": csv }, 0));
	bytes.write("9", bytes.indexOf("204817"));

	expect(parseImportFile(bytes)).toEqual({ failure: "damagedZip" });
});

it.each([
	["encryption", createEncryptedZip(), "encryptedZip"],
	[
		"encryption and unknown entries",
		patchZipDirectory(createZip({ "a.txt": "a" }), (entry) => entry.setUint16(8, 1, true)),
		"encryptedZip",
	],
	["no end", zip.subarray(0, -30), "damagedZip"],
	[
		"a declared size that is too small",
		patchZipDirectory(zip, (entry) => entry.setUint32(24, 300, true)),
		"damagedZip",
	],
	[
		"bzip2 compression",
		patchZipDirectory(zip, (entry) => entry.setUint16(10, 12, true)),
		"unsupportedCompression",
	],
	[
		"an entry over its limit",
		createZip({ "catima.csv": new Uint8Array(MAX_CSV_BYTE_COUNT + 1) }),
		"dataTooLarge",
	],
	["unknown entries", createZip({ "word/document.xml": "<a/>" }), "unknownFormat"],
	["no entries", createZip({}), "unknownFormat"],
])("refuses an archive with %s", (_title, bytes, failure) => {
	expect(parseImportFile(bytes)).toEqual({ failure });
});

it("refuses too many entries before it lists them", () => {
	const bytes = Buffer.from(zip);
	bytes.writeUInt16LE(MAX_ZIP_ENTRY_COUNT + 1, bytes.length - 12);

	expect(parseImportFile(bytes)).toEqual({ failure: "dataTooLarge" });
});

it("refuses entries that together exceed the unpacked limit", () => {
	const pass = createPkpass({}, { "strip.png": createRandomBytes(2 * MEGABYTE) });

	expect(parseImportFile(createPkpasses(Array(16).fill(pass)))).toEqual({
		failure: "dataTooLarge",
	});
});
