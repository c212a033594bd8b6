import fc from "fast-check";
import ICAL from "ical.js";
import { createContentArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { decodeCode } from "@/test/decodeImage";
import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { inspectPayload } from "@/test/inspectPayload";
import { renderSymbol } from "@/test/renderSymbol";
import { CARD_TYPES } from "./cardTypes";
import { getCode, getEncodedText } from "./content";
import { createPayloadInput, validatePayload } from "./payload";

const getSamplePayload = (type) => (SAMPLE_CONTENTS[type] ?? SAMPLE_CONTENTS.code128).payload;

/** A payment's other fields belong to its forms. */
const listTextFields = (type) =>
	Object.entries(createPayloadInput(type))
		.filter(([field, value]) => value === "" && (type !== "payment" || field === "content"))
		.map(([field]) => field);

describe.each(CARD_TYPES)("any %s payload", (type) => {
	it("decodes from its drawn pixels to its format and bytes", async () => {
		const property = fc.asyncProperty(createContentArbitrary(type), async (content) => {
			const decodedCode = await decodeCode(renderSymbol(createTestCard(content).symbol));

			expect(decodedCode).toEqual(getCode(content));
		});
		await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: type === "barcode" ? 300 : 30 });
	});

	it("is unchanged by a second normalisation", () => {
		const property = fc.property(createContentArbitrary(type), ({ payload }) => {
			expect(inspectPayload(type, payload).payload).toEqual(payload);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it("is validated without an exception, whatever a field holds", () => {
		const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
		const field = fc.constantFrom(...Object.keys(createPayloadInput(type)));
		const value = fc.oneof(fc.string({ unit: codeUnit }), fc.string(), fc.anything());
		const property = fc.property(field, value, (fieldName, fieldValue) => {
			const input = { ...getSamplePayload(type), [fieldName]: fieldValue };

			expect(() => validatePayload(type, input)).not.toThrow();
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it.each(listTextFields(type))("is refused with 1 MB in its %s field", (field) => {
		const input = { ...getSamplePayload(type), [field]: "a".repeat(1_000_000) };

		expect(inspectPayload(type, input).errors[0].field).toBe(field);
	});
});

describe("an independent parser", () => {
	// ical.js applies vCard 4 text rules to version 3.0, whose escapes are those of iCalendar.
	ICAL.design.vcard3.value.text = ICAL.design.icalendar.value.text;

	/** ical.js misreads an escaped backslash at the end of a component. */
	const expectComponents = (components) =>
		components.some((component) => component.endsWith("\\")) ? expect.any(Array) : components;

	/** Reads fields one character at a time, as ZXing's WiFi parser does. */
	function readWifiFields(text) {
		const fields = [""];
		for (let index = "WIFI:".length; index < text.length; index++) {
			if (text[index] === ";") fields.push("");
			else fields[fields.length - 1] += text[text[index] === "\\" ? ++index : index];
		}
		return fields.filter(Boolean);
	}

	it("reads back every WiFi value, and no other field", () => {
		const property = fc.property(createContentArbitrary("wifi"), (content) => {
			const { security, ssid, password, hidden } = content.payload;

			expect(readWifiFields(getEncodedText(content))).toEqual([
				`T:${security}`,
				`S:${ssid}`,
				`P:${password}`,
				`H:${hidden}`,
			]);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it("reads back every vCard value, and no other property", () => {
		const property = fc.property(createContentArbitrary("contact"), (content) => {
			const { fullName, org, title, phone, secondPhone, email, address, url } = content.payload;

			const [, properties] = ICAL.parse(getEncodedText(content));

			expect(Object.fromEntries(properties.map(([name, , , value]) => [name, value]))).toEqual({
				version: "3.0",
				n: expectComponents(["", fullName, "", "", ""]),
				fn: fullName,
				org,
				title,
				tel: secondPhone ?? phone,
				adr: address && expectComponents(["", "", address, "", "", "", ""]),
				email,
				url: url?.replace("HTTP:", "http:").replaceAll(" ", "%20"),
			});
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it("reads back every mailto value, and no other parameter", () => {
		const property = fc.property(createContentArbitrary("email"), (content) => {
			const { to, subject, body } = content.payload;

			const url = new URL(getEncodedText(content));

			expect({
				to: decodeURIComponent(url.pathname),
				...Object.fromEntries(url.searchParams),
			}).toEqual({
				to,
				subject: subject?.replace(/\r?\n/g, "\r\n"),
				body: body?.replace(/\r?\n/g, "\r\n"),
			});
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});
});

it("refuses an oversized field at once, even while another is incomplete", () => {
	const { errors } = inspectPayload("email", { to: "", body: "a".repeat(3000) });

	expect(errors[0]).toEqual({ field: "body", code: "tooLongToEncode" });
});

it("accepts content above the byte capacity that fits in numeric mode", () => {
	const url = `https://example.com/${"1".repeat(5000)}`;

	expect(inspectPayload("url", { url }).text).toBe(url);
});

it("refuses input that lacks the type's fields", () => {
	expect(inspectPayload("wifi", { ssid: 1 }).errorCodes).toEqual(["wrongShape"]);
});
