import { configure } from "@testing-library/react-native";

// The first render of a test file transforms its modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// Seeing Node's Buffer, @exodus/bytes would take Expo's UTF-8-only TextDecoder for a complete one.
// Without it, the library chooses the implementations that it uses on a phone.
const { Buffer: NodeBuffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
require("@exodus/bytes/encoding-lite.js");
Object.assign(globalThis, { Buffer: NodeBuffer });
