import { __iconData as barcode } from "lucide-react-native/icons/barcode";
import { __iconData as url } from "lucide-react-native/icons/link";
import { __iconData as email } from "lucide-react-native/icons/mail";
import { __iconData as phone } from "lucide-react-native/icons/phone";
import { __iconData as ticket } from "lucide-react-native/icons/ticket";
import { __iconData as text } from "lucide-react-native/icons/type";
import { __iconData as contact } from "lucide-react-native/icons/user";
import { __iconData as payment } from "lucide-react-native/icons/wallet";
import { __iconData as wifi } from "lucide-react-native/icons/wifi";
import type { CardIcon } from "@/domain/cards/description";

const ICON_DATA = { barcode, contact, email, payment, phone, text, ticket, url, wifi };

/** The card's icon as markup, because the sign is HTML and cannot hold the app's icon components. */
export function createIconSvg(icon: CardIcon): string {
	const shapes = ICON_DATA[icon].node.map(([tag, { key: _key, ...attributes }]) => {
		const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
		return `<${tag} ${pairs.join(" ")}/>`;
	});
	return `<svg class="icon" viewBox="0 0 24 24">${shapes.join("")}</svg>`;
}
