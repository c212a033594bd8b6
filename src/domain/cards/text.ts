import { parseWifi } from "../scanning/parseWifi";
import type { CardTypeDefinition } from "./definition";
import { checkRequiredText } from "./validation";
import { wifiDefinition } from "./wifi";

export const MAX_TEXT_LENGTH = 1000;

export const textDefinition: CardTypeDefinition<"text"> = {
	emptyInput: { text: "" },
	normalize(input, report) {
		checkRequiredText(report, input.text, {
			field: "text",
			requiredCode: "textRequired",
			maxLength: MAX_TEXT_LENGTH,
		});
		return input;
	},
	encode: ({ text }) => text,
	summarize: ({ text }) => text,
	listValues({ text }) {
		// A pasted WiFi string is read out as a network and a password, without its escapes.
		const network = parseWifi(text);
		return network ? wifiDefinition.listValues(network) : [{ label: "text", value: text }];
	},
};
