import { calculateChecksum } from "./checksum";

it.each([
	["", 0x811c9dc5],
	["a", 0xe40c292c],
	["foobar", 0xbf9cf968],
])("gives %j its published FNV-1a value", (text, checksum) => {
	expect(calculateChecksum(text)).toBe(checksum);
});
