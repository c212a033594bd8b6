import { launchImageLibraryAsync } from "expo-image-picker";
import { Images } from "react-native-nitro-image";
import { VisionCamera } from "react-native-vision-camera";
import { deviceScanner } from "./scanner";

const mockFileUris = new Set();
const mockDocuments = { inspectPdf: jest.fn(), renderPdfPage: jest.fn(), renderImage: jest.fn() };
const mockBarcodeScanner = { scanCodesInImageAsync: jest.fn(), dispose: jest.fn() };

jest.mock("@modules/documents", () => ({ loadDocumentsModule: () => mockDocuments }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock("react-native-vision-camera", () => ({
	VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
	createBarcodeScanner: () => mockBarcodeScanner,
}));
jest.mock("./temporaryFiles", () => ({ deleteTemporaryFile: (uri) => mockFileUris.delete(uri) }));

const FILE = { uri: "file:///cache/document" };
const CODE = { format: "AZTEC", bytes: Uint8Array.of(0, 255), isGs1: false };

const disposeImage = jest.fn();

function createFile(name) {
	mockFileUris.add(`file:///cache/${name}`);
	return `file:///cache/${name}`;
}

function scanPdf(overrides = {}) {
	const options = { maxPageCount: 3, signal: new AbortController().signal, onProgress() {} };
	return deviceScanner.scanPdf(FILE, { ...options, ...overrides });
}

beforeEach(() => {
	jest.resetAllMocks();
	mockFileUris.clear();
	launchImageLibraryAsync.mockImplementation(async () => ({
		canceled: false,
		assets: [{ uri: createFile("photo.jpg") }],
	}));
	mockDocuments.inspectPdf.mockResolvedValue({ pageCount: 3 });
	mockDocuments.renderPdfPage.mockImplementation(async (_, index) => createFile(`page-${index}`));
	mockDocuments.renderImage.mockImplementation(async () => createFile("rendered"));
	Images.loadFromFileAsync.mockImplementation(async (uri) => {
		if (!mockFileUris.has(uri)) throw new Error(`${uri} does not exist`);
		return { dispose: disposeImage };
	});
	mockBarcodeScanner.scanCodesInImageAsync.mockResolvedValue([
		{ format: "aztec", rawBytes: CODE.bytes.buffer },
	]);
});

describe("the camera permission", () => {
	it.each([
		["authorized", true],
		["not-determined", false],
		["denied", false],
	])("with the status %s is held: %s", async (status, isHeld) => {
		VisionCamera.cameraPermissionStatus = status;

		expect(await deviceScanner.hasCameraPermission()).toBe(isHeld);
	});

	it.each([true, false])("gives the user's answer, %s", async (isGranted) => {
		VisionCamera.cameraPermissionStatus = "not-determined";
		VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

		expect(await deviceScanner.requestCameraPermission()).toBe(isGranted);
	});

	it("is not requested while it is held", async () => {
		VisionCamera.cameraPermissionStatus = "authorized";

		expect(await deviceScanner.requestCameraPermission()).toBe(true);
		expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
	});
});

describe("a photo", () => {
	it("gives its codes", async () => {
		expect(await deviceScanner.scanPhoto()).toEqual([CODE]);
	});

	it("gives null when the picker is cancelled", async () => {
		launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await deviceScanner.scanPhoto()).toBeNull();
	});

	it("leaves no copy", async () => {
		await deviceScanner.scanPhoto();

		expect(mockFileUris.size).toBe(0);
	});

	it.each([
		["rendering", mockDocuments.renderImage],
		["loading", Images.loadFromFileAsync],
		["decoding", mockBarcodeScanner.scanCodesInImageAsync],
	])("leaves no copy when %s fails", async (_, step) => {
		step.mockRejectedValue(new Error("step failed"));

		await expect(deviceScanner.scanPhoto()).rejects.toThrow("step failed");
		expect(mockFileUris.size).toBe(0);
	});
});

describe("an image file", () => {
	it("is left for its owner to release", async () => {
		const uri = createFile("image");

		expect(await deviceScanner.scanImage({ uri })).toEqual([CODE]);
		expect([...mockFileUris]).toEqual([uri]);
	});

	it("has no codes if it cannot be decoded", async () => {
		mockDocuments.renderImage.mockResolvedValue(null);

		expect(await deviceScanner.scanImage(FILE)).toEqual([]);
	});
});

describe("a PDF", () => {
	it("gives the codes of every page", async () => {
		expect(await scanPdf()).toEqual({ codes: [CODE, CODE, CODE] });
	});

	it("reports its progress", async () => {
		const onProgress = jest.fn();

		await scanPdf({ onProgress });

		expect(onProgress.mock.calls).toEqual([0, 1, 2, 3].map((count) => [count, 3]));
	});

	it("frees each page's file and bitmap before the next page", async () => {
		const liveCounts = [];

		await scanPdf({
			onProgress: (count) =>
				liveCounts.push(mockFileUris.size + count - disposeImage.mock.calls.length),
		});

		expect(liveCounts).toEqual([0, 0, 0, 0]);
	});

	it("stops after the current page once aborted", async () => {
		const controller = new AbortController();
		const onProgress = (count) => count === 1 && controller.abort();

		expect(await scanPdf({ signal: controller.signal, onProgress })).toEqual({ codes: [CODE] });
	});

	it("with too many pages is refused before any is rendered", async () => {
		expect(await scanPdf({ maxPageCount: 2 })).toEqual({ failure: "tooManyPages" });
		expect(mockDocuments.renderPdfPage).not.toHaveBeenCalled();
	});

	it.each(["encryptedPdf", "damagedPdf"])(
		"that does not open is reported as %s",
		async (failure) => {
			mockDocuments.inspectPdf.mockResolvedValue({ failure });

			expect(await scanPdf()).toEqual({ failure });
		},
	);

	it("with a page that does not render is reported as damaged", async () => {
		mockDocuments.renderPdfPage.mockResolvedValueOnce(null);

		expect(await scanPdf()).toEqual({ failure: "damagedPdf" });
	});
});
