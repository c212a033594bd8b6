import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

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

export type AndroidBundle = {
	/** The minified JavaScript. */
	filePath: string;
	/** Relative to the project, in the bundle's order: Metro's prelude, then one for each module. */
	sourcePaths: string[];
};

/** Returns the path of the exported bundle. Its source map has the same path with ".map" added. */
function runAndroidExport(outputDirectory: string, flags: string[]): string {
	// An external source map also moves debug information out of the bytecode.
	const options = ["--platform", "android", "--source-maps", "external", ...flags];
	runPackageCommand(["expo", "export", ...options, "--output-dir", outputDirectory]);
	const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
	return path.join(outputDirectory, metadata.fileMetadata.android.bundle);
}

export function readAndroidBundle(filePath: string): AndroidBundle {
	return { filePath, sourcePaths: JSON.parse(readFileSync(`${filePath}.map`, "utf8")).sources };
}

/** Exports the production bundle as JavaScript. */
export function exportAndroidBundle(): AndroidBundle {
	return readAndroidBundle(runAndroidExport("build/android-bundle", ["--no-bytecode"]));
}

/** Exports the production bundle as Hermes bytecode, and returns the file's path. */
export function exportAndroidBytecode(): string {
	return runAndroidExport("build/android-bytecode", []);
}

/** Throws if Hermes rejects the bundle's syntax. It skips optimisation, which takes most of the time. */
export function compileWithHermes({ filePath }: AndroidBundle): void {
	// The command that React Native's Gradle plugin runs.
	const platformDirectory = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
	const command = `node_modules/hermes-compiler/hermesc/${platformDirectory}/hermesc`;
	const options = ["-w", "-O0", "-emit-binary", "-out", `${filePath}.hbc`];
	execFileSync(command, [...options, filePath], { stdio: "pipe" });
}
