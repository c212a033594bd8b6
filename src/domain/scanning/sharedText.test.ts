import { getEncodedText } from "../cards/content";
import { interpretSharedText } from "./sharedText";

it.each([
	[" https://example.com/menu\n", { type: "url", payload: { url: "https://example.com/menu" } }],
	["upi://pay?pa=a@bank", { type: "payment", payload: { content: "upi://pay?pa=a@bank" } }],
])("makes %j editable content without a raw code", (text, content) => {
	expect(interpretSharedText(text)).toEqual(content);
});

it.each([
	["wifi", "WIFI:T:WPA2-EAP;S:Loft;P:secret;E:PEAP;;"],
	["contact", "BEGIN:VCARD\nFN:Sam Example\nNOTE:Thé\nEND:VCARD"],
	["email", "mailto:a@example.com?cc=b@example.com"],
])("keeps what the fields of a %s card cannot hold", (type, text) => {
	const content = interpretSharedText(text);

	expect([content.type, getEncodedText(content)]).toEqual([type, text]);
});

it.each([
	["free text", " Locker 42\n"],
	["a link after a comment", "Menu: https://example.com/menu"],
	["a link before a comment", "https://example.com/menu looks good"],
	["a vCard above the capacity", `BEGIN:VCARD\nNOTE:${"a".repeat(3000)}`],
	["1 MB of control characters inside a WiFi string", `WIFI:S:${"\x01".repeat(1_000_000)}a`],
])("keeps %s verbatim as text", (_title, text) => {
	expect(interpretSharedText(text)).toEqual({ type: "text", payload: { text } });
});
