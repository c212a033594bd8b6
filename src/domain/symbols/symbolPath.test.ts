import { addGeometry, encodeRuns } from "./symbol";
import { createSymbolPath } from "./symbolPath";

const createPath = (rows) =>
	createSymbolPath(
		addGeometry("QR", {
			rowCount: rows.length,
			columnCount: rows[0].length,
			runs: encodeRuns(rows),
		}),
	);

it("run-length encodes rows", () => {
	expect(encodeRuns(["0110", "1001", "0000"])).toBe("12/0121/");
});

it("draws each row as one square wave", () => {
	expect(createPath(["0110", "1001"])).toBe("M0 0h1v1h2v-1zM0 1h0v1h1v-1h2v1h1v-1z");
});

it("draws a run as wide as the largest QR code", () => {
	expect(createPath(["1".repeat(177)])).toBe("M0 0h0v1h177v-1z");
});
