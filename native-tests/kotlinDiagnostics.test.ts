// The snapshots list what the missing Android classpath causes beyond unresolved imports: members of
// Android classes, and names such as `Module` that fall back to a JDK class. Accept a new line, with
// `-u`, only if it has that cause, and check a new Android member against its documentation.
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { listRemainingDiagnostics, listSourceDirectories } from "./kotlinDiagnostics";

const WIDGET_DIRECTORY = "modules/code-widget/android/src/main/java";
const SEEDED_DIRECTORY = "build/kotlin-seeded-errors";

const sourceDirectories = listSourceDirectories("modules");
const diagnosticsByDirectory = {};

beforeAll(() => {
	for (const directory of sourceDirectories) {
		diagnosticsByDirectory[directory] = listRemainingDiagnostics(directory);
	}
}, 300_000);

it.each(sourceDirectories)("compiles %s with only the known diagnostics", (directory) => {
	expect(diagnosticsByDirectory[directory].join("\n")).toMatchSnapshot();
});

describe("a seeded error", () => {
	// One for each file, so that one compilation shows which of them are caught.
	const seeds = [
		["a misspelt function", "CodeWidgetProvider.kt", "Updater.drawWidgets(", "Updater.drawAll("],
		[
			"a missing argument",
			"WidgetUpdater.kt",
			"createViews(variants, scale)",
			"createViews(variants)",
		],
		[
			"a surplus argument",
			"WidgetPinReceiver.kt",
			"readWidgetId(intent)",
			"readWidgetId(intent, 1)",
		],
		["a wrong argument type", "WidgetViewFactory.kt", "layOutPanel(size,", "layOutPanel(scale,"],
		["a wrong property", "WidgetViews.kt", "label.paddingBottom", "label.paddingTop"],
		["a wrong import", "CardLaunchActivity.kt", "core.PendingLaunch", "core.LaunchStore"],
		["a wrong call in the module DSL", "CodeWidgetModule.kt", "publish(context, ", "publish("],
		["a syntax error", "ErrorLogging.kt", ".getOrNull()", ".getOrNull("],
	];
	let newDiagnostics = [];

	beforeAll(() => {
		rmSync(SEEDED_DIRECTORY, { recursive: true, force: true });
		cpSync(WIDGET_DIRECTORY, SEEDED_DIRECTORY, { recursive: true });
		for (const [, fileName, correctText, wrongText] of seeds) {
			const filePath = `${SEEDED_DIRECTORY}/app/codetile/widget/${fileName}`;
			writeFileSync(filePath, readFileSync(filePath, "utf8").replace(correctText, wrongText));
		}
		newDiagnostics = listRemainingDiagnostics(SEEDED_DIRECTORY).filter(
			(diagnostic) => !diagnosticsByDirectory[WIDGET_DIRECTORY].includes(diagnostic),
		);
	}, 300_000);

	it.each(seeds)("is caught: %s in %s", (_title, fileName) => {
		expect(newDiagnostics).toContainEqual(expect.stringContaining(`${fileName}: `));
	});
});
