import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CodeThumbnail } from "@/components/cards/CodeThumbnail";
import { ColorFields, ContrastWarning } from "@/components/cards/ColorFields";
import { getSampleSymbol } from "@/components/cards/sampleSymbols";
import { Button } from "@/components/ui/Button";
import { FormPage } from "@/components/ui/FormPage";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useSettingsUpdate } from "@/components/useWriteFeedback";
import { parseCardColors } from "@/domain/colors";
import { useSettings } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";

/** Only Save stores the colours: on the way to six hex digits, three are valid too. */
export function DefaultColorsScreen({ onClose }: { onClose(): void }) {
	const { t } = useTranslation();
	const updateSettings = useSettingsUpdate();
	const { defaultFg, defaultBg } = useSettings();
	const storedColors = { fgColor: defaultFg, bgColor: defaultBg };
	const [typedColors, setTypedColors] = useState(storedColors);
	const colors = parseCardColors(typedColors);

	function saveColors() {
		if (colors && updateSettings({ defaultFg: colors.fgColor, defaultBg: colors.bgColor }))
			onClose();
	}

	return (
		<Screen>
			<ScreenHeader title={t("settings.defaultColors")} onBack={onClose} />
			<FormPage
				footer={<Button label={t("editor.save")} isDisabled={!colors} onPress={saveColors} />}
			>
				<View style={styles.sample}>
					<CodeThumbnail
						code={{ ...(colors ?? storedColors), symbol: getSampleSymbol("QR") }}
						size={132}
					/>
				</View>
				<ColorFields value={typedColors} onChange={setTypedColors} />
				{colors && <ContrastWarning colors={colors} />}
			</FormPage>
		</Screen>
	);
}

const styles = StyleSheet.create({ sample: { alignItems: "center", paddingVertical: SIZES.gap } });
