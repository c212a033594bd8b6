import { createSymbol } from "../symbols/createSymbol";
import { getScannableSizes } from "./widgetSize";

it.each([
	["a version 1 QR code", "QR", "Hello", ["1x1", "2x2", "3x3"]],
	["a short WiFi code", "QR", "WIFI:T:WPA;S:Cafe;P:pa\\;ss;H:false;;", ["2x2", "3x3"]],
	["1000 characters", "QR", "a".repeat(1000), []],
	["an EAN-13", "EAN13", "4006381333931", ["3x3"]],
])("lists the sizes at which %s scans", (_title, format, text, expectedSizes) => {
	expect(getScannableSizes(createSymbol(format, text).symbol)).toEqual(expectedSizes);
});
