import {
	cpSync,
	existsSync,
	mkdirSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from "node:fs";
import path from "node:path";
import { FONT_FAMILIES } from "@/theme/typography";
import { runPackageCommand } from "./expo";

const PROJECT_FILES = ["package.json", "app.json", "app.config.js", "plugins", "assets"];

/** Prebuilds a copy of the project, so that a developer's own android/ is left alone. */
function prebuildVariant(variant) {
	const directory = `build/prebuild-${variant}`;
	rmSync(directory, { recursive: true, force: true });
	mkdirSync(directory, { recursive: true });
	for (const name of PROJECT_FILES) cpSync(name, `${directory}/${name}`, { recursive: true });
	symlinkSync(path.resolve("node_modules"), `${directory}/node_modules`, "junction");
	runPackageCommand(["expo", "prebuild", "--platform", "android", "--no-install", directory], {
		APP_VARIANT: variant,
	});
}

const readAppFile = (name, variant = "production") =>
	readFileSync(`build/prebuild-${variant}/android/app/${name}`, "utf8");

const listPermissions = (manifest, isRemoval) =>
	[...manifest.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)]
		.filter(([element]) => element.includes('tools:node="remove"') === isRemoval)
		.map(([, name]) => name);

const runAutolinking = (command) =>
	JSON.parse(
		runPackageCommand(["expo-modules-autolinking", command, "--platform", "android", "--json"]),
	);

function readLibraryManifests() {
	const expoProjects = runAutolinking("resolve").modules.flatMap(({ projects }) => projects);
	const otherProjects = Object.values(runAutolinking("react-native-config").dependencies).map(
		({ platforms }) => platforms.android,
	);
	return [...expoProjects, ...otherProjects]
		.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
		.filter((manifestPath) => existsSync(manifestPath))
		.map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

beforeAll(() => {
	for (const variant of ["development", "preview", "production"]) prebuildVariant(variant);
}, 300_000);

it("autolinks the widget module and its Activity listener", () => {
	const module = runAutolinking("resolve").modules.find(
		({ packageName }) => packageName === "code-widget",
	);

	expect(module.projects).toMatchObject([
		{
			modules: [{ classifier: "app.codetile.widget.CodeWidgetModule" }],
			packages: ["app.codetile.widget.CodeWidgetPackage"],
		},
	]);
});

it.each([
	["development", "app.codetile.dev"],
	["preview", "app.codetile.preview"],
	["production", "app.codetile"],
])("gives the %s variant the id %s", (variant, applicationId) => {
	expect(readAppFile("build.gradle", variant)).toContain(`applicationId '${applicationId}'`);
});

it("leaves the release build only the camera permission", () => {
	const manifests = [
		readAppFile("src/main/AndroidManifest.xml"),
		readAppFile("src/release/AndroidManifest.xml"),
		...readLibraryManifests(),
	].join("\n");
	const removedNames = listPermissions(manifests, true);

	const remainingNames = listPermissions(manifests, false).filter(
		(name) => !removedNames.includes(name),
	);

	expect(new Set(remainingNames)).toEqual(new Set(["CAMERA"]));
});

it("lets a development build reach Metro", () => {
	expect(
		listPermissions(readAppFile("src/main/AndroidManifest.xml", "development"), false),
	).toContain("INTERNET");
});

it("turns cloud backup off", () => {
	expect(readAppFile("src/main/AndroidManifest.xml")).toContain('android:allowBackup="false"');
});

it.each(["cloud-backup", "device-transfer"])("excludes every domain from %s", (section) => {
	const rules = readAppFile("src/main/res/xml/data_extraction_rules.xml").split(section)[1];

	expect(readAppFile("src/main/AndroidManifest.xml")).toContain("@xml/data_extraction_rules");
	expect(rules.match(/(?<=exclude domain=")\w+/g)).toEqual([
		"root",
		"file",
		"database",
		"sharedpref",
		"external",
	]);
});

it("gives the release build no URL scheme", () => {
	expect(readAppFile("src/main/AndroidManifest.xml").split("<application")[1]).not.toContain(
		"android:scheme",
	);
});

it("turns forced dark mode off", () => {
	expect(readAppFile("src/main/res/values/styles.xml")).toMatch(
		/android:forceDarkAllowed"[^>]*>false</,
	);
});

it("embeds every font family that the theme names", () => {
	const fileNames = readdirSync("build/prebuild-production/android/app/src/main/assets/fonts");

	expect(fileNames.sort()).toEqual(
		Object.values(FONT_FAMILIES)
			.map((family) => `${family}.ttf`)
			.sort(),
	);
});

it("gives the configuration Activity the configChanges of MainActivity", () => {
	const [configChanges] = readAppFile("src/main/AndroidManifest.xml").match(
		/android:configChanges="[^"]+"/,
	);

	expect(
		readFileSync("modules/code-widget/android/src/main/AndroidManifest.xml", "utf8"),
	).toContain(configChanges);
});
