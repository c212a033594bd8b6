import { screen, within } from "@testing-library/react-native";
import { getEncodedText } from "@/domain/cards/content";
import {
	advanceTime,
	getButton,
	openForm,
	pressButtons,
	selectOption,
	typeText,
} from "@/test/renderApp";

describe("a question", () => {
	async function typeAmbiguousNumber() {
		const app = await openForm("Barcode");
		typeText("Card name", "Gift");
		typeText("Number", "GIFT 4912");
		await advanceTime(1000);
		return app;
	}

	it("disables Save until it is answered", async () => {
		await typeAmbiguousNumber();

		expect(getButton("Save")).toBeDisabled();
	});

	it.each([
		["Keep the spaces", "GIFT 4912"],
		["Remove them: GIFT4912", "GIFT4912"],
	])("that is answered with %s saves %s", async (answer, expectedText) => {
		const app = await typeAmbiguousNumber();

		selectOption(answer);
		await pressButtons("Save");

		expect(app.stores.cards.getState().cards.map(getEncodedText)).toEqual([expectedText]);
	});
});

describe("the barcode form", () => {
	it("offers all 13 formats under More formats", async () => {
		await openForm("Barcode");

		await pressButtons("More formats");

		const group = screen.getByLabelText("Which one looks like your card?");
		expect(within(group).getAllByRole("radio")).toHaveLength(13);
	});

	it("keeps the user's format when the number suggests another", async () => {
		await openForm("Barcode");
		selectOption("Code 128");

		typeText("Number", "4006381333931");
		await advanceTime(150);

		expect(screen.getByRole("radio", { name: "Code 128" })).toBeChecked();
	});

	it("uses a number pad for a numeric format", async () => {
		await openForm("Barcode");

		selectOption("EAN-8");

		expect(screen.getByLabelText("Number").props.inputMode).toBe("numeric");
	});

	it("switches to UPC-A in one tap", async () => {
		const app = await openForm("Barcode");
		typeText("Card name", "Store");
		selectOption("EAN-13");
		typeText("Number", "412345678903");
		await advanceTime(150);

		await pressButtons("Use UPC-A", "Save");

		expect(app.stores.cards.getState().cards[0].payload).toEqual({
			format: "UPCA",
			value: "412345678903",
		});
	});
});
