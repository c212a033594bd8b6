import { configure } from "@testing-library/react-native";

// The first render of a test file transforms its modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
