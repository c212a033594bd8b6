import { interpretScannedCode } from "./scannedCode";

it.each([
	["WIFI:T:WPA;S:Corner Cafe;P:flat-white-9;;", "Corner Cafe"],
	["https://www.example.com/menu?table=4", "example.com"],
	["upi://pay?pa=tips@examplebank", "UPI"],
	["WIFI:T:SAE;S:Loft;P:secret-123;;", "WIFI:T:SAE;S:Loft;P:••••••••;;"],
	["🍵".repeat(50), "🍵".repeat(40)],
])("suggests a name for %s", (text, expectedName) => {
	expect(interpretScannedCode({ format: "QR", text }).name).toBe(expectedName);
});

it.each([
	["QR", "a".repeat(1001), "tooLong"],
	["QR", "\u0000\u0001", "binary"],
	["QR", "a\uFFFD", "binary"],
	["CODE128", "0104123456789010\u001D10AB", "gs1"],
	["CODE128", "]C10104123456789010", "gs1"],
	["CODE39", "gym-1", "invalid"],
])("names the reason for refusing %s content: %#", (format, text, reason) => {
	expect(interpretScannedCode({ format, text })).toEqual({ isAccepted: false, reason });
});

it("names an unsupported format", () => {
	expect(interpretScannedCode({ format: "DATA_MATRIX", text: "a" })).toMatchObject({
		reason: "unsupportedFormat",
		formatLabel: "Data Matrix",
	});
});
