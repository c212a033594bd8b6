import { useStore } from "zustand";
import { createDeviceStorages } from "@/services/device/storage";
import { DevButton, DevRow, DevSetting, DevText } from "./DevControls";
import { SCANNER_MODES } from "./devStore";
import type { FakePhone } from "./fakePhone";
import { chooseFile } from "./files.fake";

const SHARED_LINK = "https://example.com/menu";

/** Android's largest setting. */
const MAX_FONT_SCALE = 2;

const SWITCHES = [
	["Launcher can pin", "isPinSupported"],
	["Disk full", "isDiskFull"],
	["Widget host fails", "isWidgetHostFailing"],
	["Sharing fails", "isSharingFailing"],
	["File picker fails", "isFilePickerFailing"],
] as const;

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

	function toggleFontScale() {
		devStore.setState(({ fontScale }) => ({ fontScale: fontScale === 1 ? MAX_FONT_SCALE : 1 }));
		location.reload();
	}

	async function shareChosenFile() {
		const file = await chooseFile();
		if (file) phone.shareFile(file);
	}

	const actions = {
		"Press Back": phone.pressBack,
		"Press Home": () => devStore.setState({ foreground: "launcher" }),
		"End process": endProcess,
		Reinstall: reinstallApp,
		"Font scale 100% / 200%": toggleFontScale,
		"Share a link": () => phone.shareText(SHARED_LINK),
		"Share a file": shareChosenFile,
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
			{SWITCHES.map(([label, stateKey]) => (
				<DevSetting
					key={stateKey}
					devStore={devStore}
					label={label}
					stateKey={stateKey}
					options={[false, true]}
				/>
			))}
		</>
	);
}
