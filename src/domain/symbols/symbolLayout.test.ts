import { readFileSync } from "node:fs";
import { layOutSymbol } from "./symbolLayout";

const vectors = readFileSync(`${__dirname}/symbolLayout.vectors.csv`, "utf8")
	.trim()
	.split(/\r?\n/)
	.slice(1);

it.each(vectors)("lays out the vector %s", (vector) => {
	const [columnCount, quietZoneLeft, quietZoneRight, width, moduleSize, offset] = vector
		.split(",")
		.map(Number);

	const layout = layOutSymbol({ columnCount, quietZoneLeft, quietZoneRight }, width);

	expect(layout).toEqual(
		moduleSize
			? { moduleSize: expect.closeTo(moduleSize, 4), offset: expect.closeTo(offset, 4) }
			: null,
	);
});
