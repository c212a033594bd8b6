import { useStore } from "zustand";
import { createDeviceStorages } from "@/services/device/storage";
import { DevButton, DevRow, DevSetting, DevText } from "./DevControls";
import type { FakePhone } from "./fakePhone";
import { SCANNER_MODES } from "./scanner.fake";

const BOOLEANS = [false, true];

export function BrowserControls({ phone, closePanel }: { phone: FakePhone; closePanel(): void }) {
	const { devStore } = phone;
	const isBright = useStore(devStore, (state) => state.brightnessHolderCount > 0);

	function endProcess() {
		devStore.setState({ foreground: "launcher" });
		// The app first handles going to the background, as it does on a phone.
		setTimeout(() => location.reload());
	}

	function reinstallApp() {
		for (const storage of Object.values(createDeviceStorages())) storage.clearAll();
		devStore.setState({ foreground: "app", widgets: [], snapshotJson: null, shortcuts: [] });
		location.reload();
	}

	const actions = {
		"Press Back": phone.pressBack,
		"Press Home": () => devStore.setState({ foreground: "launcher" }),
		"End process": endProcess,
		Reinstall: reinstallApp,
	};

	return (
		<>
			<DevRow>
				{Object.entries(actions).map(([label, runAction]) => (
					<DevButton
						key={label}
						label={label}
						onPress={() => {
							closePanel();
							runAction();
						}}
					/>
				))}
			</DevRow>
			<DevText>{isBright ? "Brightness 100%, kept awake" : "Brightness 30%, may sleep"}</DevText>
			<DevSetting
				devStore={devStore}
				label="Scanner"
				stateKey="scannerMode"
				options={SCANNER_MODES}
			/>
			<DevSetting
				devStore={devStore}
				label="Launcher can pin"
				stateKey="isPinSupported"
				options={BOOLEANS}
			/>
			<DevSetting devStore={devStore} label="Disk full" stateKey="isDiskFull" options={BOOLEANS} />
			<DevSetting
				devStore={devStore}
				label="Widget host fails"
				stateKey="isWidgetHostFailing"
				options={BOOLEANS}
			/>
			<DevSetting
				devStore={devStore}
				label="Sharing fails"
				stateKey="isSharingFailing"
				options={BOOLEANS}
			/>
		</>
	);
}
