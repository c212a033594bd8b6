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

module.exports = {
	preset: "jest-expo/android",
	resolver: "react-native-worklets/jest/resolver.js",
	testMatch: ["**/*.test.{ts,tsx}"],
	modulePathIgnorePatterns: ["<rootDir>/(android|build|dev/dist)/"],
	setupFiles: ["react-native-gesture-handler/jestSetup.js"],
	setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		"^@modules/(.*)$": "<rootDir>/modules/$1",
	},
	transform: { "\\.mjs$": "babel-jest" },
	transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
	testTimeout: 60_000,
};
