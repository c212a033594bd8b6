import { render, screen } from "@testing-library/react-native";
import { CameraView, scanFromURLAsync } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { deviceScanner } from "./scanner";

const mockDeleteFile = jest.fn();

jest.mock("expo-camera", () => ({ CameraView: () => null, scanFromURLAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	File: class {
		delete = mockDeleteFile;
	},
}));

const RAW_WIFI = "WIFI:S:Cafe;T:WPA;P:secret-123;;";

beforeEach(() => {
	jest.resetAllMocks();
	launchImageLibraryAsync.mockResolvedValue({
		canceled: false,
		assets: [{ uri: "file:///photo.jpg" }],
	});
});

// The result shapes are those of BarCodeScannerResultSerializer.toBundle in expo-camera.
describe("a photo", () => {
	it("gives the raw content, not the display value", async () => {
		scanFromURLAsync.mockResolvedValue([{ type: 256, data: "Cafe secret-123", raw: RAW_WIFI }]);

		expect(await deviceScanner.scanPhoto()).toEqual([{ format: "QR", text: RAW_WIFI }]);
	});

	it.each([
		[1, "CODE128"],
		[2, "CODE39"],
		[8, "CODABAR"],
		[32, "EAN13"],
		[64, "EAN8"],
		[128, "ITF"],
		[512, "UPCA"],
		[4096, "AZTEC"],
	])("maps the numeric type %i to %s", async (type, format) => {
		scanFromURLAsync.mockResolvedValue([{ type, data: "1", raw: "1" }]);

		expect(await deviceScanner.scanPhoto()).toEqual([{ format, text: "1" }]);
	});

	it("is scanned for every format, not only the default QR", async () => {
		scanFromURLAsync.mockResolvedValue([]);

		await deviceScanner.scanPhoto();

		expect(scanFromURLAsync.mock.calls[0][1]).toHaveLength(13);
	});

	it("has its cached copy deleted even without Google Play services", async () => {
		scanFromURLAsync.mockRejectedValue(new Error("MLKit is not available"));

		await expect(deviceScanner.scanPhoto()).rejects.toThrow("MLKit");
		expect(mockDeleteFile).toHaveBeenCalled();
	});

	it("gives null when the picker is cancelled", async () => {
		launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await deviceScanner.scanPhoto()).toBeNull();
	});
});

// The event shape is that of ExpoCameraView.onBarcodeScanned in expo-camera.
it.each([
	["qr", "QR"],
	["itf14", "ITF"],
	["upc_a", "UPCA"],
	["datamatrix", "DATA_MATRIX"],
])("maps the camera's type %s to %s", (type, format) => {
	const onScan = jest.fn();
	render(<deviceScanner.CameraPreview isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

	screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type, data: "display", raw: "raw" });

	expect(onScan).toHaveBeenCalledWith([{ format, text: "raw" }]);
});
