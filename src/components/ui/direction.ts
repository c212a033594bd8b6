import { createContext, useContext } from "react";

/** The direction of the app's language, which need not be that of the system's. */
export const DirectionContext = createContext<"ltr" | "rtl">("ltr");

export function useIsRightToLeft(): boolean {
	return useContext(DirectionContext) === "rtl";
}

/** Keeps a number's groups, or a password's characters, in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
	return `\u2066${text}\u2069`;
}
