import { getInitials, truncateName } from "./cardName";

it.each([
	["\n Gym\tpass\r\nSecond line", "Gym pass"],
	["Gym\u0001pass", "Gym pass"],
	[`a${"🍵".repeat(50)}`, `a${"🍵".repeat(39)}`],
])("shortens %j to a name", (text, expectedName) => {
	expect(truncateName(text)).toBe(expectedName);
});

it.each([
	["corner cafe guests", "CC"],
	["🍵 (tea) 4u", "T4"],
	["茶館", "茶"],
	[" 🍵🍰", "🍵"],
])("gives %j the initials %s", (name, initials) => {
	expect(getInitials(name)).toBe(initials);
});
