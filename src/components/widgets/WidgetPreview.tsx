import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { WidgetEntry } from "@/domain/widgets/snapshot";
import { layOutCode, type WidgetDimensions } from "@/domain/widgets/widgetLayout";
import { WidgetCodePreview } from "./WidgetCodePreview";
import { WidgetCoverPreview, WidgetMessagePreview } from "./WidgetPanelPreview";

type WidgetPreviewProps = {
	/** Undefined for a widget that has no binding. */
	entry: WidgetEntry | undefined;
	/** The launcher's cell. The preview is as large as what the widget draws in it. */
	dimensions: WidgetDimensions;
};

/** Shows a snapshot entry as the home screen does. */
export function WidgetPreview({ entry, dimensions }: WidgetPreviewProps) {
	const { t } = useTranslation();
	const { scale: density, fontScale } = useWindowDimensions();
	const screen = { density, fontScale };

	if (entry?.state !== "code") {
		const state = entry?.state ?? "unbound";
		return (
			<WidgetMessagePreview
				icon={state === "locked" ? "lock" : "add"}
				text={t(`widget.states.${state}`)}
				dimensions={dimensions}
				screen={screen}
			/>
		);
	}

	const { code, isTransparent } = entry;
	const layout = layOutCode({ ...code, isTransparent }, dimensions, screen);
	return layout ? (
		<WidgetCodePreview entry={entry} layout={layout} density={density} />
	) : (
		<WidgetCoverPreview entry={entry} dimensions={dimensions} screen={screen} />
	);
}
