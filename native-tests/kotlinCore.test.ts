import { mkdirSync, readFileSync, rmSync } from "node:fs";
import fc from "fast-check";
import { PNG } from "pngjs";
import { getCode } from "@/domain/cards/content";
import { COLOR_PRESETS } from "@/domain/colors";
import { FORMATS, SYMBOL_FORMATS } from "@/domain/symbols/formats";
import { createWidgetEntry } from "@/domain/widgets/snapshot";
import { layOutCode } from "@/domain/widgets/widgetLayout";
import { getNominalDimensions, getScannableSizes, WIDGET_SIZES } from "@/domain/widgets/widgetSize";
import { CODE_ARBITRARIES, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { decodeCode } from "@/test/decodeImage";
import { createScannedContent, createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { compileKotlinCore, listJunitClasses, rasterizeWidgets, runJunitClass } from "./kotlin";

const OUTPUT_DIRECTORY = "build/widget-pixels";

/** Common densities, and both ends of the range in which whole pixels cost a barcode the most. */
const DENSITIES = [1.5, 1.55, 1.625, 1.75, 2, 2.25, 2.625, 2.75, 3, 3.5];

const ARBITRARY_CODE_COUNT = 30;

let jobCount = 0;

function createJob(card, dimensions, density, isTransparent) {
	const outputPath = `${OUTPUT_DIRECTORY}/${card.symbol.format}-${++jobCount}.png`;
	return { card, dimensions, density, isTransparent, outputPath };
}

const createCard = (content) => createTestCard(content, COLOR_PRESETS.green);

const repeatText = (text, length) => text.repeat(length).slice(0, length);
const listLengths = (count, getLength) =>
	Array.from({ length: count }, (_, index) => getLength(index));

const LINEAR_LENGTHS = listLengths(14, (index) => index + 2);
const ROW_LENGTHS = listLengths(24, (index) => 2 * (index + 1) ** 2);

const VALUES_BY_FORMAT = {
	CODE128: LINEAR_LENGTHS.map((length) => repeatText("Member-", length)),
	CODE39: LINEAR_LENGTHS.map((length) => repeatText("GYM-4471", length)),
	CODE93: LINEAR_LENGTHS.map((length) => repeatText("POOL-93", length)),
	// zxing reads fewer than 6 digits only from an image that holds nothing else.
	ITF: LINEAR_LENGTHS.map((length) => repeatText("8051742396", 2 * length + 2)),
	CODABAR: LINEAR_LENGTHS.map((length) => `A${repeatText("2123400", length)}B`),
	EAN13: [SAMPLE_CONTENTS.ean13.payload.value],
	EAN8: [SAMPLE_CONTENTS.ean8.payload.value],
	UPCA: [SAMPLE_CONTENTS.upcA.payload.value],
	UPCE: [SAMPLE_CONTENTS.upcE.payload.value],
};

/** Cards of `format`, from the smallest symbol to the largest. */
function createCardSeries(format) {
	const values =
		VALUES_BY_FORMAT[format] ?? ROW_LENGTHS.map((length) => repeatText("Seat 12a, gate ", length));
	return values.map((value) => createCard(createScannedContent(format, value)));
}

/** For each size and density: the largest code promised on that screen, and on any screen. */
function createPromisedJobs(format) {
	const cards = createCardSeries(format);
	const findLargest = (size, screen) =>
		cards.findLast(({ symbol }) => getScannableSizes(symbol, screen).includes(size));
	return WIDGET_SIZES.flatMap((size) =>
		DENSITIES.flatMap((density) => {
			const card = findLargest(size, { density, fontScale: 1 });
			if (!card) return [];
			return [false, true].map((isTransparent) =>
				createJob(card, getNominalDimensions(size), density, isTransparent),
			);
		}),
	);
}

/** A widget that is resized to a tablet's width holds every one of these codes. */
function createArbitraryJobs(arbitrary) {
	const codes = fc.sample(arbitrary, { ...PROPERTY_OPTIONS, numRuns: ARBITRARY_CODE_COUNT });
	return codes.map(({ format, bytes, isGs1 }, index) => {
		const card = createCard(createScannedContent(format, bytes, isGs1));
		const width = card.symbol.kind === "matrix" ? 203 : 600;
		const job = createJob(card, { width, height: 240 }, 2.625, index % 2 === 1);
		return { ...job, code: { format, bytes, isGs1 } };
	});
}

const promisedJobs = Object.fromEntries(
	SYMBOL_FORMATS.map((format) => [format, createPromisedJobs(format)]),
);
const arbitraryJobs = Object.fromEntries(
	Object.entries(CODE_ARBITRARIES).map(([name, arbitrary]) => [
		name,
		createArbitraryJobs(arbitrary),
	]),
);
const layoutsByJob = new Map();

/** Buffers and arrays from other realms compare unequal, so the bytes become text. */
const describeCode = (code) =>
	code && `${code.format} ${code.isGs1} ${Buffer.from(code.bytes).toString("hex")}`;

/** Repeats each pixel, which adds no information. */
function magnifyImage(png) {
	const source = PNG.sync.read(png);
	const image = new PNG({ width: 2 * source.width, height: 2 * source.height });
	for (let index = 0; index < image.width * image.height; index++) {
		const [x, y] = [index % image.width, index / image.width].map((value) => Math.floor(value / 2));
		const sourceOffset = 4 * (y * source.width + x);
		source.data.copy(image.data, 4 * index, sourceOffset, sourceOffset + 4);
	}
	return PNG.sync.write(image);
}

/** At about 3 px per module, zxing sometimes misjudges a QR code's size. A camera sees it larger. */
async function decodeWidget(png, format) {
	return (await decodeCode(png)) ?? (format === "QR" ? decodeCode(magnifyImage(png)) : null);
}

async function listUndecodedPaths(jobs) {
	const paths = [];
	for (const { card, outputPath, code = getCode(card) } of jobs) {
		const decodedCode = await decodeWidget(readFileSync(outputPath), code.format);
		if (describeCode(decodedCode) !== describeCode(code)) paths.push(outputPath);
	}
	return paths;
}

beforeAll(() => {
	rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	compileKotlinCore();
	const jobs = [...Object.values(promisedJobs), ...Object.values(arbitraryJobs)].flat();
	for (const [index, layout] of rasterizeWidgets(jobs).entries()) {
		layoutsByJob.set(jobs[index], layout);
	}
}, 300_000);

it.each(listJunitClasses())("passes the JUnit class %s", (className) => {
	expect(runJunitClass(className)).toMatch(/OK \([1-9]\d* tests?\)/);
});

it("lays out every job as TypeScript does", () => {
	for (const [{ card, dimensions, density, isTransparent }, layout] of layoutsByJob) {
		const content = { ...createWidgetEntry(card, isTransparent).code, isTransparent };

		expect(layout).toEqual(layOutCode(content, dimensions, { density, fontScale: 1 }));
	}
});

describe.each(SYMBOL_FORMATS)("a promised %s code", (format) => {
	const jobs = promisedJobs[format];

	it("exists at every density", () => {
		expect(new Set(jobs.map(({ density }) => density))).toEqual(new Set(DENSITIES));
	});

	it("is drawn with modules of at least the scannable size", () => {
		const moduleSizes = jobs.map((job) => layoutsByJob.get(job).grid.moduleSize / job.density);

		expect(Math.min(...moduleSizes)).toBeGreaterThanOrEqual(FORMATS[format].minModuleSize);
	});

	it("decodes from a clipped widget on a black wallpaper", async () => {
		expect(await listUndecodedPaths(jobs)).toEqual([]);
	});
});

it.each(Object.keys(CODE_ARBITRARIES))(
	"draws arbitrary %s content that decodes to the same bytes, format and GS1 flag",
	async (name) => {
		expect(await listUndecodedPaths(arbitraryJobs[name])).toEqual([]);
	},
);
