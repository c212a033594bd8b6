import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createWidgetEntry } from "@/domain/widgets/snapshot";
import { getNominalDimensions } from "@/domain/widgets/widgetSize";
import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { WidgetPreview } from "./WidgetPreview";

jest.mock("react-i18next", () => ({ useTranslation: () => ({ t: (key) => key }) }));

const LONG_BARCODE = { type: "barcode", payload: { format: "CODE128", value: "a".repeat(80) } };

const createEntry = (content) =>
	createWidgetEntry(createTestCard(content, { name: "Greenway Market" }), false);

const renderPreview = (entry, size) =>
	render(<WidgetPreview entry={entry} dimensions={getNominalDimensions(size)} />);

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

it("shows a barcode's name and number at 4x1", () => {
	renderPreview(createEntry(SAMPLE_CONTENTS.ean13), "4x1");

	expect(screen.getByLabelText("common.codeFor")).toHaveTextContent("Greenway Market4006381333931");
});

it("never mirrors a code", () => {
	renderPreview(createEntry(SAMPLE_CONTENTS.ean13), "4x1");

	expect(screen.getByLabelText("common.codeFor")).toHaveStyle({ direction: "ltr" });
});

it.each([
	["1x1", "GM"],
	["2x2", "Greenway Market"],
])("identifies a card that is too dense for %s as %s", (size, text) => {
	renderPreview(createEntry(LONG_BARCODE), size);

	expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
	["unbound", undefined],
	["deleted", { state: "deleted", code: null }],
	["locked", { state: "locked", code: null }],
])("describes the %s state at 1x1", (state, entry) => {
	renderPreview(entry, "1x1");

	expect(screen.getByLabelText(`widget.states.${state}`)).toBeOnTheScreen();
});
