import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { getEncodedText } from "@/domain/cards/content";
import {
	advanceTime,
	getButton,
	openForm,
	pressButtons,
	renderApp,
	selectOption,
	typeText,
} from "@/test/renderApp";

const getField = (label) => screen.getByLabelText(label);

it.each([
	["WiFi", { "Network name": "Cafe", Password: "pa;ss" }, "WIFI:T:WPA;S:Cafe;P:pa\\;ss;H:false;;"],
	[
		"Contact",
		{ "Full name": "Ada", "Company · optional": "Tea" },
		"BEGIN:VCARD\r\nVERSION:3.0\r\nN:;Ada;;;\r\nFN:Ada\r\nORG:Tea\r\nEND:VCARD\r\n",
	],
	["URL", { "Web address": "example.com" }, "https://example.com"],
	["Text", { Text: " a\nb " }, " a\nb "],
	[
		"Email",
		{ "Email address": "a@example.com", "Subject · optional": "Hi there" },
		"mailto:a@example.com?subject=Hi%20there",
	],
	["Phone", { "Phone number": "+1 202 555 0142" }, "tel:+12025550142"],
	["Payment", { "Payment link or code": "bitcoin:abc" }, "bitcoin:abc"],
	["Barcode", { Number: "0042" }, "0042"],
])("the %s form saves its fields", async (typeLabel, values, expectedText) => {
	const app = await openForm(typeLabel);

	for (const [label, text] of Object.entries({ "Card name": "Name", ...values }))
		typeText(label, text);
	await pressButtons("Save");

	expect(app.stores.cards.getState().cards.map(getEncodedText)).toEqual([expectedText]);
});

it.each([
	["WiFi", "Password", "", "Password is required"],
	["Contact", "Full name", " ", "Full name is required"],
	["URL", "Web address", "https://", "Enter a web address"],
	["Text", "Text", "", "Text is required"],
	["Email", "Email address", "hello@", "Enter a valid email address"],
	["Phone", "Phone number", "123", "Phone number needs 7 to 15 digits"],
	["Payment", "Payment link or code", "", "Enter a payment link or code"],
	["Barcode", "Number", "", "Enter what is printed under the bars"],
])(
	"the %s form reports an incomplete %s only once the field is left",
	async (typeLabel, label, text, message) => {
		await openForm(typeLabel);
		typeText(label, text);
		expect(screen.queryByText(message)).toBeNull();

		fireEvent(getField(label), "blur");

		expect(screen.getByText(message)).toBeOnTheScreen();
	},
);

it.each([
	["WiFi", "Network name", { autoCapitalize: "none", autoCorrect: false, enterKeyHint: "next" }],
	[
		"WiFi",
		"Password",
		{
			secureTextEntry: true,
			importantForAutofill: "no",
			autoComplete: "off",
			enterKeyHint: "done",
		},
	],
	["Contact", "Full name", { autoCapitalize: "words", autoComplete: "name" }],
	["URL", "Web address", { inputMode: "url", autoCapitalize: "none", autoCorrect: false }],
	["Text", "Text", { multiline: true, autoCorrect: false }],
	["Email", "Email address", { inputMode: "email", autoComplete: "email" }],
	["Phone", "Phone number", { inputMode: "tel", autoComplete: "tel" }],
	["Payment", "Payment link or code", { multiline: true, autoCapitalize: "none" }],
])("the %s form gives %s its keyboard", async (typeLabel, label, expectedProps) => {
	await openForm(typeLabel);

	expect(getField(label).props).toMatchObject(expectedProps);
});

it("focuses the next field on the return key", async () => {
	await openForm("WiFi");

	fireEvent(getField("Network name"), "submitEditing");

	expect(TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"]).toBe("Password");
});

describe("the WiFi form", () => {
	it("keeps a revealed password out of keyboard suggestions", async () => {
		await openForm("WiFi");

		await pressButtons("Show password");

		expect(getField("Password").props).toMatchObject({
			secureTextEntry: false,
			keyboardType: "visible-password",
		});
	});

	it("has no password field for an open network", async () => {
		await openForm("WiFi");

		selectOption("None");

		expect(screen.queryByLabelText("Password")).toBeNull();
	});
});

describe("the card name", () => {
	it("follows the network until it is edited", async () => {
		await openForm("WiFi");

		typeText("Network name", "Harbour");

		expect(getField("Card name").props.value).toBe("Harbour");
	});

	it("stays as it was edited", async () => {
		await openForm("WiFi");
		typeText("Card name", "Guests");

		typeText("Network name", "Harbour");

		expect(getField("Card name").props.value).toBe("Guests");
	});
});

it.each([
	["DE", "Bank"],
	["IN", "UPI"],
	["BR", "Pix"],
])("in the region %s offers the %s form first", async (regionCode, expectedMethod) => {
	const app = await renderApp();
	app.services.system.getRegionCode = () => regionCode;

	await pressButtons("Create", "Payment");

	expect(screen.getByRole("radio", { name: expectedMethod })).toBeChecked();
});

it("moves a bare IBAN into the bank form in one tap", async () => {
	await openForm("Payment");
	typeText("Payment link or code", "DE89370400440532013000");

	await pressButtons("Make a bank transfer code");

	expect(getField("IBAN").props.value.replaceAll(" ", "")).toBe("DE89370400440532013000");
});

describe("long text", () => {
	it.each([
		["Text", "Text", "old\r\nnew"],
		["Payment", "Payment link or code", "\r\nnew"],
	])("is pasted verbatim into the %s form", async (typeLabel, label, expectedValue) => {
		const app = await openForm(typeLabel);
		app.services.clipboard.readText.mockResolvedValue("\r\nnew");
		typeText(label, "old");

		await pressButtons("Paste");

		expect(getField(label).props.value).toBe(expectedValue);
	});

	it("is counted in code points", async () => {
		await openForm("Text");

		typeText("Text", "a🍵");

		expect(screen.getByText("2/1000")).toBeOnTheScreen();
	});

	it("gets an error at once for 1 MB, and is not truncated", async () => {
		await openForm("Text");

		typeText("Text", "a".repeat(1_000_000));

		expect(screen.getByText("Use 1000 characters or fewer")).toBeOnTheScreen();
		expect(getField("Text").props.value).toHaveLength(1_000_000);
	});

	it.each([
		["bytes", "a".repeat(2400)],
		["mixed content that only the encoder can measure", "a1".repeat(1200)],
	])("above QR capacity in %s disables Save", async (_title, path) => {
		await openForm("URL");
		typeText("Card name", "Long");

		typeText("Web address", `example.com/${path}`);
		await advanceTime(150);
		await advanceTime(1);

		expect(screen.getByText("Too long to encode")).toBeOnTheScreen();
		expect(getButton("Save")).toBeDisabled();
	});
});
