import { shareAsync } from "expo-sharing";
import { deviceSharing } from "./sharing";

const mockFiles = new Map();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
	class Entry {
		constructor(parent, name) {
			this.uri = `${parent.uri}/${name}`;
		}
		get exists() {
			return mockFiles.has(this.uri);
		}
		create() {
			mockFiles.set(this.uri, "directory");
		}
		write(content, { encoding }) {
			mockFiles.set(this.uri, Buffer.from(content, encoding).toString());
		}
		delete() {
			if (!this.exists) throw new Error(`${this.uri} does not exist`);
			for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
		}
	}
	return { Directory: Entry, File: Entry, Paths: { cache: { uri: "file:///cache" } } };
});

const FILE_URI = "file:///cache/shared-codes/Cafe.png";

beforeEach(() => mockFiles.clear());

it("shares the decoded image from the private cache", async () => {
	await deviceSharing.sharePng("Cafe.png", btoa("image bytes"));

	expect(mockFiles.get(FILE_URI)).toBe("image bytes");
	expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: "image/png" });
});

it("rejects when the share sheet cannot open", async () => {
	shareAsync.mockRejectedValueOnce(new Error("no Activity"));

	await expect(deviceSharing.sharePng("Cafe.png", "")).rejects.toThrow("no Activity");
});

it("deletes every shared file", async () => {
	await deviceSharing.sharePng("Cafe.png", "");

	await deviceSharing.deleteSharedFiles();

	expect(mockFiles.size).toBe(0);
});

it("has nothing to delete before the first share", async () => {
	await expect(deviceSharing.deleteSharedFiles()).resolves.toBeUndefined();
});
