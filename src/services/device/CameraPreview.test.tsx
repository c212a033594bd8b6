import { act, render } from "@testing-library/react-native";
import { NitroModules } from "react-native-nitro-modules";
import { CameraPreview } from "./CameraPreview";

// Only the native objects are mocked, so VisionCamera's own component and hooks run.
jest.mock("react-native-nitro-modules", () => {
	const factory = { createDeviceFactory: () => new Promise(() => {}) };
	return {
		NitroModules: { createHybridObject: () => factory },
		getHostComponent: () => () => null,
		callback: (listener) => listener,
	};
});

const createSubscription = () => ({ remove() {} });

/** Like CameraX, the controller rejects a torch call until the camera is open. */
function mockNativeCamera() {
	const camera = { isOpen: false, isTorchOn: false, hasTorch: true, listeners: {} };
	const controller = {
		addSubjectAreaChangedListener: createSubscription,
		configure: async () => {},
		async setTorchMode(mode) {
			if (!camera.isOpen) throw new Error("Camera is not active");
			if (!camera.hasTorch) throw new Error("No flash unit");
			camera.isTorchOn = mode === "on";
		},
	};
	const createRegistration = (name) => (listener) => {
		camera.listeners[name] = listener;
		return createSubscription();
	};
	camera.session = {
		configure: jest.fn(async () => [controller]),
		start: jest.fn(),
		stop: jest.fn(),
		addOnStartedListener: createRegistration("started"),
		addOnStoppedListener: createRegistration("stopped"),
		addOnErrorListener: createRegistration("error"),
	};
	Object.assign(NitroModules.createHybridObject(), {
		createCameraSession: async () => camera.session,
		createPreviewOutput: () => ({}),
		createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
		createBarcodeScannerOutput(options) {
			camera.scannerOptions = options;
			return {};
		},
	});
	return camera;
}

const flushPromises = () => act(async () => {});

async function renderPreview(overrides = {}) {
	const props = { isTorchOn: false, onScan: jest.fn(), onError: jest.fn(), ...overrides };
	const { rerender, unmount } = render(<CameraPreview {...props} />);
	await flushPromises();
	async function setProps(changes) {
		rerender(<CameraPreview {...props} {...changes} />);
		await flushPromises();
	}
	return { ...props, setProps, unmount };
}

function setCameraOpen(camera, isOpen) {
	Object.assign(camera, { isOpen, isTorchOn: false });
	return act(async () => camera.listeners[isOpen ? "started" : "stopped"]());
}

it("starts the back camera", async () => {
	const { session } = mockNativeCamera();

	await renderPreview();

	expect(session.configure.mock.calls[0][0]).toMatchObject([{ input: "back" }]);
	expect(session.start).toHaveBeenCalled();
});

it("reports every code in a frame", async () => {
	const camera = mockNativeCamera();
	const { onScan } = await renderPreview();

	camera.scannerOptions.onBarcodeScanned([
		{ format: "aztec", rawBytes: Uint8Array.of(0, 255).buffer },
		{ format: "code-39", rawBytes: Uint8Array.of(65).buffer },
	]);

	expect(onScan).toHaveBeenCalledWith([
		{ format: "AZTEC", bytes: Uint8Array.of(0, 255), isGs1: false },
		{ format: "CODE39", bytes: Uint8Array.of(65), isGs1: false },
	]);
});

it("does not configure the camera again when its props change", async () => {
	const { session } = mockNativeCamera();
	const { setProps } = await renderPreview();

	await setProps({ isTorchOn: true, onScan: jest.fn(), onError: jest.fn() });

	expect(session.configure).toHaveBeenCalledTimes(1);
});

it("releases the camera on unmount", async () => {
	const { session } = mockNativeCamera();
	const { unmount } = await renderPreview();

	unmount();

	expect(session.configure).toHaveBeenLastCalledWith([]);
});

describe("the torch", () => {
	it("is switched on once the camera is open, with no error before", async () => {
		const camera = mockNativeCamera();
		const { onError } = await renderPreview({ isTorchOn: true });

		await setCameraOpen(camera, true);

		expect(camera.isTorchOn).toBe(true);
		expect(onError).not.toHaveBeenCalled();
	});

	it("is switched off", async () => {
		const camera = mockNativeCamera();
		const { setProps } = await renderPreview({ isTorchOn: true });
		await setCameraOpen(camera, true);

		await setProps({ isTorchOn: false });

		expect(camera.isTorchOn).toBe(false);
	});

	it("is switched on again after an interruption", async () => {
		const camera = mockNativeCamera();
		await renderPreview({ isTorchOn: true });
		await setCameraOpen(camera, true);

		await setCameraOpen(camera, false);
		await setCameraOpen(camera, true);

		expect(camera.isTorchOn).toBe(true);
	});

	it("is no error on a phone without one", async () => {
		const camera = Object.assign(mockNativeCamera(), { hasTorch: false });
		const { onError } = await renderPreview({ isTorchOn: true });

		await setCameraOpen(camera, true);

		expect(onError).not.toHaveBeenCalled();
	});
});

describe("an error is reported", () => {
	it("on a phone with no back camera", async () => {
		mockNativeCamera().session.configure.mockRejectedValueOnce(new Error("No available camera"));

		const { onError } = await renderPreview();

		expect(onError).toHaveBeenCalled();
	});

	it("when the running camera fails", async () => {
		const camera = mockNativeCamera();
		const { onError } = await renderPreview();

		camera.listeners.error(new Error("Camera is disabled"));

		expect(onError).toHaveBeenCalled();
	});

	it("when the decoder fails", async () => {
		const camera = mockNativeCamera();
		const { onError } = await renderPreview();

		camera.scannerOptions.onError(new Error("Failed to init barcode scanner"));

		expect(onError).toHaveBeenCalled();
	});
});
