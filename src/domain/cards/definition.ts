import type { CardType, Payload } from "./cardSchema";
import type { Input } from "./inputSchema";
import type { ValidationReport } from "./validation";

export type ValueLabel =
	| "network"
	| "password"
	| "contactName"
	| "org"
	| "title"
	| "phone"
	| "secondPhone"
	| "email"
	| "address"
	| "url"
	| "text"
	| "subject"
	| "body"
	| "payee"
	| "iban"
	| "upiId"
	| "pixKey"
	| "amount"
	| "reference"
	| "printedNumber"
	| "pin"
	| "note";

/** Something to read out or copy. It is omitted when `value` is absent or empty. */
export type LabelledValue = {
	label: ValueLabel;
	/** As a person would type it. */
	value: string | undefined;
	/** Shown in place of `value`, such as with its digits grouped. */
	displayValue?: string;
	isSecret?: boolean;
};

/** The rules of one card type. */
export type CardTypeDefinition<Type extends CardType> = {
	/** The editor's initial values. */
	emptyInput: Input<Type>;
	/** The editor's values for a saved payload, where they differ from it. */
	createInput?(payload: Payload<Type>): Partial<Input<Type>>;
	/** Whether a change of `field` makes the rules apply to every field again. */
	affectsOtherFields?(field: keyof Input<Type>): boolean;
	/** Adds errors and notices to `report`. The result is meaningful only when it adds no error. */
	normalize(input: Input<Type>, report: ValidationReport): Payload<Type>;
	/** Returns the text that a scanner reads. It must not change for a payload that was saved. */
	encode(payload: Payload<Type>): string;
	/** Returns the text that best identifies the content. */
	summarize(payload: Payload<Type>): string;
	/** Absent for free text, which can hold a secret. `input` may be incomplete. */
	suggestName?(input: Input<Type>): string;
	/** What search covers besides `listValues`. */
	listSearchTerms?(payload: Payload<Type>): (string | undefined)[];
	listValues(payload: Payload<Type>): LabelledValue[];
};
