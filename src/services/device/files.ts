import { Directory, File } from "expo-file-system";
import type { Files } from "../appServices";

async function pickDirectory(): Promise<Directory | null> {
	try {
		return await Directory.pickDirectoryAsync();
	} catch (error) {
		if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") return null;
		throw error;
	}
}

export const deviceFiles: Files = {
	async saveJson(fileName, text) {
		const directory = await pickDirectory();
		if (!directory) return false;
		// Android adds a suffix to an existing name, so an earlier backup is never overwritten.
		const file = directory.createFile(fileName, "application/json");
		try {
			file.write(text);
		} catch (error) {
			// A partial file would pass for a backup.
			file.delete();
			throw error;
		}
		return true;
	},
	async pickFile() {
		// No MIME filter: messaging apps and older Android versions mislabel JSON files.
		const { result: file } = await File.pickFileAsync();
		return file && { byteCount: file.size, readText: () => file.text() };
	},
};
