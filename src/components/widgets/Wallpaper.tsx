import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** Stands in for the home screen behind a widget preview, so that transparency is visible. */
export function Wallpaper() {
	const gradientId = useId();
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%">
				<Defs>
					<LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
						<Stop offset="0" stopColor="#3F7F8C" />
						<Stop offset="0.5" stopColor="#2B3D55" />
						<Stop offset="1" stopColor="#C47F58" />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}
