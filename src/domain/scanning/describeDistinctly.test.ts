import { createRandomBytes, createScannedContent } from "@/test/fixtures";
import { describeDistinctly } from "./describeDistinctly";

const describeTexts = (...texts) =>
	describeDistinctly(texts.map((text) => createScannedContent("QR", text)));

it("shows short contents in full", () => {
	expect(describeTexts("https://tickets.example.com/a", "https://tickets.example.com/b")).toEqual([
		"tickets.example.com/a",
		"tickets.example.com/b",
	]);
});

it("shows where two long URLs differ", () => {
	const createUrl = (seat) =>
		`https://tickets.example.com/${"x".repeat(60)}?seat=${seat}&${"y".repeat(60)}`;

	expect(describeTexts(createUrl("14C"), createUrl("14D"))).toEqual([
		"tickets.example.com/xx…xx?seat=14C&yyyyyyyy…",
		"tickets.example.com/xx…xx?seat=14D&yyyyyyyy…",
	]);
});

it("shortens a text without splitting an emoji", () => {
	expect(describeTexts(`a${"🍵".repeat(50)}`)).toEqual([`a${"🍵".repeat(41)}…`]);
});

it("numbers networks that differ only in their password", () => {
	expect(describeTexts("WIFI:S:Loft;P:first;;", "Tea", "WIFI:S:Loft;P:second;;")).toEqual([
		"Loft (1)",
		"Tea",
		"Loft (3)",
	]);
});

it("numbers binary codes of one format", () => {
	expect(describeTexts(createRandomBytes(50), createRandomBytes(51))).toEqual([
		"QR code (1)",
		"QR code (2)",
	]);
});

it("leaves refused codes without a description", () => {
	expect(describeDistinctly([null, null])).toEqual(["", ""]);
});
