import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { layOutViewer, needsLongEdge } from "./viewerLayout";

const wifiContent = {
	symbol: createTestCard(SAMPLE_CONTENTS.wifi).symbol,
	hasNumber: false,
	valueCount: 2,
};
const portrait = { width: 360, height: 740, fontScale: 1 };
const landscape = { width: 740, height: 340, fontScale: 1 };

function createBarcodeContent(length) {
	const payload = { format: "CODE128", value: "a".repeat(length) };
	return {
		symbol: createTestCard({ type: "barcode", payload }).symbol,
		hasNumber: true,
		valueCount: 0,
	};
}

it.each([
	["the full width in portrait", portrait, "stacked", 360],
	["the full height in landscape", landscape, "split", 340],
])("gives a QR code %s", (_title, area, arrangement, codeWidth) => {
	expect(layOutViewer(wifiContent, area, false)).toMatchObject({ arrangement, codeWidth });
});

it("gives a QR code less than the width when large text needs the space", () => {
	expect(layOutViewer(wifiContent, { ...portrait, fontScale: 2 }, false).codeWidth).toBeLessThan(
		360,
	);
});

it.each([
	[portrait, "rotated"],
	[landscape, "stacked"],
])("lays a barcode along the long edge of %j", (area, arrangement) => {
	expect(layOutViewer(createBarcodeContent(30), area, true)).toMatchObject({
		arrangement,
		codeWidth: 740,
	});
});

it.each([
	[20, false],
	[21, true],
])("for %i characters at 360 dp needs the long edge: %s", (length, expectedResult) => {
	expect(needsLongEdge(createBarcodeContent(length).symbol, portrait)).toBe(expectedResult);
});
