import { PortalProvider } from "@gorhom/portal";
import {
	createContext,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useMemo,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";

type ScreenScopeValue = {
	isVisible: boolean;
	/** The last handler receives Back. */
	backHandlers: (() => void)[];
	setSheetCount(update: (count: number) => number): void;
};

const ScreenScopeContext = createContext<ScreenScopeValue | null>(null);

type ScreenScopeProps = {
	/** The screen is on top of its stack and its Activity is in the foreground. */
	isVisible: boolean;
	subscribeToBack(handler: () => boolean): () => void;
	children: ReactNode;
};

/**
 * Confines Back handling and sheets to one screen. Both Activities share React Native's list of
 * Back handlers, and a widget tap can put the viewer above a screen whose sheet is open.
 */
export function ScreenScope({ isVisible, subscribeToBack, children }: ScreenScopeProps) {
	const [backHandlers] = useState<(() => void)[]>([]);
	const [sheetCount, setSheetCount] = useState(0);
	const value = useMemo(
		() => ({ isVisible, backHandlers, setSheetCount }),
		[isVisible, backHandlers],
	);

	useEffect(() => {
		if (!isVisible) return;
		return subscribeToBack(() => {
			const handler = backHandlers.at(-1);
			handler?.();
			return handler !== undefined;
		});
	}, [isVisible, subscribeToBack, backHandlers]);

	return (
		<ScreenScopeContext value={value}>
			<PortalProvider>
				<View aria-hidden={sheetCount > 0} collapsable={false} style={styles.content}>
					{children}
				</View>
			</PortalProvider>
		</ScreenScopeContext>
	);
}

function useScreenScope(): ScreenScopeValue {
	const scope = useContext(ScreenScopeContext);
	if (!scope) throw new Error("ScreenScopeContext has no provider");
	return scope;
}

/** True outside any scope, as on the crash screen. */
export function useIsScreenVisible(): boolean {
	return useContext(ScreenScopeContext)?.isVisible ?? true;
}

/** Handles Android's Back while the caller is mounted. The most recently mounted caller wins. */
export function useBackHandler(onBack: () => void): void {
	const { backHandlers } = useScreenScope();
	const handleBack = useEffectEvent(onBack);
	useEffect(() => {
		const handler = () => handleBack();
		backHandlers.push(handler);
		return () => {
			backHandlers.splice(backHandlers.indexOf(handler), 1);
		};
	}, [backHandlers]);
}

/** Hides the screen's content from TalkBack while the caller is mounted. */
export function useModalFocus(): void {
	const { setSheetCount } = useScreenScope();
	useEffect(() => {
		setSheetCount((count) => count + 1);
		return () => setSheetCount((count) => count - 1);
	}, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
