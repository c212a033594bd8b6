const untranspiledPackages = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@gorhom",
	"@react-navigation",
	"standard-navigation",
	"lucide-react-native",
];

const sharedConfig = {
	modulePathIgnorePatterns: ["<rootDir>/(android|build|dev/dist)/"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		"^@modules/(.*)$": "<rootDir>/modules/$1",
	},
};

const plainNodePattern = "<rootDir>/(src/domain|src/stores|modules)/";

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			...sharedConfig,
			displayName: "node",
			testMatch: ["<rootDir>/{src/domain,src/stores,modules}/**/*.test.ts"],
			transform: { "\\.[jt]sx?$": "babel-jest" },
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
			transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
		},
	],
};
