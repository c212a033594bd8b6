import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { LOGO } from "@/theme/logo";

export function Logo({ size }: { size: number }) {
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 32 32">
				<Rect width={32} height={32} rx={LOGO.backgroundRadius} fill={LOGO.backgroundColor} />
				{LOGO.outlines.map((outline) => (
					<Rect
						key={`${outline.x},${outline.y}`}
						{...outline}
						fill="none"
						stroke={LOGO.outlineColor}
						strokeWidth={LOGO.outlineWidth}
					/>
				))}
				<Rect {...LOGO.tile} fill={LOGO.tileColor} />
			</Svg>
		</View>
	);
}
