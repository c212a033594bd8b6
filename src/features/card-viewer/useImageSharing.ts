import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui/Toast";
import { useServices } from "@/stores/AppContext";
import { createImageFileName } from "./imageFileName";

/** Render `ImageCapture` while `isSharing`. It captures once per mount, so a double tap shares once. */
export function useImageSharing(cardName: string) {
	const { t } = useTranslation();
	const { sharing } = useServices();
	const showToast = useToast();
	const [isSharing, setIsSharing] = useState(false);

	async function shareImage(image: Promise<string>) {
		try {
			await sharing.sharePng(createImageFileName(cardName), await image);
		} catch {
			showToast(t("viewer.shareFailed"));
		}
		setIsSharing(false);
	}

	return { isSharing, startSharing: () => setIsSharing(true), shareImage };
}
