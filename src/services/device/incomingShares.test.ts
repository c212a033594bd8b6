import { deviceIncomingShares } from "./incomingShares";

const mockDocuments = { consumeShare: jest.fn(), copyDocument: jest.fn(), addListener: jest.fn() };

jest.mock("@modules/documents", () => ({ loadDocumentsModule: () => mockDocuments }));

beforeEach(() => jest.resetAllMocks());

it("has no share after an ordinary start", () => {
	mockDocuments.consumeShare.mockReturnValue(null);

	expect(deviceIncomingShares.consumeShare()).toBeNull();
});

it("gives a shared text", () => {
	mockDocuments.consumeShare.mockReturnValue({ text: "https://example.com" });

	expect(deviceIncomingShares.consumeShare()).toEqual({
		kind: "text",
		text: "https://example.com",
	});
});

it("copies a shared file only when it is opened", async () => {
	mockDocuments.consumeShare.mockReturnValue({ uri: "content://mail/1" });
	mockDocuments.copyDocument.mockResolvedValue({ uri: "file:///cache/copy", byteCount: 4 });

	const share = deviceIncomingShares.consumeShare();
	expect(mockDocuments.copyDocument).not.toHaveBeenCalled();

	expect(await share.open()).toMatchObject({ uri: "file:///cache/copy", byteCount: 4 });
	expect(mockDocuments.copyDocument).toHaveBeenCalledWith("content://mail/1", expect.any(Number));
});

it("rejects when a shared file cannot be read", async () => {
	mockDocuments.consumeShare.mockReturnValue({ uri: "content://mail/1" });
	mockDocuments.copyDocument.mockRejectedValue(new Error("Permission Denial"));

	await expect(deviceIncomingShares.consumeShare().open()).rejects.toThrow("Permission Denial");
});

it("removes its listener on unsubscribing", () => {
	const remove = jest.fn();
	mockDocuments.addListener.mockReturnValue({ remove });

	deviceIncomingShares.subscribe(jest.fn())();

	expect(remove).toHaveBeenCalled();
});
