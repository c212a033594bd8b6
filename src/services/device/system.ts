import { randomUUID } from "expo-crypto";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, AppState, BackHandler, Linking } from "react-native";
import type { HapticEffect, System } from "../appServices";

/** These constants exist from API 24, and need no VIBRATE permission. */
const HAPTIC_NAMES: Record<HapticEffect, keyof typeof AndroidHaptics> = {
	confirm: "Context_Click",
	longPress: "Long_Press",
	tick: "Clock_Tick",
};

/** For cosmetic calls, which reject when there is no Activity. */
function ignoreRejection(promise: Promise<unknown>): void {
	promise.catch(() => {});
}

export const deviceSystem: System = {
	isForeground: () => AppState.currentState === "active",
	subscribeToForeground(listener) {
		const subscription = AppState.addEventListener("change", listener);
		return () => subscription.remove();
	},
	subscribeToBack(handler) {
		const subscription = BackHandler.addEventListener("hardwareBackPress", handler);
		return () => subscription.remove();
	},
	getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
	getRegionCode: () => getLocales()[0].regionCode,
	applyTheme(appearance, backgroundColor) {
		Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
		ignoreRejection(setBackgroundColorAsync(backgroundColor));
	},
	openAppSettings: () => ignoreRejection(Linking.openSettings()),
	playHaptic: (effect) =>
		ignoreRejection(performAndroidHapticsAsync(AndroidHaptics[HAPTIC_NAMES[effect]])),
	createUuid: () => randomUUID(),
};
