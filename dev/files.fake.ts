import type { Files } from "@/services/appServices";

/** Uses the browser's download and file dialogs in place of Android's document picker. */
export const browserFiles: Files = {
	async saveJson(fileName, text) {
		const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
		Object.assign(document.createElement("a"), { href, download: fileName }).click();
		return true;
	},
	pickFile: () =>
		new Promise((resolve) => {
			const input = Object.assign(document.createElement("input"), { type: "file" });
			input.addEventListener("cancel", () => resolve(null));
			input.addEventListener("change", () => {
				const file = input.files?.[0];
				resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
			});
			input.click();
		}),
};
