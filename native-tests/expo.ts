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

/** Exports the production Android bundle and returns the output file that ends with `extension`. */
export function exportAndroidBundle(extension: ".hbc" | ".hbc.map"): Buffer {
	// An external source map also moves debug information out of the bytecode.
	const mapFlags = extension === ".hbc.map" ? ["--source-maps", "external"] : [];
	runPackageCommand([
		"expo",
		"export",
		"--platform",
		"android",
		...mapFlags,
		"--output-dir",
		EXPORT_DIRECTORY,
	]);
	const directory = path.join(EXPORT_DIRECTORY, "_expo/static/js/android");
	const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
	if (!fileName) throw new Error(`${directory} has no ${extension} file`);
	return readFileSync(path.join(directory, fileName));
}
