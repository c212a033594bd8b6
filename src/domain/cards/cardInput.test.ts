import { createScannedContent, SAMPLE_CONTENTS } from "@/test/fixtures";
import { createCardInput, getCardName, validateCard } from "./cardInput";
import { cardInputSchema } from "./inputSchema";

const DEFAULTS = { fgColor: "#000000", bgColor: "#FFFFFF", accentColor: "#0A6B57" };

const editPayload = (input, changes) => ({ ...input, payload: { ...input.payload, ...changes } });
const createNewInput = (type, values) =>
	editPayload(createCardInput({ type }, DEFAULTS, false), values);
const createSavedInput = (content) =>
	createCardInput({ name: "Saved", ...content }, DEFAULTS, true);
const validateTextCard = (overrides) =>
	validateCard({ ...createNewInput("text", { text: "Hello" }), name: "Note", ...overrides });

describe("the name", () => {
	it("is trimmed to one line", () => {
		expect(validateTextCard({ name: " Gym\r\npass " }).card.name).toBe("Gym pass");
	});

	it("is measured in code points", () => {
		expect(validateTextCard({ name: "🍵".repeat(40) }).errors).toEqual([]);
	});

	it.each([
		["", "nameRequired"],
		[" \u200B ", "nameRequired"],
		["a".repeat(41), "tooManyCharacters"],
		["a\ud83c", "invalidCodePoint"],
	])("is refused as %j", (name, code) => {
		expect(validateTextCard({ name }).errors).toMatchObject([{ field: "name", code }]);
	});

	it.each([
		["wifi", { ssid: " Harbour " }, "Harbour"],
		["contact", { fullName: "Sam Example" }, "Sam Example"],
		["contact", { fullName: "🍵".repeat(50) }, "🍵".repeat(40)],
		["url", { url: "www.example.com:8443/menu" }, "example.com"],
		["url", { url: "https://sam:secret@example.com" }, "example.com"],
		["url", { url: "http://[::1]:8080" }, "[::1]"],
		["url", { url: "example.com code 4711" }, "example.com"],
		["email", { to: "hello@example.com" }, "hello@example.com"],
		["payment", { method: "bank", payee: "Sam Example" }, "Sam Example"],
		["payment", { content: "upi://pay?pa=tea@examplebank&pn=Harbour%20Tea" }, "Harbour Tea"],
		["payment", { content: "door code 4711" }, ""],
		["text", { text: "door code 4711" }, ""],
		["barcode", { value: "634001036" }, ""],
	])("fills itself from the %s values %j", (type, values, expectedName) => {
		expect(getCardName(createNewInput(type, values))).toBe(expectedName);
	});

	it.each(["Guests", ""])("stops following the content once it is edited to %j", (name) => {
		expect(getCardName({ ...createNewInput("wifi", { ssid: "Harbour" }), name })).toBe(name);
	});

	it("does not follow the content of a saved card", () => {
		const input = editPayload(createSavedInput(SAMPLE_CONTENTS.wifi), { ssid: "Harbour" });

		expect(validateCard(input).card.name).toBe("Saved");
	});

	it.each([
		["url", ["url", "name"]],
		["text", ["name", "text"]],
	])("is reported in the order in which an empty %s card is filled in", (type, fields) => {
		expect(validateCard(createNewInput(type)).errors.map(({ field }) => field)).toEqual(fields);
	});

	it("is not needed for a preview", () => {
		expect(validateTextCard({ name: "" })).toMatchObject({ card: null, content: { type: "text" } });
	});
});

describe("attributes", () => {
	it("normalise a colour", () => {
		expect(validateTextCard({ fgColor: " 1a2b3c " }).card.fgColor).toBe("#1A2B3C");
	});

	it("refuse an incomplete colour", () => {
		expect(validateTextCard({ bgColor: "#FF" }).errors).toMatchObject([
			{ field: "bgColor", code: "colorInvalid" },
		]);
	});

	it("are trimmed, and omitted when blank", () => {
		const { card } = validateTextCard({ pin: " 0042 ", note: " \n", details: [] });

		expect(card).toStrictEqual({
			type: "text",
			payload: { text: "Hello" },
			name: "Note",
			pin: "0042",
			...DEFAULTS,
		});
	});

	it.each([
		["note", 2000],
		["pin", 40],
		["printedNumber", 80],
	])("limit the %s to %i characters", (field, maxLength) => {
		expect(validateTextCard({ [field]: "1".repeat(maxLength + 1) }).errors).toEqual([
			{ field, code: "tooManyCharacters", params: { maxLength } },
		]);
	});
});

