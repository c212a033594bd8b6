import { MAX_FILE_BYTE_COUNT } from "@/domain/importing/limits";
import { deviceFiles } from "./files";

const mockFiles = new Map();
const mockDocuments = { pickDocument: jest.fn(), saveText: jest.fn(), copyDocument: jest.fn() };

jest.mock("@modules/documents", () => ({ loadDocumentsModule: () => mockDocuments }));
jest.mock("expo-file-system", () => ({
	File: class {
		constructor(uri) {
			this.uri = uri;
		}
		async bytes() {
			return mockFiles.get(this.uri);
		}
		delete() {
			if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
		}
	},
}));

const COPY_URI = "file:///cache/documents/document1.tmp";
const CONTENT = Uint8Array.of(80, 75, 3, 4);

beforeEach(() => {
	mockFiles.set(COPY_URI, CONTENT);
	mockDocuments.pickDocument.mockResolvedValue("content://downloads/1");
	mockDocuments.copyDocument.mockResolvedValue({ uri: COPY_URI, byteCount: CONTENT.length });
});

it.each([true, false])("passes on whether a text was saved: %s", async (isSaved) => {
	mockDocuments.saveText.mockResolvedValue(isSaved);

	expect(await deviceFiles.saveText("backup.json", "application/json", "{}")).toBe(isSaved);
	expect(mockDocuments.saveText).toHaveBeenLastCalledWith("backup.json", "application/json", "{}");
});

it("reads a picked file from its copy", async () => {
	const file = await deviceFiles.pickFile();

	expect(file).toMatchObject({ uri: COPY_URI, byteCount: CONTENT.length });
	expect(await file.readBytes()).toEqual(CONTENT);
});

it("reports a file that exceeds the import limit as exceeding it", async () => {
	mockDocuments.copyDocument.mockImplementation(async (_, maxByteCount) => ({
		uri: COPY_URI,
		byteCount: maxByteCount,
	}));

	expect((await deviceFiles.pickFile()).byteCount).toBeGreaterThan(MAX_FILE_BYTE_COUNT);
});

it("deletes the copy on release", async () => {
	(await deviceFiles.pickFile()).release();

	expect(mockFiles.size).toBe(0);
});

it("does not throw on a second release", async () => {
	const file = await deviceFiles.pickFile();
	file.release();

	expect(file.release).not.toThrow();
});

it("gives null when the picker is cancelled", async () => {
	mockDocuments.pickDocument.mockResolvedValue(null);

	expect(await deviceFiles.pickFile()).toBeNull();
});

it("rejects when the picker fails", async () => {
	mockDocuments.pickDocument.mockRejectedValue(new Error("no Activity found"));

	await expect(deviceFiles.pickFile()).rejects.toThrow("no Activity found");
});
