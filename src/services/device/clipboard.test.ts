import { setStringAsync } from "expo-clipboard";
import { deviceClipboard } from "./clipboard";

const mockDocuments = { copySensitiveText: jest.fn() };

jest.mock("@modules/documents", () => ({ loadDocumentsModule: () => mockDocuments }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it("copies a sensitive text only with its flag", async () => {
	await deviceClipboard.writeText("4711", { isSensitive: true });

	expect(mockDocuments.copySensitiveText).toHaveBeenCalledWith("4711");
	expect(setStringAsync).not.toHaveBeenCalled();
});

it("copies any other text without the flag", async () => {
	await deviceClipboard.writeText("Cafe", { isSensitive: false });

	expect(setStringAsync).toHaveBeenCalledWith("Cafe");
	expect(mockDocuments.copySensitiveText).not.toHaveBeenCalled();
});
