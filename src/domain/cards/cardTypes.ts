import { barcodeDefinition } from "./barcode";
import type { CardType } from "./cardSchema";
import { contactDefinition } from "./contact";
import type { CardTypeDefinition } from "./definition";
import { emailDefinition } from "./email";
import { paymentDefinition } from "./payment";
import { phoneDefinition } from "./phone";
import { textDefinition } from "./text";
import { urlDefinition } from "./url";
import { wifiDefinition } from "./wifi";

/** In the order of the type picker. The mapped type correlates a generic type with its payload. */
export const DEFINITIONS: { [Type in CardType]: CardTypeDefinition<Type> } = {
	wifi: wifiDefinition,
	contact: contactDefinition,
	url: urlDefinition,
	text: textDefinition,
	email: emailDefinition,
	phone: phoneDefinition,
	payment: paymentDefinition,
	barcode: barcodeDefinition,
};

export const CARD_TYPES = Object.keys(DEFINITIONS) as [CardType, ...CardType[]];
