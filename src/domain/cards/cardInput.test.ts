import { validateCard } from "./cardInput";

const validateInput = (overrides) =>
	validateCard({
		type: "text",
		name: "Note",
		payload: { text: "Hello" },
		fgColor: "#000000",
		bgColor: "#FFFFFF",
		...overrides,
	});

it("trims the name and joins its lines", () => {
	expect(validateInput({ name: " Gym\r\npass " }).card.name).toBe("Gym pass");
});

it("counts the name's length in code points", () => {
	expect(validateInput({ name: "🍵".repeat(40) }).errors).toEqual([]);
});

it.each([
	["", "nameRequired"],
	[" \u200B ", "nameRequired"],
	["a".repeat(41), "tooManyCharacters"],
])("rejects the name %j", (name, code) => {
	expect(validateInput({ name }).errors).toMatchObject([{ field: "name", code }]);
});

it("normalises colours", () => {
	expect(validateInput({ fgColor: " 1a2b3c " }).card.fgColor).toBe("#1A2B3C");
});

it("returns the content for the preview while the name is missing", () => {
	expect(validateInput({ name: "" })).toMatchObject({ card: null, content: { type: "text" } });
});
