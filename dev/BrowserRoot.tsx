import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppProviders } from "@/app/AppProviders";
import { ConfigurationRoot } from "@/app/ConfigurationRoot";
import { MainRoot } from "@/app/MainRoot";
import type { AppRuntime } from "@/app/runtime";
import { BrowserControls } from "./BrowserControls";
import { DevPanel } from "./DevPanel";
import { FakeHomeScreen } from "./FakeHomeScreen";
import { FakePrintDialog } from "./FakePrintDialog";
import { FakeShareSheet } from "./FakeShareSheet";
import type { FakePhone } from "./fakePhone";

/** Shows one of the two Activities or the home screen, as a phone does. Escape is Back. */
export function BrowserRoot({ runtime, phone }: { runtime: AppRuntime; phone: FakePhone }) {
	// Android has the fonts embedded; a browser has to load them.
	const [hasFonts] = useFonts({
		Geist_400Regular,
		Geist_500Medium,
		Geist_600SemiBold,
		GeistMono_400Regular,
	});
	const foreground = useStore(phone.devStore, (state) => state.foreground);
	const configuration = useStore(phone.devStore, (state) => state.configuration);
	const [isMainStarted, setIsMainStarted] = useState(false);
	if (foreground === "app" && !isMainStarted) setIsMainStarted(true);

	useEffect(() => {
		const handleKey = (event: KeyboardEvent) => event.key === "Escape" && phone.pressBack();
		window.addEventListener("keydown", handleKey, true);
		return () => window.removeEventListener("keydown", handleKey, true);
	}, [phone]);

	if (!hasFonts) return null;
	const getLayerStyle = (layer: typeof foreground) =>
		layer === foreground ? styles.fill : styles.hidden;
	return (
		// react-native-web resolves start and end by the nearest `dir`, and not by the direction style.
		<View {...{ dir: runtime.i18n.dir() }} style={styles.fill}>
			<View style={getLayerStyle("app")}>{isMainStarted && <MainRoot runtime={runtime} />}</View>
			<View style={getLayerStyle("configuration")}>
				{configuration && (
					<ConfigurationRoot key={configuration.sessionId} runtime={runtime} {...configuration} />
				)}
			</View>
			{foreground === "launcher" && (
				<AppProviders runtime={runtime}>
					<FakeHomeScreen phone={phone} />
				</AppProviders>
			)}
			<FakeShareSheet devStore={phone.devStore} />
			<FakePrintDialog devStore={phone.devStore} />
			<DevPanel
				devStore={phone.devStore}
				renderControls={(closePanel) => <BrowserControls phone={phone} closePanel={closePanel} />}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	hidden: { display: "none" },
});
