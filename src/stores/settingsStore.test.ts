import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createTestStores } from "@/test/createTestStores";

const getSettings = (stores) => stores.settings.getState().settings;

it("starts with the defaults", () => {
	expect(getSettings(createTestStores())).toEqual(DEFAULT_SETTINGS);
});

it("stores a change beside the earlier ones", () => {
	const stores = createTestStores({ settings: { appearance: "dark" } });

	stores.settings.getState().updateSettings({ hasHaptics: false });

	expect(getSettings(stores.restartStores())).toMatchObject({
		appearance: "dark",
		hasHaptics: false,
	});
});

it("does not show a colour that it could not store", () => {
	const stores = createTestStores({ dev: { isDiskFull: true } });

	stores.settings.getState().updateSettings({ defaultFg: "#0000FF" });

	expect(getSettings(stores)).toEqual(DEFAULT_SETTINGS);
});

it("gives a setting that an earlier release did not store its default", () => {
	const stores = createTestStores({ settings: { isWidgetHintDismissed: undefined } });

	expect(getSettings(stores).isWidgetHintDismissed).toBe(false);
});
