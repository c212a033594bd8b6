import { mkdirSync, readFileSync } from "node:fs";
import { getEncodedText } from "@/domain/cards/card";
import { COLOR_PRESETS } from "@/domain/colors";
import { getNominalDimensions, getScannableSizes } from "@/domain/widgets/widgetSize";
import { decodeImage } from "@/test/decodeImage";
import { createTestCard, getZxingText, SAMPLE_CONTENTS } from "@/test/fixtures";
import { compileKotlinCore, listJunitClasses, runJunitClass, runRasterizer } from "./kotlin";

const OUTPUT_DIRECTORY = "build/widget-pixels";

const contents = {
	...SAMPLE_CONTENTS,
	shortText: { type: "text", payload: { text: "Locker 42" } },
	densestScannableText: { type: "text", payload: { text: "a".repeat(770) } },
	shortCode128: { type: "barcode", payload: { format: "CODE128", value: "4471" } },
	longestScannableCode128: { type: "barcode", payload: { format: "CODE128", value: "Member-42" } },
};

const jobs = Object.entries(contents).flatMap(([name, content]) => {
	const card = createTestCard(content, COLOR_PRESETS.green);
	return getScannableSizes(card.symbol).flatMap((size) =>
		[2, 2.625, 3].flatMap((density) =>
			[false, true].map((isTransparent) => {
				const title = `${name}-${size}-${density}-${isTransparent ? "transparent" : "framed"}`;
				const outputPath = `${OUTPUT_DIRECTORY}/${title}.png`;
				return {
					title,
					outputPath,
					card,
					size,
					dimensions: getNominalDimensions(size),
					density,
					isTransparent,
				};
			}),
		),
	);
});

beforeAll(() => {
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	compileKotlinCore();
	runRasterizer(jobs);
}, 300_000);

it.each(listJunitClasses())("passes the JUnit class %s", (className) => {
	expect(runJunitClass(className)).toMatch(/OK \([1-9]\d* tests?\)/);
});

it("has a rasterising case for every widget size", () => {
	expect(new Set(jobs.map(({ size }) => size))).toEqual(new Set(["1x1", "2x2", "3x3"]));
});

it.each(jobs)(
	"rasterises $title to pixels that decode on a black surround",
	async ({ outputPath, card }) => {
		expect(await decodeImage(readFileSync(outputPath))).toBe(
			getZxingText(card, getEncodedText(card)),
		);
	},
);
