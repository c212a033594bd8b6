import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { createMMKV } from "react-native-mmkv";
import { Path } from "react-native-svg";
import * as symbolEncoder from "@/domain/symbols/createSymbol";
import { createSymbolPath } from "@/domain/symbols/symbolPath";
import { createTestCards } from "@/test/fixtures";
import { createMemoryStorage } from "@/test/memoryStorage";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen");
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("@modules/code-widget", () => ({
	CONFIGURATION_COMPONENT_NAME: "WidgetConfiguration",
	loadCodeWidgetModule: () => ({
		consumeLaunchRequest: () => "card-2",
		isConfigurationResumed: () => false,
		getPlacedWidgetIds: () => [],
		writeSnapshot: () => new Promise(() => {}),
		addListener: () => ({ remove() {} }),
	}),
}));

function mockForbiddenModule(name) {
	throw new Error(`${name} was evaluated during a cold start`);
}

jest.mock("@/features/card-editor/CardEditorScreen", () => mockForbiddenModule("the editor"));
jest.mock("@/domain/scanning/parseScannedCode", () => mockForbiddenModule("the scan parser"));
jest.mock("@/domain/backup/backupFile", () => mockForbiddenModule("the backup format"));
jest.mock("expo-camera", () => mockForbiddenModule("expo-camera"));
jest.mock("expo-image-picker", () => mockForbiddenModule("expo-image-picker"));

it("draws a tapped widget's code in the first render of the production entry, without the list or an encoder", () => {
	const cards = createTestCards(3);
	createMMKV.mockReturnValue(createMemoryStorage({ cards: JSON.stringify(cards) }));
	const createSymbol = jest.spyOn(symbolEncoder, "createSymbol");

	require("../../index");
	const [[Root]] = registerRootComponent.mock.calls;
	render(<Root />);

	expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toContain(
		createSymbolPath(cards[1].symbol),
	);
	expect(screen.queryByText("Cards", { includeHiddenElements: true })).toBeNull();
	expect(createSymbol).not.toHaveBeenCalled();
});
