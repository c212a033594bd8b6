import { Directory, File } from "expo-file-system";
import { deviceFiles } from "./files";

jest.mock("expo-file-system", () => ({
	Directory: { pickDirectoryAsync: jest.fn() },
	File: { pickFileAsync: jest.fn() },
}));

function mockPickedDirectory() {
	const file = { write: jest.fn(), delete: jest.fn() };
	const createFile = jest.fn(() => file);
	Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
	return { file, createFile };
}

it("writes a new JSON file in the chosen directory", async () => {
	const { file, createFile } = mockPickedDirectory();

	await deviceFiles.saveJson("backup.json", "{}");

	expect(createFile).toHaveBeenCalledWith("backup.json", "application/json");
	expect(file.write).toHaveBeenCalledWith("{}");
});

it("deletes a file that could not be written", async () => {
	const { file } = mockPickedDirectory();
	file.write.mockImplementation(() => {
		throw new Error("disk full");
	});

	await expect(deviceFiles.saveJson("backup.json", "{}")).rejects.toThrow("disk full");
	expect(file.delete).toHaveBeenCalled();
});

it("reports a cancelled directory picker as not saved", async () => {
	Directory.pickDirectoryAsync.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });

	expect(await deviceFiles.saveJson("backup.json", "{}")).toBe(false);
});

it("gives a picked file's size without reading it", async () => {
	const text = jest.fn();
	File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 12, text } });

	expect((await deviceFiles.pickFile()).byteCount).toBe(12);
	expect(text).not.toHaveBeenCalled();
});
