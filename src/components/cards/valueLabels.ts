import type { TFunction } from "i18next";
import type { CardValue } from "@/domain/cards/description";

export function getValueLabel({ label }: CardValue, t: TFunction): string {
	return typeof label === "string" ? t(`values.${label}`) : label.text;
}
