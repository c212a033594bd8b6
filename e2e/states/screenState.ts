import type { InitialData } from "../../src/test/initialData";
import type { AppDriver } from "../support/AppDriver";

export type ScreenState = {
	data?: InitialData;
	open?(app: AppDriver): Promise<unknown>;
	/** Text that shows that the state has been reached. */
	text: string | RegExp;
	/** Also captured in landscape, at tablet width and in other languages. */
	isMain?: boolean;
};

export type ScreenStates = Record<string, ScreenState>;

/** What the "crash" state logs. */
export const PROVOKED_ERROR = /scannerMode is throwing/;

/** Long enough for a sheet or a toast to finish its animation. */
const ANIMATION_MS = 500;

export function tapButtons(...names: string[]) {
	return (app: AppDriver) => app.tapButtons(...names);
}

export async function openScreenState(app: AppDriver, state: ScreenState, fontScale = 1) {
	await app.startApp({ ...state.data, dev: { ...state.data?.dev, fontScale } });
	await state.open?.(app);
	await app.getText(state.text).first().waitFor();
	await app.page.waitForTimeout(ANIMATION_MS);
	await app.page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' });
}