describe("a saved card that today's rules would refuse or alter", () => {
	const wifi = { type: "wifi", payload: { ...SAMPLE_CONTENTS.wifi.payload, ssid: "a".repeat(33) } };
	const contact = { type: "contact", payload: { fullName: "Sam", phone: "+4402079460958" } };

	it.each([
		wifi,
		contact,
		{ type: "url", payload: { url: "https://example..com" } },
		{ type: "payment", payload: { content: "harbour.tea@examplebank\n" } },
		{ type: "barcode", payload: { format: "CODE128", value: " 6006 4912 " } },
	])("keeps its $type content when it is renamed", (content) => {
		const { card } = validateCard({ ...createSavedInput(content), name: "Renamed" });

		expect(card.payload).toEqual(content.payload);
	});

	it("gets no notice for unchanged content", () => {
		const content = { type: "phone", payload: { number: "2025550142" } };

		expect(validateCard(createSavedInput(content)).notices).toEqual([]);
	});

	it("keeps a refused field when another changes", () => {
		const { card } = validateCard(editPayload(createSavedInput(wifi), { hidden: true }));

		expect(card.payload).toEqual({ ...wifi.payload, hidden: true });
	});

	it("keeps an unnormalised field when another changes", () => {
		const { card } = validateCard(editPayload(createSavedInput(contact), { org: " Tea " }));

		expect(card.payload).toEqual({ ...contact.payload, org: "Tea" });
	});

	it("gets the rules for the field that changes", () => {
		const { errors } = validateCard(editPayload(createSavedInput(wifi), { ssid: "b".repeat(33) }));

		expect(errors).toMatchObject([{ code: "ssidTooLong" }]);
	});
});

it("requires a password when a saved open network becomes protected", () => {
	const payload = { ssid: "Guests", password: "", security: "nopass", hidden: false };
	const input = editPayload(createSavedInput({ type: "wifi", payload }), { security: "WPA" });

	expect(validateCard(input).errors).toMatchObject([{ code: "passwordRequired" }]);
});

describe("a saved answer", () => {
	it.each([
		["kept spaces", { format: "CODE128", value: "M 042" }, "M 043"],
		["GS1", { format: "CODE128", value: "(10)A1", isGs1: true }, "(10)A2"],
		["plain parentheses and kept spaces", { format: "CODE128", value: "(10) A1" }, "(10) A2"],
	])("of %s is not asked again", (_title, payload, value) => {
		const input = editPayload(createSavedInput({ type: "barcode", payload }), { value });

		expect(validateCard(input).content?.payload).toEqual({ ...payload, value });
	});

	it("can be changed", () => {
		const input = createSavedInput({
			type: "barcode",
			payload: { format: "CODE128", value: "M 04" },
		});
		const [correction] = validateCard(input).questions[0].choices;

		expect(validateCard({ ...input, choices: [correction] }).card.payload.value).toBe("M04");
	});
});

describe("a raw code", () => {
	const content = createScannedContent("QR", "BEGIN:VCARD\nFN:Sam\nTEL:12\nNOTE:Hi\nEND:VCARD");
	const input = createSavedInput(content);

	it("stays when the name, colours and extras change", () => {
		const { card } = validateCard({ ...input, name: "Other", fgColor: "#123", pin: "1" });

		expect(card.rawCode).toEqual(content.rawCode);
	});

	it("stays when text is typed into an absent field and deleted again", () => {
		expect(validateCard(editPayload(input, { title: "" })).card?.rawCode).toEqual(content.rawCode);
	});

	it("stays through a stored draft", () => {
		const restoredInput = cardInputSchema.parse(JSON.parse(JSON.stringify(input)));

		expect(validateCard(restoredInput).card.rawCode).toEqual(content.rawCode);
	});

	it("is removed by a content edit", () => {
		expect(validateCard(editPayload(input, { phone: "" })).content).toEqual({
			type: "contact",
			payload: { fullName: "Sam" },
		});
	});

	it("leaves no field exempt from the rules after a content edit", () => {
		const { errors } = validateCard(editPayload(input, { org: "Tea" }));

		expect(errors).toMatchObject([{ field: "phone", code: "phoneDigitCount" }]);
	});
});
