import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import type { EncodedCard } from "../src/domain/cards/card";
import type { WidgetDimensions } from "../src/domain/widgets/widgetSize";

const CORE_PACKAGE = "app.codetile.widget.core";
const CORE_DIRECTORY = "modules/code-widget/android/src/main/java/app/codetile/widget/core";
const TEST_DIRECTORY = "modules/code-widget/jvm-test";
const JAR_PATH = "build/code-widget-core.jar";

/** Debian's junit4 package, unless the environment names other jars. */
const JUNIT_CLASSPATH = process.env.JUNIT_CLASSPATH ?? "/usr/share/java/junit4.jar";

export type RasterJob = {
	outputPath: string;
	card: EncodedCard;
	dimensions: WidgetDimensions;
	density: number;
	isTransparent: boolean;
};

/** Compiles at the language version of the Android build. */
export function compileKotlinCore(): void {
	const options = [
		"-language-version",
		"2.1",
		"-include-runtime",
		"-cp",
		JUNIT_CLASSPATH,
		"-d",
		JAR_PATH,
	];
	execFileSync("kotlinc", [...options, CORE_DIRECTORY, TEST_DIRECTORY], { stdio: "pipe" });
}

function runJava(commandArguments: string[], input = ""): string {
	const classpath = [JAR_PATH, JUNIT_CLASSPATH].join(path.delimiter);
	return execFileSync("java", ["-Djava.awt.headless=true", "-cp", classpath, ...commandArguments], {
		input,
		encoding: "utf8",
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

/** Runs RasterizeCommand.kt and returns its output. */
export function runRasterizer(jobs: RasterJob[], flags: string[] = []): string {
	const lines = jobs.map(
		({ outputPath, card: { symbol, fgColor, bgColor }, dimensions, density, isTransparent }) =>
			[
				[outputPath, symbol.runs, fgColor, bgColor],
				[symbol.rowCount, symbol.columnCount, symbol.quietZoneLeft, symbol.quietZoneRight],
				[dimensions.width, dimensions.height, density, isTransparent],
			]
				.flat()
				.join("\t"),
	);
	return runJava([`${CORE_PACKAGE}.RasterizeCommandKt`, ...flags], lines.join("\n"));
}
