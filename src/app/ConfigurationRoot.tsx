import type { ConfigurationProps } from "@modules/code-widget";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenScope } from "@/components/ui/ScreenScope";
import type { CardType } from "@/domain/cards/payload";
import { getNominalDimensions } from "@/domain/widgets/widgetSize";
import { CardEditorScreen } from "@/features/card-editor/CardEditorScreen";
import { CardTypeScreen } from "@/features/card-type/CardTypeScreen";
import { type UpgradeReason, UpgradeScreen } from "@/features/upgrade/UpgradeScreen";
import { WidgetConfigurationScreen } from "@/features/widget-configuration/WidgetConfigurationScreen";
import { useIsPro, useRemainingCardCount, useServices, useStores } from "@/stores/AppContext";
import { AppProviders } from "./AppProviders";
import type { AppRuntime } from "./runtime";
import { useIsActivityResumed } from "./useIsActivityResumed";

type Step =
	| { name: "cardChoice" | "cardType" }
	| { name: "cardEditor"; type: CardType }
	| { name: "upgrade"; reason: UpgradeReason };

const CARD_CHOICE: Step = { name: "cardChoice" };

/** A plain stack of steps: a second NavigationContainer would take Back presses from the first. */
function ConfigurationFlow({ widgetId, sessionId, size, width, height }: ConfigurationProps) {
	const { widgetHost, system } = useServices();
	const { bindings } = useStores();
	const isPro = useIsPro();
	const canCreateCard = useRemainingCardCount() > 0;
	const isResumed = useIsActivityResumed(sessionId);
	const [selectedCardId, setSelectedCardId] = useState<string | null>(null);
	const [stack, setStack] = useState<Step[]>(() =>
		bindings.getState().canBind(widgetId)
			? [CARD_CHOICE]
			: [CARD_CHOICE, { name: "upgrade", reason: "widgetLimit" }],
	);

	// A purchase continues the placement without another tap.
	const steps = isPro ? stack.filter((step) => step.name !== "upgrade") : stack;
	const pushStep = (step: Step) => setStack([...steps, step]);
	const popStep = () => setStack(steps.slice(0, -1));
	const finishConfiguration = (isConfirmed: boolean) =>
		widgetHost.finishConfiguration(sessionId, isConfirmed);

	function renderStep(step: Step) {
		switch (step.name) {
			case "cardChoice":
				return (
					<WidgetConfigurationScreen
						widgetId={widgetId}
						size={size}
						dimensions={width > 0 && height > 0 ? { width, height } : getNominalDimensions(size)}
						selectedCardId={selectedCardId}
						onSelectCard={setSelectedCardId}
						onCreateCard={() =>
							pushStep(
								canCreateCard ? { name: "cardType" } : { name: "upgrade", reason: "cardLimit" },
							)
						}
						onLimitReached={() => pushStep({ name: "upgrade", reason: "widgetLimit" })}
						onFinish={finishConfiguration}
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
						type={step.type}
						onSaved={(cardId) => {
							setSelectedCardId(cardId);
							setStack([CARD_CHOICE]);
						}}
						onLimitReached={() => pushStep({ name: "upgrade", reason: "cardLimit" })}
						onDeleted={popStep}
						onClose={popStep}
					/>
				);
			case "upgrade":
				return (
					<UpgradeScreen
						reason={step.reason}
						onClose={step.reason === "widgetLimit" ? () => finishConfiguration(false) : popStep}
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
				<ScreenScope isVisible={isOnTop && isResumed} subscribeToBack={system.subscribeToBack}>
					{renderStep(step)}
				</ScreenScope>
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
			<ConfigurationFlow {...props} />
		</AppProviders>
	);
}

const styles = StyleSheet.create({ step: { flex: 1 }, hiddenStep: { display: "none" } });
