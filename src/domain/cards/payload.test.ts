import fc from "fast-check";
import ICAL from "ical.js";
import { createContentArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { decodeImage } from "@/test/decodeImage";
import { createTestCard, getZxingText, SAMPLE_CONTENTS } from "@/test/fixtures";
import { inspectPayload } from "@/test/inspectPayload";
import { renderSymbol } from "@/test/renderSymbol";
import { getEncodedText } from "./card";
import { CARD_TYPES, getEmptyInput, validatePayload } from "./payload";

const getTextFieldNames = (type) =>
	Object.entries(getEmptyInput(type))
		.filter(([, value]) => value === "")
		.map(([field]) => field);

const getSamplePayload = (type) => (SAMPLE_CONTENTS[type] ?? SAMPLE_CONTENTS.code128).payload;

describe.each(CARD_TYPES)("any %s payload", (type) => {
	it("decodes from its drawn pixels to its encoded text", async () => {
		const property = fc.asyncProperty(createContentArbitrary(type), async (content) => {
			const decodedText = await decodeImage(renderSymbol(createTestCard(content).symbol));

			expect(decodedText).toBe(getZxingText(content, getEncodedText(content)));
		});
		await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: type === "barcode" ? 300 : 40 });
	});

	it("is unchanged by a second normalisation", () => {
		const property = fc.property(createContentArbitrary(type), ({ payload }) => {
			expect(inspectPayload(type, payload).payload).toEqual(payload);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it("is validated without an exception, whatever a field holds", () => {
		const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
		const field = fc.constantFrom(...Object.keys(getEmptyInput(type)));
		const value = fc.oneof(fc.string({ unit: codeUnit }), fc.string(), fc.anything());
		const property = fc.property(field, value, (fieldName, fieldValue) => {
			const input = { ...getSamplePayload(type), [fieldName]: fieldValue };

			expect(() => validatePayload(type, input)).not.toThrow();
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	it.each(getTextFieldNames(type))("is refused with 1 MB in its %s field", (field) => {
		const input = { ...getSamplePayload(type), [field]: "a".repeat(1_000_000) };

		expect(inspectPayload(type, input).errors[0].field).toBe(field);
	});
});

describe("an independent parser", () => {
	// ical.js applies vCard 4 text rules to version 3.0, whose escapes are those of iCalendar.
	ICAL.design.vcard3.value.text = ICAL.design.icalendar.value.text;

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
			const { fullName, org, title, phone, email, url } = content.payload;

			const [, properties] = ICAL.parse(getEncodedText(content));

			expect(Object.fromEntries(properties.map(([name, , , value]) => [name, value]))).toEqual({
				version: "3.0",
				// ical.js misreads an escaped backslash at the end of a component.
				n: fullName.endsWith("\\") ? expect.any(Array) : ["", fullName, "", "", ""],
				fn: fullName,
				org,
				title,
				tel: phone,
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
