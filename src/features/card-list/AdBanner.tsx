import { type ComponentType, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import type { AdSlot } from "@/services/adSlot";
import { awaitWithTimeout } from "@/services/timeout";
import { useServices } from "@/stores/AppContext";

/** A later banner would move the list while the user is already using it. */
const AD_TIMEOUT_MS = 3000;

async function loadBanner(adSlot: AdSlot): Promise<ComponentType | null> {
	try {
		return await awaitWithTimeout(adSlot.loadBanner(), AD_TIMEOUT_MS);
	} catch {
		return null;
	}
}

/** Takes no space unless there is a banner. It asks again whenever the list comes into view. */
export function AdBanner() {
	const { adSlot } = useServices();
	const isVisible = useIsScreenVisible();
	const [Banner, setBanner] = useState<ComponentType | null>(null);

	useEffect(() => {
		if (!isVisible) return;
		let isCurrent = true;
		loadBanner(adSlot).then((banner) => isCurrent && setBanner(() => banner));
		return () => {
			isCurrent = false;
		};
	}, [adSlot, isVisible]);

	return (
		Banner && (
			<ErrorBoundary renderFallback={() => null}>
				<View style={styles.slot}>
					<Banner />
				</View>
			</ErrorBoundary>
		)
	);
}

const styles = StyleSheet.create({ slot: { alignItems: "center", paddingVertical: 8 } });
