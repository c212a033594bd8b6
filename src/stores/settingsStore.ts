import { createStore } from "zustand/vanilla";
import { type Settings, settingsSchema } from "@/domain/settings";
import type { Persistence } from "./persistence";

export type SettingsState = {
	settings: Settings;
	/** Applies `changes` at once. Returns false if they could not be stored for the next start. */
	updateSettings(changes: Partial<Settings>): boolean;
};

export function createSettingsStore(persistence: Persistence) {
	const stored = persistence.loadValue("settings", settingsSchema, settingsSchema.parse({}));

	return createStore<SettingsState>((set, get) => ({
		settings: stored.initialValue,
		updateSettings(changes) {
			const settings = { ...get().settings, ...changes };
			set({ settings });
			return stored.save(settings);
		},
	}));
}
