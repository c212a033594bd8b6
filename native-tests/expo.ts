import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = "build/android-export";

/** Runs a command of a locally installed package, offline, and returns its output. */
export function runPackageCommand(
	commandArguments: string[],
	environment: Record<string, string> = {},
): string {
	// Jest sets NODE_ENV to "test", under which Babel would not produce a release bundle.
	const env = {
		...process.env,
		NODE_ENV: "production" as const,
		EXPO_OFFLINE: "1",
		CI: "1",
		...environment,
	};
	return execFileSync("npx", ["--no", "--", ...commandArguments], {
		env,
		encoding: "utf8",
		stdio: "pipe",
	});
}

/** Exports the production Android bundle. Returns its Hermes bytecode and its source files. */
export function exportAndroidBundle(): { bundle: Buffer; sourcePaths: string[] } {
	runPackageCommand([
		"expo",
		"export",
		"--platform",
		"android",
		"--source-maps",
		"external",
		"--output-dir",
		EXPORT_DIRECTORY,
	]);
	const directory = path.join(EXPORT_DIRECTORY, "_expo/static/js/android");
	const readOutput = (extension: string) =>
		readFileSync(
			path.join(
				directory,
				readdirSync(directory).find((name) => name.endsWith(extension)) ?? extension,
			),
		);
	return {
		bundle: readOutput(".hbc"),
		sourcePaths: JSON.parse(readOutput(".hbc.map").toString()).sources,
	};
}
