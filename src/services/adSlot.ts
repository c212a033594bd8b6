import type { ComponentType } from "react";

/** Neither the loader nor the banner takes an argument, so no card content can reach an ad. */
export type AdSlot = {
	/** Resolves to null, or rejects, when there is no ad to show. */
	loadBanner(): Promise<ComponentType | null>;
};

/** The release build has no ad SDK. */
export const emptyAdSlot: AdSlot = { loadBanner: () => Promise.resolve(null) };
