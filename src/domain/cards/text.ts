import { z } from "zod";
import type { CardTypeDefinition } from "./definition";
import { checkRequiredText } from "./validation";

export const MAX_TEXT_LENGTH = 1000;

const schema = z.object({ text: z.string() });

export type TextPayload = z.infer<typeof schema>;

export const textDefinition: CardTypeDefinition<TextPayload> = {
	schema,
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
};
