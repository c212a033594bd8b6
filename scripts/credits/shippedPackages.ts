import path from "node:path";
import appConfig from "../../app.json";
import { runPackageCommand } from "../../native-tests/expo";

type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] };
type ReactNativeModules = { dependencies: Record<string, { root: string }> };

/** The innermost package of a path, such as "node_modules/metro/node_modules/@scope/name". */
const PACKAGE_DIRECTORY = /node_modules\/(?:.+\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function runAutolinking<Output>(command: string): Output {
	const options = ["--platform", "android", "--json"];
	return JSON.parse(runPackageCommand(["expo-modules-autolinking", command, ...options]));
}

function listAutolinkedPaths(): string[] {
	const { modules } = runAutolinking<ExpoModules>("resolve");
	const { dependencies } = runAutolinking<ReactNativeModules>("react-native-config");
	return [
		...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
		...Object.values(dependencies).map(({ root }) => root),
	].map((directory) => path.relative(".", directory).replaceAll(path.sep, "/"));
}

function listFontPaths(): string[] {
	const options = appConfig.expo.plugins.flat();
	return options.flatMap((option) =>
		typeof option === "object" && "fonts" in option ? option.fonts : [],
	);
}

/** The directories of the packages whose JavaScript, native code or fonts are in a release. */
export function listShippedPackages(bundleSourcePaths: string[]): string[] {
	const filePaths = [...bundleSourcePaths, ...listAutolinkedPaths(), ...listFontPaths()];
	return [...new Set(filePaths.flatMap((file) => file.match(PACKAGE_DIRECTORY)?.[0] ?? []))].sort();
}
