import { inspectPayload } from "@/test/inspectPayload";

const inspectText = (text) => inspectPayload("text", { text });

it.each([
	["emoji sequences", "Tea 🍵 👩‍👩‍👧 🇧🇷"],
	["Latin-1 characters", "äöü £5"],
	["outer whitespace and CRLF", " a\r\nb\n"],
	["2331 bytes, the capacity of a QR code", "茶".repeat(777)],
	["1000 code points, counting an emoji once", `${"a".repeat(900)}${"🍵".repeat(100)}`],
])("keeps %s verbatim", (_title, text) => {
	expect(inspectText(text).text).toBe(text);
});

it.each([
	["empty text", "", "textRequired"],
	["a lone surrogate", "Tea \ud83c", "invalidCodePoint"],
	["a control character", "Tea\u0000", "controlCharacter"],
	["2334 bytes", "茶".repeat(778), "tooLongToEncode"],
	["1001 characters", "a".repeat(1001), "tooManyCharacters"],
])("rejects %s", (_title, text, expectedCode) => {
	expect(inspectText(text).errorCodes).toEqual([expectedCode]);
});
