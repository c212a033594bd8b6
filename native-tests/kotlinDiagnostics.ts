import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGE_OPTIONS } from "./kotlin";

const DIAGNOSTIC_LINE = /^(.+\.kt):(\d+):\d+: (?:error|warning): \[(\w+)\] (.*)$/gm;

/** Packages that are on the classpath, so an import from them must resolve. */
const AVAILABLE_IMPORT = /^import (?:app\.codetile|kotlin|java)\./;

/** Gradle generates `R`, and `android.R` is written without an import. */
const GENERATED_NAMES = ["R", "android"];

type Diagnostic = { filePath: string; lineNumber: number; id: string; message: string };

/** The source directory of each module under `modulesDirectory`. */
export function listSourceDirectories(modulesDirectory: string): string[] {
	return readdirSync(modulesDirectory)
		.map((name) => path.join(modulesDirectory, name, "android/src/main/java"))
		.filter((directory) => existsSync(directory));
}

function compileWithoutAndroid(sourceDirectory: string): Diagnostic[] {
	const options = ["-Xrender-internal-diagnostic-names", "-Xreport-all-warnings"];
	const { stderr, status, error } = spawnSync(
		"kotlinc",
		[...LANGUAGE_OPTIONS, ...options, "-d", "build/kotlin-diagnostics", sourceDirectory],
		{ encoding: "utf8" },
	);
	if (error) throw error;
	const diagnostics = [...stderr.matchAll(DIAGNOSTIC_LINE)].map(
		([, filePath = "", lineNumber, id = "", message = ""]) => ({
			filePath,
			lineNumber: Number(lineNumber),
			id,
			message,
		}),
	);
	if (status !== 0 && diagnostics.length === 0) {
		throw new Error(`kotlinc exited with status ${status}: ${stderr}`);
	}
	return diagnostics;
}

const findUnresolvedName = ({ id, message }: Diagnostic) =>
	id === "UNRESOLVED_REFERENCE" ? /'(\w+)'/.exec(message)?.[1] : undefined;

/** Whether the file's own imports explain `diagnostic`. */
function isExplainedByImports(diagnostic: Diagnostic): boolean {
	// These follow from another error, which is reported too.
	if (diagnostic.id.startsWith("CANNOT_INFER_")) return true;
	const lines = readFileSync(diagnostic.filePath, "utf8").split("\n");
	const isMissingImport = (line = "") => line.startsWith("import ") && !AVAILABLE_IMPORT.test(line);
	if (diagnostic.id === "UNRESOLVED_IMPORT") {
		return isMissingImport(lines[diagnostic.lineNumber - 1]);
	}
	const importedNames = lines.filter(isMissingImport).map((line) => line.split(".").at(-1));
	const name = findUnresolvedName(diagnostic);
	return name !== undefined && [...GENERATED_NAMES, ...importedNames].includes(name);
}

/**
 * Compiles one module and returns its distinct diagnostics, without those that a missing import
 * explains. They have no line numbers, so that moving code does not change them.
 */
export function listRemainingDiagnostics(sourceDirectory: string): string[] {
	const descriptions = compileWithoutAndroid(sourceDirectory)
		.filter((diagnostic) => !isExplainedByImports(diagnostic))
		.map((diagnostic) => {
			const name = findUnresolvedName(diagnostic);
			const text = name ? `unresolved ${name}` : `${diagnostic.id} ${diagnostic.message}`;
			return `${path.basename(diagnostic.filePath)}: ${text}`;
		});
	return [...new Set(descriptions)].sort();
}
