import { createImageFileName } from "./imageFileName";

it.each([
	["Cafe WiFi", "Cafe-WiFi.png"],
	["../a/b:c?.exe", "a-b-c-exe.png"],
	["Thé 茶", "Thé-茶.png"],
	["🍵", "code.png"],
])("names the image of %s %s", (cardName, expectedFileName) => {
	expect(createImageFileName(cardName)).toBe(expectedFileName);
});
