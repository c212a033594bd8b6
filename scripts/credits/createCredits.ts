import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { META, NATIVE_LIBRARIES, type NativeLibrary } from "./nativeLibraries";
import { listShippedPackages } from "./shippedPackages";

export const CREDITS_PATH = "src/features/settings/credits.json";

type Library = { name: string; license: string; paragraphs: string[] };
type Manifest = { name: string; license: string; author?: string };

const LICENSE_FILE_NAME = /^(licen[cs]e|notice|copying)/i;

/** ibantools offers this or MIT, and the app takes MIT. */
const DECLINED_LICENSE_FILE_NAME = "LICENSE.MPL-2.0";

/** These name their copyright holder only in the headers of their source files. */
const META_PACKAGE_NAME = /^(@react-native\/|metro-runtime$)/;

/** Joins the lines of each paragraph, so that it wraps to the screen and equal ones compare equal. */
function readParagraphs(filePath: string): string[] {
	const paragraphs = readFileSync(filePath, "utf8").split(/\n\s*\n/);
	return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).filter(Boolean);
}

/** The terms without a copyright notice, for a library that has no licence file. */
const STANDARD_TERMS: Partial<Record<string, string[]>> = {
	MIT: readParagraphs("node_modules/react/LICENSE").filter((text) => !text.startsWith("Copyright")),
	"Apache-2.0": readParagraphs("node_modules/libphonenumber-js/LICENSE.Apache"),
};

function createStandardText({ name, license, author }: Manifest): string[] {
	// An author is written as "Name <email> (URL)".
	const holder = META_PACKAGE_NAME.test(name) ? META : author?.split(" <")[0];
	const terms = STANDARD_TERMS[license];
	if (!holder || !terms) {
		throw new Error(`package ${name} has no licence file, and no author or no standard licence`);
	}
	return [`Copyright (c) ${holder}`, ...terms];
}

function readPackage(directory: string): Library {
	const manifest: Manifest = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
	const paragraphs = readdirSync(directory)
		.filter((name) => LICENSE_FILE_NAME.test(name) && name !== DECLINED_LICENSE_FILE_NAME)
		.sort()
		.flatMap((name) => readParagraphs(path.join(directory, name)));
	const { name, license } = manifest;
	return { name, license, paragraphs: paragraphs[0] ? paragraphs : createStandardText(manifest) };
}

function describeNativeLibrary([name, license, holder, url]: NativeLibrary): Library {
	const terms = STANDARD_TERMS[license] ?? [];
	return { name, license, paragraphs: [`Copyright (c) ${holder}`, `https://${url}`, ...terms] };
}

/** Two versions of a package become one entry with both texts. */
function mergeVersions(libraries: Library[]): Library[] {
	const librariesByName = new Map<string, Library>();
	for (const library of libraries) {
		const earlierParagraphs = librariesByName.get(library.name)?.paragraphs ?? [];
		const paragraphs = [...earlierParagraphs, ...library.paragraphs];
		librariesByName.set(library.name, { ...library, paragraphs });
	}
	return [...librariesByName.values()];
}

/** The content of `CREDITS_PATH`. Most libraries share their terms, so each paragraph is stored once. */
export function createCredits(bundleSourcePaths: string[]) {
	const libraries = mergeVersions([
		...listShippedPackages(bundleSourcePaths).map(readPackage),
		...NATIVE_LIBRARIES.map(describeNativeLibrary),
	]).sort((first, second) => first.name.localeCompare(second.name, "en"));
	const paragraphs = [...new Set(libraries.flatMap((library) => library.paragraphs))];
	return {
		paragraphs,
		libraries: libraries.map((library) => ({
			name: library.name,
			license: library.license,
			paragraphIndexes: library.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
		})),
	};
}
