import type { ConfigurationProps } from "@modules/code-widget";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import type { CardType } from "@/domain/cards/cardSchema";
import { CardEditorScreen } from "@/features/card-editor/CardEditorScreen";
import { CardTypeScreen } from "@/features/card-type/CardTypeScreen";
import { type UpgradeReason, UpgradeScreen } from "@/features/upgrade/UpgradeScreen";
import { WidgetConfigurationScreen } from "@/features/widget-configuration/WidgetConfigurationScreen";
import { useIsPro, useRemainingCardCount, useServices, useStores } from "@/stores/AppContext";
import { ActivityScope } from "./ActivityScope";
import { AppProviders } from "./AppProviders";
import type { AppRuntime } from "./runtime";

type Step =
	| { name: "cardChoice" | "cardType" }
	| { name: "cardEditor"; type: CardType }
	/** `next` replaces the step after a purchase. */
	| { name: "upgrade"; reason: UpgradeReason; next?: Step };

const CARD_CHOICE: Step = { name: "cardChoice" };
const CARD_TYPE: Step = { name: "cardType" };
const CARD_UPGRADE: Step = { name: "upgrade", reason: "cardLimit", next: CARD_TYPE };
const WIDGET_UPGRADE: Step = { name: "upgrade", reason: "widgetLimit" };

/** A plain stack of steps: a second NavigationContainer would take Back presses from the first. */
function ConfigurationFlow({ widgetId, sessionId, size, width, height }: ConfigurationProps) {
	const { widgetHost } = useServices();
	const { bindings, announcements } = useStores();
	const isPro = useIsPro();
	const canCreateCard = useRemainingCardCount() > 0;
	const [{ isOverLimit, emptyBinding }] = useState(() => {
		const { canBind, findEmptyBinding } = bindings.getState();
		return { isOverLimit: !canBind(widgetId), emptyBinding: findEmptyBinding() };
	});
	const substitute = isOverLimit && !isPro ? emptyBinding : undefined;
	const [steps, setSteps] = useState<Step[]>(
		isOverLimit && !substitute ? [CARD_CHOICE, WIDGET_UPGRADE] : [CARD_CHOICE],
	);

	function pushStep(step: Step) {
		// A hidden step's field would keep the keyboard open.
		Keyboard.dismiss();
		setSteps([...steps, step]);
	}

	const popStep = () => setSteps(steps.slice(0, -1));
	const finishConfiguration = (isConfirmed: boolean) =>
		widgetHost.finishConfiguration(sessionId, isConfirmed);

	// A purchase is confirmed, and the placement continues without another tap.
	const isUpgraded = isPro && steps.at(-1)?.name === "upgrade";
	useEffect(() => {
		if (!isUpgraded) return;
		announcements.getState().announce("purchased");
		setSteps((current) =>
			current.flatMap((step) => (step.name === "upgrade" ? (step.next ?? []) : step)),
		);
	}, [isUpgraded, announcements]);

	function renderStep(step: Step) {
		switch (step.name) {
			case "cardChoice":
				return (
					<WidgetConfigurationScreen
						key={substitute?.widgetId}
						widgetId={substitute?.widgetId ?? widgetId}
						size={substitute?.size ?? size}
						dimensions={!substitute && width > 0 && height > 0 ? { width, height } : undefined}
						isSubstitute={substitute !== undefined}
						onCreateCard={() => pushStep(canCreateCard ? CARD_TYPE : CARD_UPGRADE)}
						onUpgrade={() => pushStep(WIDGET_UPGRADE)}
						// Filling the other widget cancels the placement of this one.
						onFinish={(isConfirmed) => finishConfiguration(isConfirmed && !substitute)}
					/>
				);
			case "cardType":
				return (
					<CardTypeScreen
						onSelect={(type) => pushStep({ name: "cardEditor", type })}
						onClose={popStep}
					/>
				);
			case "cardEditor":
				return (
					<CardEditorScreen
						target={{ seed: { type: step.type } }}
						onSaved={() => setSteps([CARD_CHOICE])}
						onLimitReached={() => pushStep({ name: "upgrade", reason: "cardLimit" })}
						onDeleted={popStep}
						onClose={popStep}
					/>
				);
			case "upgrade":
				return (
					<UpgradeScreen
						reason={step.reason}
						onClose={
							step === WIDGET_UPGRADE && !substitute ? () => finishConfiguration(false) : popStep
						}
						onContinue={popStep}
					/>
				);
		}
	}

	// Lower steps stay mounted, so that they keep their input.
	return steps.map((step) => {
		const isOnTop = step === steps.at(-1);
		return (
			<View key={step.name} style={isOnTop ? styles.step : styles.hiddenStep}>
				<ActivityScope sessionId={sessionId} isOnTop={isOnTop}>
					{renderStep(step)}
				</ActivityScope>
			</View>
		);
	});
}

export function ConfigurationRoot({
	runtime,
	...props
}: ConfigurationProps & { runtime: AppRuntime }) {
	useEffect(runtime.start, []);
	return (
		<AppProviders runtime={runtime}>
			<KeyboardProvider>
				<ConfigurationFlow {...props} />
			</KeyboardProvider>
		</AppProviders>
	);
}

const styles = StyleSheet.create({ step: { flex: 1 }, hiddenStep: { display: "none" } });
