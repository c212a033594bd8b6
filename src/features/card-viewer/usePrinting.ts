import { useTranslation } from "react-i18next";
import { getValueLabel } from "@/components/cards/valueLabels";
import { useToast } from "@/components/ui/Toast";
import { groupDigits } from "@/domain/cards/barcode";
import type { Card } from "@/domain/cards/cardSchema";
import { getBarcodeNumber, listCardValues } from "@/domain/cards/description";
import { useServices } from "@/stores/AppContext";
import { createSignHtml, type SignLine } from "./signHtml";

/** Returns a function that opens the print dialog with the card's sign. */
export function usePrinting(card: Card): (includesSecrets: boolean) => Promise<void> {
	const { t, i18n } = useTranslation();
	const services = useServices();
	const showToast = useToast();

	function listLines(includesSecrets: boolean): SignLine[] {
		const number = getBarcodeNumber(card);
		const numberLines = number
			? [{ label: "", text: groupDigits(number, card.symbol.format), isLiteral: true }]
			: [];
		const valueLines = listCardValues(card)
			// A note is for the card's owner, and a sign is for everyone.
			.filter(({ label, isSecret }) => label !== "note" && (includesSecrets || !isSecret))
			.map((value) => ({
				label: getValueLabel(value, t),
				text: value.displayValue ?? value.value,
				isLiteral: value.isSecret === true || value.displayValue !== undefined,
			}));
		return [...numberLines, ...valueLines];
	}

	return async (includesSecrets) => {
		const html = createSignHtml({
			card,
			instruction: t(`types.${card.type}.signLine`),
			lines: listLines(includesSecrets),
			language: i18n.language,
			direction: i18n.dir(),
		});
		await services.printer.printHtml(html).catch(() => showToast(t("viewer.printFailed")));
	};
}
