import { Pressable, StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { FONT_FAMILIES } from "@/theme/typography";
import type { DevState, DevStore } from "./devStore";

type DevButtonProps = {
	label: string;
	accessibilityLabel?: string;
	isSelected?: boolean;
	onPress(): void;
};

export function DevButton({
	label,
	accessibilityLabel = label,
	isSelected,
	onPress,
}: DevButtonProps) {
	return (
		<Pressable
			role="button"
			aria-label={accessibilityLabel}
			onPress={onPress}
			style={[styles.button, isSelected && styles.selectedButton]}
		>
			<DevText>{label}</DevText>
		</Pressable>
	);
}

export function DevText({ children }: { children: string }) {
	return <Text style={styles.text}>{children}</Text>;
}

export function DevRow({ children }: { children: React.ReactNode }) {
	return <View style={styles.row}>{children}</View>;
}

type DevSettingProps<Key extends keyof DevState> = {
	devStore: DevStore;
	label: string;
	stateKey: Key;
	options: readonly DevState[Key][];
};

export function DevSetting<Key extends keyof DevState>({
	devStore,
	label,
	stateKey,
	options,
}: DevSettingProps<Key>) {
	const value = useStore(devStore, (state) => state[stateKey]);
	return (
		<DevRow>
			<DevText>{label}</DevText>
			{options.map((option) => (
				<DevButton
					key={String(option)}
					label={String(option)}
					accessibilityLabel={`${label}: ${option}`}
					isSelected={option === value}
					onPress={() => devStore.setState({ [stateKey]: option })}
				/>
			))}
		</DevRow>
	);
}

const styles = StyleSheet.create({
	button: { paddingHorizontal: 9, paddingVertical: 6, borderRadius: 8, backgroundColor: "#3A3D42" },
	selectedButton: { backgroundColor: "#0A6B57" },
	text: { color: "#FFFFFF", fontFamily: FONT_FAMILIES.mono, fontSize: 12 },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
