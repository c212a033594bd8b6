import { printAsync } from "expo-print";
import { devicePrinter } from "./printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

it("prints at the page's own text size, whatever the system's font scale", async () => {
	await devicePrinter.printHtml("<p>Sign</p>");

	expect(printAsync).toHaveBeenCalledWith({ html: "<p>Sign</p>", textZoom: 100 });
});
