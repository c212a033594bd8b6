import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { searchCards } from "./search";

const cards = [
	createTestCard(SAMPLE_CONTENTS.wifi, { name: "Guest network" }),
	createTestCard(SAMPLE_CONTENTS.url, { name: "Crème brûlée" }),
	createTestCard(SAMPLE_CONTENTS.ean13, { name: "Straße" }),
	createTestCard({ type: "text", payload: { text: "WIFI:T:SAE;S:Loft;P:hunter22;;" } }),
];

it.each([
	["ignores case and accents", "CREME BRULEE", ["Crème brûlée"]],
	["ignores accents in the query", "guést", ["Guest network"]],
	["matches letters without a decomposition", "strasse", ["Straße"]],
	["matches the summary", "corner", ["Guest network"]],
	["matches words in any order", " cafe  guest ", ["Guest network"]],
	["does not match a WiFi card's password", "flat-white", []],
	["does not match a password inside a text card", "hunter22", []],
])("%s", (_title, query, expectedNames) => {
	expect(searchCards(cards, query).map((card) => card.name)).toEqual(expectedNames);
});

it("returns every card for a blank query", () => {
	expect(searchCards(cards, " ")).toEqual(cards);
});
