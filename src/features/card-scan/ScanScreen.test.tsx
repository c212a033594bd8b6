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
