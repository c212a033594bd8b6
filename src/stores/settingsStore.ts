import { createStore } from "zustand/vanilla";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { settingsSchema } from "@/domain/settingsSchema";
import type { Persistence, WriteResult } from "./storage/persistence";

export type SettingsState = {
	settings: Settings;
	updateSettings(changes: Partial<Settings>): WriteResult;
};

export function createSettingsStore(persistence: Persistence) {
	const stored = persistence.openList("settings", {
		migrations: [],
		parse: (record) => settingsSchema.safeParse(record).data,
		isSalvageable: true,
	});

	return createStore<SettingsState>((set, get) => ({
		settings: { ...DEFAULT_SETTINGS, ...stored.getRecords()[0] },
		updateSettings(changes) {
			const settings = { ...get().settings, ...changes };
			const result = stored.save([settings]);
			if (result === "saved") set({ settings });
			return result;
		},
	}));
}
