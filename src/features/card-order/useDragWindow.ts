import { useCallback, useState } from "react";
import type { ViewToken } from "react-native";

/** In screens of rows that stay mounted, centred on the visible one. */
const BASE_WINDOW_SIZE = 5;

type Drag = { index: number; screenDistance: number };

/**
 * A dragged row keeps its position in the list, and the list unmounts rows that are far from the
 * visible ones. This widens the list's window for as far as the drag has scrolled.
 */
export function useDragWindow() {
	const [drag, setDrag] = useState<Drag | null>(null);

	// FlatList requires this callback to keep its identity.
	const onViewableItemsChanged = useCallback(
		({ viewableItems }: { viewableItems: ViewToken[] }) => {
			const firstIndex = viewableItems[0]?.index;
			if (typeof firstIndex !== "number") return;
			setDrag(
				(current) =>
					current && {
						...current,
						screenDistance:
							Math.abs(current.index - firstIndex) / Math.max(1, viewableItems.length - 2),
					},
			);
		},
		[],
	);

	return {
		windowSize: BASE_WINDOW_SIZE + 2 * Math.ceil(drag?.screenDistance ?? 0),
		onViewableItemsChanged,
		startDrag: (index: number) => setDrag({ index, screenDistance: 0 }),
		endDrag: () => setDrag(null),
	};
}
