import { randomUUID } from "node:crypto";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createDevStore, type DevState } from "../../dev/devStore";
import { createFakePhone, type FakePhone } from "../../dev/fakePhone";
import { MainRoot } from "../app/MainRoot";
import { createAppRuntime } from "../app/runtime";
import { createDevState, createStorageValues, type InitialData } from "./initialData";
import { createMemoryStorage } from "./memoryStorage";

export function createTestPhone(data: InitialData = {}): FakePhone {
	const devStore = createDevStore(createMemoryStorage());
	devStore.setState({ adMode: "none", ...createDevState(data) });
	const { values, replicaValues } = createStorageValues(data);
	return createFakePhone(devStore, {
		storage: createMemoryStorage(values),
		replicaStorage: createMemoryStorage(replicaValues),
		files: { saveText: jest.fn(async () => true), pickFile: jest.fn() },
		clipboard: { readText: jest.fn(), writeText: jest.fn(async () => {}) },
		getLanguageCodes: () => ["en"],
		getRegionCode: () => "US",
		createUuid: randomUUID,
	});
}

/** Runs `action`, then lets promises and `elapsedMs` of timers finish. */
export async function runAndSettle(action: () => unknown, elapsedMs = 0): Promise<void> {
	await act(async () => void action());
	await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export function advanceTime(elapsedMs: number): Promise<void> {
	return runAndSettle(() => {}, elapsedMs);
}

/** Renders the main root on fake timers. Without `runtime`, it starts a new process. */
export async function renderPhone(phone: FakePhone, runtime = createAppRuntime(phone.services)) {
	jest.useFakeTimers();
	render(<MainRoot runtime={runtime} />);
	await advanceTime(0);
	return { ...phone, ...runtime };
}

export function renderApp(data: InitialData = {}) {
	return renderPhone(createTestPhone(data));
}

export function getButton(name: string) {
	return screen.getByRole("button", { name });
}

export async function pressButtons(...names: string[]): Promise<void> {
	for (const name of names) await runAndSettle(() => fireEvent.press(getButton(name)));
}

export function selectOption(name: string): void {
	fireEvent.press(screen.getByRole("radio", { name }));
}

export function typeText(label: string, text: string): void {
	fireEvent.changeText(screen.getByLabelText(label), text);
}

export function setForeground({ devStore }: FakePhone, foreground: DevState["foreground"]) {
	return runAndSettle(() => devStore.setState({ foreground }));
}

/** Starts an empty app and opens the editor of a new card. */
export async function openForm(typeLabel: string) {
	const app = await renderApp();
	await pressButtons("Create", typeLabel);
	return app;
}
