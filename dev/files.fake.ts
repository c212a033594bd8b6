import type { Files, IncomingFile } from "@/services/appServices";
import type { DevStore } from "./devStore";

function createIncomingFile(file: File): IncomingFile {
	const uri = URL.createObjectURL(file);
	return {
		byteCount: file.size,
		uri,
		// Read through the URL, so that a read after `release` fails as it does on a phone.
		readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
		release: () => URL.revokeObjectURL(uri),
	};
}

/** Opens the browser's file dialog. Resolves to null on cancel. */
export function chooseFile(): Promise<IncomingFile | null> {
	return new Promise((resolve) => {
		const input = Object.assign(document.createElement("input"), { type: "file" });
		input.addEventListener("cancel", () => resolve(null));
		input.addEventListener("change", () => {
			const file = input.files?.[0];
			resolve(file ? createIncomingFile(file) : null);
		});
		input.click();
	});
}

/** Uses the browser's download and file dialogs in place of Android's document dialogs. */
export function createBrowserFiles(devStore: DevStore): Files {
	function throwIfFailing(): void {
		if (devStore.getState().isFilePickerFailing) throw new Error("isFilePickerFailing is true");
	}
	return {
		async saveText(fileName, mimeType, text) {
			throwIfFailing();
			const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
			Object.assign(document.createElement("a"), { href, download: fileName }).click();
			return true;
		},
		async pickFile() {
			throwIfFailing();
			return chooseFile();
		},
	};
}
