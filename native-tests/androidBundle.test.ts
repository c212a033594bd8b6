import { exportAndroidBundle } from "./expo";

let sourcePaths = [];

beforeAll(() => {
	sourcePaths = JSON.parse(exportAndroidBundle(".hbc.map")).sources;
}, 600_000);

it("bundles the production entry and both roots", () => {
	expect(sourcePaths).toEqual(
		expect.arrayContaining([
			"/index.ts",
			"/src/app/MainRoot.tsx",
			"/src/app/ConfigurationRoot.tsx",
		]),
	);
});

it("bundles nothing from dev/ and no test code", () => {
	expect(
		sourcePaths.filter((path) => /^\/(dev|e2e|src\/test)\/|\.(fake|test)\.tsx?$/.test(path)),
	).toEqual([]);
});
