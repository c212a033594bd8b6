import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Sharing } from "../appServices";

function getShareDirectory(): Directory {
	return new Directory(Paths.cache, "shared-codes");
}

export const deviceSharing: Sharing = {
	// The file outlives the call, because the receiving app may read it after the sheet closes.
	async sharePng(fileName, base64) {
		const directory = getShareDirectory();
		directory.create({ idempotent: true });
		const file = new File(directory, fileName);
		file.write(base64, { encoding: "base64" });
		await shareAsync(file.uri, { mimeType: "image/png" });
	},
	async deleteSharedFiles() {
		const directory = getShareDirectory();
		if (directory.exists) directory.delete();
	},
};
