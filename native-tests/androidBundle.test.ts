// One file, so that all of these tests share one export.
import { readFileSync } from "node:fs";
import { CREDITS_PATH, createCredits } from "../scripts/credits/createCredits";
import {
	createScannedContent,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "../src/test/fixtures";
import {
	type ColdStart,
	loadColdStart,
	MAX_BYTE_COUNT,
	MAX_MODULE_COUNT,
} from "./coldStart/runColdStart";
import { type AndroidBundle, compileWithHermes, exportAndroidBundle } from "./expo";

let bundle: AndroidBundle;

beforeAll(() => {
	bundle = exportAndroidBundle();
}, 600_000);

describe("the bundle", () => {
	it("holds the production entry and both roots", () => {
		expect(bundle.sourcePaths).toEqual(
			expect.arrayContaining([
				"/index.ts",
				"/src/app/MainRoot.tsx",
				"/src/app/ConfigurationRoot.tsx",
			]),
		);
	});

	it("holds nothing from dev/ and no test code", () => {
		const developmentPath = /^\/(dev|e2e|src\/test)\/|\.(fake|test)\.tsx?$/;

		expect(bundle.sourcePaths.filter((path) => developmentPath.test(path))).toEqual([]);
	});

	it("holds none of zod's locales, which any import but zod/v3 adds", () => {
		expect(bundle.sourcePaths.filter((path) => path.includes("/zod/v4/"))).toEqual([]);
	});

	it("compiles to Hermes bytecode", () => {
		expect(() => compileWithHermes(bundle)).not.toThrow();
	});

	it("has current credits, as `npm run credits` writes them", () => {
		expect(JSON.parse(readFileSync(CREDITS_PATH, "utf8"))).toEqual(
			createCredits(bundle.sourcePaths),
		);
	});
});

describe("a cold widget tap", () => {
	const CONTENTS = {
		WiFi: SAMPLE_CONTENTS.wifi,
		barcode: SAMPLE_CONTENTS.ean13,
		phone: SAMPLE_CONTENTS.phone,
		"bank transfer": {
			type: "payment",
			payload: { content: "BCD\n002\n1\nSCT\n\nCorner Cafe\nDE89370400440532013000\nEUR4.5" },
		},
		"scanned Aztec": createScannedContent("AZTEC", "RAIL-7702-0114"),
	};
	const wifiCard = createTestCard(CONTENTS.WiFi);
	let runColdStart: ReturnType<typeof loadColdStart>;

	beforeAll(() => {
		runColdStart = loadColdStart(bundle);
	});

	describe.each([
		...Object.entries(CONTENTS).map(([name, content]) => [name, "en", createTestCard(content)]),
		["WiFi", "hi", wifiCard],
		["WiFi", "ar", wifiCard],
	])("on a %s card in the language %s", (_name, languageCode, card) => {
		let start: ColdStart;

		beforeAll(async () => {
			start = await runColdStart({ cards: [card], languageCode });
		});

		it("has the code in the first commit", () => {
			expect(start.commitCount).toBe(1);
		});

		it("stays within the limits on modules and bytes", () => {
			expect(start.modulePaths.length).toBeLessThanOrEqual(MAX_MODULE_COUNT);
			expect(start.byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
		});

		it("evaluates no encoder, no schema and no credits", () => {
			const forbiddenPath = /\/(bwip-js|jsbarcode|qrcode|zod)\/|credits\.json/;

			expect(start.modulePaths.filter((path) => forbiddenPath.test(path))).toEqual([]);
		});

		it("evaluates the locale of that language only", () => {
			const localePath = /^\/src\/i18n\/locales\/(?!index)/;

			expect(start.modulePaths.filter((path) => localePath.test(path))).toEqual([
				`/src/i18n/locales/${languageCode}.ts`,
			]);
		});
	});

	it("does the same work among 1,000 cards as among 3", async () => {
		const runAmong = (cardCount) =>
			runColdStart({ cards: [...createTestCards(cardCount - 1), { ...wifiCard, id: "tapped" }] });

		const { modulePaths, parsedLength } = await runAmong(3);

		expect(await runAmong(1000)).toMatchObject({ modulePaths, parsedLength });
	});
});
