import { parseText, serializeText } from "./storedText";

const HEADER = { version: 2, revision: 1 };
const RECORD = { id: "card-1", name: "Thé 茶 🍵" };

it("writes only ASCII", () => {
	expect(serializeText(HEADER, [RECORD], ["damaged é"])).toMatch(/^[\n -~]+$/);
});

it("reads an escaped record with a valid checksum", () => {
	expect(parseText(serializeText(HEADER, [RECORD], [])).entries).toMatchObject([
		{ record: RECORD, status: "verified" },
	]);
});
