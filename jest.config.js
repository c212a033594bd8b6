const untranspiledPackages = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@gorhom",
	"@react-navigation",
	"standard-navigation",
	"lucide-react-native",
	"@exodus/bytes",
	"@formatjs",
];

const sharedConfig = {
	transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
	modulePathIgnorePatterns: ["<rootDir>/(android|build|dev/dist)/"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		"^@modules/(.*)$": "<rootDir>/modules/$1",
	},
};

const plainNodePattern = "<rootDir>/(src/domain|src/stores|modules|native-tests)/";

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			// Needs Kotlin and JUnit, so `npm test` leaves it out.
			...sharedConfig,
			displayName: "native",
			testMatch: ["<rootDir>/native-tests/*.test.ts"],
		},
		{
			...sharedConfig,
			displayName: "node",
			testMatch: ["<rootDir>/{src/domain,src/stores,modules}/**/*.test.ts"],
		},
		{
			...sharedConfig,
			displayName: "android",
			preset: "jest-expo/android",
			testMatch: ["**/*.test.{ts,tsx}"],
			testPathIgnorePatterns: ["/node_modules/", plainNodePattern],
			resolver: "react-native-worklets/jest/resolver.js",
			setupFiles: ["react-native-gesture-handler/jestSetup.js"],
			setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
			transform: { "\\.mjs$": "babel-jest" },
		},
	],
};
