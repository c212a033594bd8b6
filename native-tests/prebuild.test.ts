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

const MMKV_CONTEXT_PATH =
	"node_modules/react-native-mmkv/android/src/main/java/com/margelo/nitro/mmkv/HybridMMKVPlatformContext.kt";
const LOCALIZATION_MODULE_PATH =
	"node_modules/expo-localization/android/src/main/java/expo/modules/localization/LocalizationModule.kt";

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

it("autolinks the documents module", () => {
	const module = runAutolinking("resolve").modules.find(
		({ packageName }) => packageName === "documents",
	);

	expect(module.projects).toMatchObject([
		{ modules: [{ classifier: "app.codetile.documents.DocumentsModule" }] },
	]);
});

it("autolinks the camera, its scanner and their image library", () => {
	expect(Object.keys(runAutolinking("react-native-config").dependencies)).toEqual(
		expect.arrayContaining([
			"react-native-vision-camera",
			"react-native-vision-camera-barcode-scanner",
			"react-native-nitro-image",
		]),
	);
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

const readExtractionRules = (section) =>
	readAppFile("src/main/res/xml/data_extraction_rules.xml").split(section)[1];

it("applies the data extraction rules", () => {
	expect(readAppFile("src/main/AndroidManifest.xml")).toContain("@xml/data_extraction_rules");
});

it("excludes every domain from cloud backup", () => {
	expect(readExtractionRules("cloud-backup").match(/\w+ domain="\w+" path="[^"]+"/g)).toEqual(
		["root", "file", "database", "sharedpref", "external"].map(
			(domain) => `exclude domain="${domain}" path="."`,
		),
	);
});

it("moves only the replica storage and its checksum to a new phone", () => {
	const [, replicaId] = readFileSync("src/services/device/storage.ts", "utf8").match(
		/replicaStorage: createMMKV\(\{ id: "([^"]+)"/,
	);
	const [, directory] = readFileSync(MMKV_CONTEXT_PATH, "utf8").match(
		/filesDir\.absolutePath \+ "\/(\w+)"/,
	);

	expect(readExtractionRules("device-transfer").match(/\w+ domain="\w+" path="[^"]+"/g)).toEqual([
		`include domain="file" path="${directory}/${replicaId}"`,
		`include domain="file" path="${directory}/${replicaId}.crc"`,
	]);
});

it("declares the camera permission itself", () => {
	expect(listPermissions(readAppFile("src/main/AndroidManifest.xml"), false)).toContain("CAMERA");
});

it.each(["camera", "camera.autofocus"])("overrides the implied requirement of %s", (feature) => {
	expect(readAppFile("src/main/AndroidManifest.xml")).toContain(
		`<uses-feature android:name="android.hardware.${feature}" android:required="false"/>`,
	);
});

it("has no library that requires hardware", () => {
	const features = readLibraryManifests()
		.join("\n")
		.match(/<uses-feature[^>]*>/g);

	expect(features.filter((element) => !element.includes('android:required="false"'))).toEqual([]);
});

it.each([
	["development", "armeabi-v7a,arm64-v8a,x86,x86_64"],
	["preview", "armeabi-v7a,arm64-v8a"],
	["production", "armeabi-v7a,arm64-v8a"],
])("builds the %s variant for %s", (variant, architectures) => {
	expect(
		readAppFile("../gradle.properties", variant).match(/(?<=^reactNativeArchitectures=).*/gm),
	).toEqual([architectures]);
});

it("takes its version from app.json", () => {
	const { version, android } = JSON.parse(readFileSync("app.json", "utf8")).expo;

	expect(readAppFile("build.gradle").match(/version(?:Code|Name) .+/g)).toEqual([
		`versionCode ${android.versionCode}`,
		`versionName "${version}"`,
	]);
});

it("offers every language in Android's settings", () => {
	expect(
		readAppFile("src/main/res/xml/locales_config.xml").match(/(?<=android:name=")[\w-]+/g),
	).toEqual(["en", "fr", "de", "es", "pt-BR", "hi", "ja", "ar"]);
});

it("permits a right-to-left layout", () => {
	expect(readAppFile("src/main/AndroidManifest.xml")).toContain('android:supportsRtl="true"');
});

it.each([
	["values", false],
	["values-ar", true],
])(
	"sets each direction string that expo-localization reads, in %s, to %s",
	(directory, isRightToLeft) => {
		const names = readFileSync(LOCALIZATION_MODULE_PATH, "utf8").match(/(?<=R\.string\.)\w+/g);

		expect(
			readAppFile(`src/main/res/${directory}/layout_direction.xml`).match(/\w+">\w+(?=<)/g),
		).toEqual(names.map((name) => `${name}">${isRightToLeft}`));
	},
);

it("does not define the direction strings twice", () => {
	expect(readAppFile("src/main/res/values/strings.xml")).not.toContain("ExpoLocalization");
});

it("sends no share to MainActivity, where Recents would replay it", () => {
	const application = readAppFile("src/main/AndroidManifest.xml").split("<application")[1];

	expect(application.match(/android\.intent\.action\.\w+/g)).toEqual([
		"android.intent.action.MAIN",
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
