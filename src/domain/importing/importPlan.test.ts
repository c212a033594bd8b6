import { createScannedContent, createTestCards } from "@/test/fixtures";
import { FORMATS } from "../symbols/formats";
import { planImport } from "./importPlan";

const phoneCards = createTestCards(5);
const cards = phoneCards.map(({ symbol: _symbol, ...record }) => record);
const [firstCard, secondCard] = cards;
const scannedCard = { ...createScannedContent("QR", firstCard.payload.url), name: "" };

it("keeps the order of the file", () => {
	expect(planImport(cards, [])).toEqual({ candidates: cards, existingCount: 0, repeatedCount: 0 });
});

it("skips a card whose id is on the phone, even if its code differs", () => {
	const plan = planImport([{ ...secondCard, id: firstCard.id }], [phoneCards[0]]);

	expect(plan).toMatchObject({ candidates: [], existingCount: 1 });
});

it("skips a card whose format and bytes are on the phone", () => {
	expect(planImport([scannedCard], phoneCards)).toMatchObject({ candidates: [], existingCount: 1 });
});

it("keeps the same bytes in another format", () => {
	const aztecCard = { ...createScannedContent("AZTEC", firstCard.payload.url), name: "" };

	expect(planImport([aztecCard], phoneCards).candidates).toEqual([aztecCard]);
});

describe("a UPC-A and the EAN-13 with the same bars", () => {
	const upcACard = { ...createScannedContent("UPCA", "412345678903"), name: "" };
	const ean13Card = {
		type: "barcode",
		payload: { format: "EAN13", value: "0412345678903" },
		name: "",
	};

	it.each([
		["UPC-A", upcACard, ean13Card],
		["EAN-13", ean13Card, upcACard],
	])("are one code when the file has the %s", (_title, fileCard, phoneCard) => {
		const plan = planImport([fileCard], [{ ...phoneCard, id: "saved" }]);

		expect(plan).toMatchObject({ candidates: [], existingCount: 1 });
	});

	it("are one code when the file has both", () => {
		expect(planImport([upcACard, ean13Card], [])).toMatchObject({ repeatedCount: 1 });
	});
});

it("skips a code that the file repeats", () => {
	expect(planImport([scannedCard, { ...scannedCard, name: "Copy" }], [])).toEqual({
		candidates: [scannedCard],
		existingCount: 0,
		repeatedCount: 1,
	});
});

it("keeps two cards of a backup that have the same code", () => {
	expect(planImport([firstCard, { ...firstCard, id: "copy" }], []).candidates).toHaveLength(2);
});

it("puts each candidate before the next card of the file that is on the phone", () => {
	const { candidates } = planImport(cards, [phoneCards[1], phoneCards[3]]);

	expect(candidates.map(({ id, beforeId }) => [id, beforeId])).toEqual([
		["card-1", "card-2"],
		["card-3", "card-4"],
		["card-5", undefined],
	]);
});

it("takes beforeId from the phone for a card that matches by code", () => {
	const { candidates } = planImport([secondCard, scannedCard], [phoneCards[0]]);

	expect(candidates[0].beforeId).toBe("card-1");
});

it("never runs the encoder", () => {
	const encode = jest.spyOn(FORMATS.QR, "encode");

	planImport([{ ...firstCard, payload: { url: "a1".repeat(1200) } }], []);

	expect(encode).not.toHaveBeenCalled();
	encode.mockRestore();
});
