import { createElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { AdSlot } from "@/services/adSlot";
import { useColors } from "@/theme/ThemeContext";
import type { DevStore } from "./devStore";

/** Longer than the app's timeout for an ad. */
const SLOW_RESPONSE_DELAY_MS = 10_000;

function PlaceholderBanner() {
	const backgroundColor = useColors().surfaceMuted;
	const style = {
		width: 320,
		maxWidth: "90%",
		height: 50,
		borderRadius: 12,
		justifyContent: "center",
	} as const;
	const label = createElement(
		Text,
		{ variant: "sectionLabel", tone: "textSecondary", isCentered: true },
		"Ad",
	);
	return createElement(View, { testID: "ad-banner", style: [style, { backgroundColor }] }, label);
}

function ThrowingBanner(): never {
	throw new Error("adMode is throwing");
}

export function createFakeAdSlot(devStore: DevStore): AdSlot {
	return {
		async loadBanner() {
			const mode = devStore.getState().adMode;
			if (mode === "none") return null;
			if (mode === "offline" || mode === "refused") throw new Error(`adMode is ${mode}`);
			if (mode === "slow")
				await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
			return mode === "throwing" ? ThrowingBanner : PlaceholderBanner;
		},
	};
}
