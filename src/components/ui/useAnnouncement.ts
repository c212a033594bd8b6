import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has TalkBack speak `message` when it appears or changes. A new live region is not spoken. */
export function useAnnouncement(message: string | null): void {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
