import { screen } from "@testing-library/react-native";
import { createScannedCode } from "@/test/fixtures";
import { pressButtons, renderApp, runAndSettle } from "@/test/renderApp";

/** Returns a function that gives the viewfinder one frame for each Code 39 value. */
async function openViewfinder() {
	const app = await renderApp();
	await pressButtons("Create", "Scan a code");
	return async (...values) => {
		for (const value of values) {
			const { onScan } = screen.UNSAFE_getByType(app.services.scanner.CameraPreview).props;
			await runAndSettle(() => onScan([createScannedCode("CODE39", value)]));
		}
	};
}

it("keeps scanning while consecutive frames disagree", async () => {
	const showFrames = await openViewfinder();

	await showFrames("GYM-4471", "GYM-4471", "GYM-4477", "GYM-4471");

	expect(screen.getByText("Point at a QR code or barcode")).toBeOnTheScreen();
});

it("accepts a linear code on its third identical read", async () => {
	const showFrames = await openViewfinder();

	await showFrames("GYM-4477", "GYM-4471", "GYM-4471", "GYM-4471");

	expect(screen.getByText("GYM-4471")).toBeOnTheScreen();
});

it("leads from the shortcut's Type it instead to the type picker", async () => {
	const app = await renderApp({ dev: { scannerMode: "denied" } });
	await runAndSettle(() => app.launcher.tapShortcut({ kind: "scan" }));

	await pressButtons("Type it instead");

	expect(screen.getByText("Or make one")).toBeOnTheScreen();
});

it("confirms a card that is saved before another scan", async () => {
	await renderApp({ dev: { scannerMode: "wifi" } });
	await pressButtons("Create", "From a photo");

	await pressButtons("Save and scan another");

	expect(screen.getByText("1 card added")).toBeOnTheScreen();
});
