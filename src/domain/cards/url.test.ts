import { inspectChoice, inspectPayload } from "@/test/inspectPayload";

const inspectUrl = (url) => inspectPayload("url", { url });

it.each([
	["example.com/Menu?t=4#Drinks", "https://example.com/Menu?t=4#Drinks"],
	["example.com:8443/menu", "https://example.com:8443/menu"],
	["//example.com", "https://example.com"],
	["HTTPS://example.com/AbC", "https://example.com/AbC"],
	["example.com/go?to=https://example.org", "https://example.com/go?to=https://example.org"],
	[" https://example.com/menu\n", "https://example.com/menu"],
	["\u200Ehttps://example.com/menu\u200B ", "https://example.com/menu"],
	["bücher.example/straße", "https://bücher.example/straße"],
	["example.com/tea menu", "https://example.com/tea%20menu"],
	["geo:51.5,-0.12", "geo:51.5,-0.12"],
	["http://[::1]:8080/a(b)", "http://[::1]:8080/a(b)"],
	["sms:12345", "sms:12345"],
	["ftp://example.com", "ftp://example.com"],
	["example.com/@sam", "https://example.com/@sam"],
	["https://exam\u200Eple.com", "https://example.com"],
	["\u00A0example.com\u3000", "https://example.com"],
])("encodes %j as %s", (url, expectedText) => {
	expect(inspectUrl(url).text).toBe(expectedText);
});

it("stores the URL as typed", () => {
	expect(inspectUrl("HTTPS://example.com/a b").payload.url).toBe("HTTPS://example.com/a b");
});

it.each([
	["", "urlRequired"],
	["https://", "urlRequired"],
	["geo:", "urlRequired"],
	["https//example.com", "urlMalformed"],
	["http:/example.com", "urlMalformed"],
	["https://https://example.com", "urlMalformed"],
	["Menu: https://example.com/menu", "urlMalformed"],
	["<https://example.com>", "urlMalformed"],
	['"example.com"', "urlMalformed"],
	["https：//example.com", "urlMalformed"],
	["://example.com", "urlMalformed"],
	["http.//example.com", "urlMalformed"],
	["my shop.example", "urlMalformed"],
	["htps//example.com", "urlMalformed"],
	["example..com", "urlMalformed"],
	[".example.com", "urlMalformed"],
	["example.", "urlMalformed"],
	["example。com", "urlMalformed"],
	["example.com\\menu", "urlMalformed"],
	["https://example.com:menu", "urlMalformed"],
	["example.com:65536", "urlMalformed"],
	["https://:8080", "urlMalformed"],
	["sam@example.com", "urlIsEmailAddress"],
	["example.com/a\nb", "urlHasLineBreak"],
])("rejects %j with %s", (url, expectedCode) => {
	expect(inspectUrl(url).errorCodes).toEqual([expectedCode]);
});

describe.each([
	["htps://example.com", "urlScheme", "https://example.com", "htps://example.com"],
	["hhttp://example.com", "urlScheme", "http://example.com", "hhttp://example.com"],
	["htpts://example.com", "urlScheme", "https://example.com", "htpts://example.com"],
	["httpz://example.com", "urlScheme", "https://example.com", "httpz://example.com"],
	["example/menu", "urlHost", "https://example.com/menu", "https://example/menu"],
	["host:8443/x", "urlHost", "https://host.com:8443/x", "https://host:8443/x"],
])("%s", (url, questionCode, correctedText, keptText) => {
	it(`raises the question ${questionCode}`, () => {
		expect(inspectUrl(url).errorCodes).toEqual([questionCode]);
	});

	it(`can be corrected to ${correctedText}`, () => {
		expect(inspectChoice("url", { url }, "correct").text).toBe(correctedText);
	});

	it("can be kept", () => {
		expect(inspectChoice("url", { url }, "keep").text).toBe(keptText);
	});
});

it("checks the host once the scheme is corrected", () => {
	const { errorCodes } = inspectChoice("url", { url: "htps://example..com" }, "correct");

	expect(errorCodes).toEqual(["urlMalformed"]);
});
