import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenFooter, screenStyles } from "@/components/ui/Screen";
import { useBackHandler, useIsScreenVisible } from "@/components/ui/ScreenScope";
import { Text } from "@/components/ui/Text";
import { BLACK, WHITE } from "@/domain/colors";
import { preloadScanModules } from "@/domain/scanning/preload";
import type { CameraPreviewProps } from "@/services/appServices";
import { useServices } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";

// The controls lie over the camera image, so they do not follow the theme.
const OVERLAY_COLORS = {
	background: "rgba(0, 0, 0, 0.65)",
	content: WHITE,
	border: "rgba(255, 255, 255, 0.25)",
};
const ACTIVE_COLORS = { background: WHITE, content: BLACK };
const CORNER_BRACKETS =
	"M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78";

/** Lets the camera start first. The user is still aiming. */
const PRELOAD_DELAY_MS = 500;

type ViewfinderProps = Omit<CameraPreviewProps, "isTorchOn"> & { onPhoto(): void; onClose(): void };

export function Viewfinder({ onPhoto, onClose, ...cameraProps }: ViewfinderProps) {
	const { t } = useTranslation();
	const { CameraPreview } = useServices().scanner;
	const isVisible = useIsScreenVisible();
	const [isTorchOn, setIsTorchOn] = useState(false);
	useBackHandler(onClose);
	useEffect(() => {
		const timer = setTimeout(preloadScanModules, PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<Screen background={{ color: BLACK, isDark: true }}>
			{isVisible && <CameraPreview isTorchOn={isTorchOn} {...cameraProps} />}
			<View style={[screenStyles.column, styles.toolbar]}>
				<IconButton
					icon="close"
					label={t("common.close")}
					colors={OVERLAY_COLORS}
					onPress={onClose}
				/>
				<IconButton
					icon="torch"
					label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
					colors={isTorchOn ? ACTIVE_COLORS : OVERLAY_COLORS}
					onPress={() => setIsTorchOn(!isTorchOn)}
				/>
			</View>
			<View style={styles.center}>
				<View aria-hidden style={styles.brackets}>
					<Svg width="100%" height="100%" viewBox="0 0 100 100">
						<Path
							d={CORNER_BRACKETS}
							fill="none"
							stroke={WHITE}
							strokeWidth={1.6}
							strokeLinecap="round"
						/>
					</Svg>
				</View>
				<Text variant="compactButton" isCentered style={styles.instruction}>
					{t("scan.instruction")}
				</Text>
			</View>
			<ScreenFooter>
				<Button
					label={t("scan.fromPhoto")}
					icon="photo"
					variant="secondary"
					colors={OVERLAY_COLORS}
					onPress={onPhoto}
				/>
			</ScreenFooter>
		</Screen>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		height: SIZES.header,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
	},
	center: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 20,
		paddingHorizontal: SIZES.screenMargin,
		pointerEvents: "none",
	},
	brackets: { width: 250, height: 250, flexShrink: 1 },
	instruction: {
		paddingHorizontal: 16,
		paddingVertical: 8,
		borderRadius: 18,
		color: WHITE,
		backgroundColor: OVERLAY_COLORS.background,
	},
});
