import { EDITOR_STATES } from "./editorStates";
import { IMPORT_STATES } from "./importStates";
import { LIST_STATES } from "./listStates";
import type { ScreenStates } from "./screenState";
import { SETTINGS_STATES } from "./settingsStates";
import { VIEWER_STATES } from "./viewerStates";
import { WIDGET_STATES } from "./widgetStates";

/** Every screen and state, for the screenshots and the accessibility scan. */
export const SCREEN_STATES: ScreenStates = {
	...LIST_STATES,
	...EDITOR_STATES,
	...VIEWER_STATES,
	...WIDGET_STATES,
	...SETTINGS_STATES,
	...IMPORT_STATES,
};
