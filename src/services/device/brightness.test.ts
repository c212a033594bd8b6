import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createDeviceBrightness } from "./brightness";

jest.mock("expo-brightness", () => ({
	setBrightnessAsync: jest.fn(),
	restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(),
	deactivateKeepAwake: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => jest.resetAllMocks());

it("sets maximum brightness and keeps the screen awake", async () => {
	createDeviceBrightness().acquireMaximum();
	await flushPromises();

	expect(setBrightnessAsync).toHaveBeenCalledWith(1);
	expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it("clears the override on release, and writes no value back", async () => {
	const release = createDeviceBrightness().acquireMaximum();
	await flushPromises();

	release();
	await flushPromises();

	expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
	expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
	expect(setBrightnessAsync).toHaveBeenCalledTimes(1);
});

it("restores only after a pending call has finished", async () => {
	let finishCall = () => {};
	setBrightnessAsync.mockReturnValue(
		new Promise((resolve) => {
			finishCall = resolve;
		}),
	);
	const release = createDeviceBrightness().acquireMaximum();
	await flushPromises();

	release();
	await flushPromises();
	expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();

	finishCall();
	await flushPromises();
	expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
});

it("stays bright while one viewer replaces another", async () => {
	const brightness = createDeviceBrightness();
	const releaseFirst = brightness.acquireMaximum();
	await flushPromises();

	releaseFirst();
	brightness.acquireMaximum();
	await flushPromises();

	expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

it("still releases after the brightness call failed", async () => {
	setBrightnessAsync.mockRejectedValue(new Error("no Activity"));
	const release = createDeviceBrightness().acquireMaximum();
	await flushPromises();

	release();
	await flushPromises();

	expect(deactivateKeepAwake).toHaveBeenCalled();
});
