import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import type { Card } from "../src/domain/cards/cardSchema";
import { createWidgetSnapshot } from "../src/domain/widgets/snapshot";
import {
	type CodeLayout,
	MAX_CORNER_RADIUS,
	type WidgetDimensions,
} from "../src/domain/widgets/widgetLayout";
import { createTestBinding } from "../src/test/fixtures";

/** That of the Android build. */
export const LANGUAGE_OPTIONS = ["-language-version", "2.1"];

const CORE_PACKAGE = "app.codetile.widget.core";
const CORE_DIRECTORY = "modules/code-widget/android/src/main/java/app/codetile/widget/core";
const TEST_DIRECTORY = "modules/code-widget/jvm-test";
const JAR_PATH = "build/code-widget-core.jar";
const MAX_OUTPUT_BYTE_COUNT = 64e6;

/** Debian's junit4 and libgoogle-gson-java packages, unless the environment names other jars. */
const TEST_CLASSPATH =
	process.env.JVM_TEST_CLASSPATH ??
	["/usr/share/java/junit4.jar", "/usr/share/java/gson.jar"].join(path.delimiter);

export type RasterJob = {
	card: Card;
	dimensions: WidgetDimensions;
	density: number;
	isTransparent: boolean;
};

export function compileKotlinCore(): void {
	const options = [...LANGUAGE_OPTIONS, "-Werror", "-include-runtime", "-cp", TEST_CLASSPATH];
	execFileSync("kotlinc", [...options, "-d", JAR_PATH, CORE_DIRECTORY, TEST_DIRECTORY], {
		stdio: "pipe",
	});
}

function runJava(commandArguments: string[], input = ""): string {
	const classpath = [JAR_PATH, TEST_CLASSPATH].join(path.delimiter);
	return execFileSync("java", ["-Djava.awt.headless=true", "-cp", classpath, ...commandArguments], {
		input,
		encoding: "utf8",
		maxBuffer: MAX_OUTPUT_BYTE_COUNT,
	});
}

export function listJunitClasses(): string[] {
	return readdirSync(TEST_DIRECTORY)
		.filter((fileName) => fileName.endsWith("Test.kt"))
		.map((fileName) => path.basename(fileName, ".kt"));
}

/** Returns JUnit's report, whether the tests pass or fail. */
export function runJunitClass(className: string): string {
	try {
		return runJava(["org.junit.runner.JUnitCore", `${CORE_PACKAGE}.${className}`]);
	} catch (error) {
		return String((error as { stdout?: string }).stdout ?? error);
	}
}

function serializeJob(job: RasterJob & { outputPath?: string }): string {
	const { card, dimensions, density, isTransparent, outputPath } = job;
	const bindings = [createTestBinding({ cardId: card.id, transparent: isTransparent })];
	return JSON.stringify({
		snapshot: createWidgetSnapshot({ cards: [card], bindings, isPro: true }),
		dimensions,
		screen: { density, fontScale: 1, cornerRadius: MAX_CORNER_RADIUS },
		outputPath,
	});
}

/** Runs RasterizeCommand.kt and returns its output line for each job. */
function runRasterizeCommand(jobs: RasterJob[], flags: string[]): string[] {
	const input = jobs.map(serializeJob).join("\n");
	return runJava([`${CORE_PACKAGE}.RasterizeCommandKt`, ...flags], input)
		.trim()
		.split("\n");
}

/** Writes each job's PNG and returns its layout, or null where the core draws no code. */
export function rasterizeWidgets(
	jobs: (RasterJob & { outputPath: string })[],
): (CodeLayout | null)[] {
	return runRasterizeCommand(jobs, []).map((line) => JSON.parse(line));
}

/** The median duration, in ms, of reading the job's snapshot, laying it out and rasterising it. */
export function timeRasterizer(job: RasterJob): number {
	return Number(runRasterizeCommand([job], ["--time"])[0]);
}
