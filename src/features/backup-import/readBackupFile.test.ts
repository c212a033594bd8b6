import { readBackupFile } from "./readBackupFile";

it("refuses a file over 20 MB without reading it", async () => {
	const readText = jest.fn();

	const contents = await readBackupFile({ byteCount: 20 * 1024 * 1024 + 1, readText });

	expect(contents).toEqual({ isReadable: false, failure: "tooLarge" });
	expect(readText).not.toHaveBeenCalled();
});
