import { PortalProvider } from "@gorhom/portal";
import {
	createContext,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useMemo,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";

type BackHandler = () => void;

type ScreenScopeValue = {
	isVisible: boolean;
	setBackHandlers(update: (handlers: BackHandler[]) => BackHandler[]): void;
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
	const [backHandlers, setBackHandlers] = useState<BackHandler[]>([]);
	const [sheetCount, setSheetCount] = useState(0);
	const value = useMemo(() => ({ isVisible, setBackHandlers, setSheetCount }), [isVisible]);
	const latestHandler = backHandlers.at(-1);

	useEffect(() => {
		if (!isVisible || !latestHandler) return;
		return subscribeToBack(() => {
			latestHandler();
			return true;
		});
	}, [isVisible, subscribeToBack, latestHandler]);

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

/** Handles Android's Back while the caller is mounted and `isEnabled`. The latest to become so wins. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
	const { setBackHandlers } = useScreenScope();
	const handleBack = useEffectEvent(onBack);
	// A layout effect, so that no frame shows the caller while Back would still leave the screen.
	useLayoutEffect(() => {
		if (!isEnabled) return;
		const handler = () => handleBack();
		setBackHandlers((handlers) => [...handlers, handler]);
		return () => setBackHandlers((handlers) => handlers.filter((other) => other !== handler));
	}, [setBackHandlers, isEnabled]);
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
