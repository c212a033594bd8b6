import type { ScannerMode } from "../../dev/devStore";
import { serializeBackup } from "../../src/domain/backup/backupFile";
import {
	CATIMA_SAMPLE_ROWS,
	createCatimaZip,
	createEncryptedZip,
	createPkpass,
} from "../../src/test/importSamples";
import { CARDS, FULL_DATA, PRO_DATA } from "./sampleCards";
import { type ScreenState, type ScreenStates, tapButtons } from "./screenState";

const BACKUP_TEXT = serializeBackup(CARDS.slice(0, 5)) ?? "";

function createPhotoState(
	scannerMode: ScannerMode,
	text: string,
	...buttonNames: string[]
): ScreenState {
	return {
		data: { dev: { scannerMode } },
		open: tapButtons("Create", "From a photo", ...buttonNames),
		text,
	};
}

export const IMPORT_STATES: ScreenStates = {
	"scan-viewfinder": {
		open: tapButtons("Create", "Scan a code"),
		text: "Point at a QR code or barcode",
		isMain: true,
	},
	"scan-denied": {
		data: { dev: { scannerMode: "denied" } },
		open: tapButtons("Create", "Scan a code"),
		text: "Camera access is off",
	},
	"scan-ticket": { ...createPhotoState("ticket", "Same content"), isMain: true },
	"scan-barcode": createPhotoState("barcode", "Same content"),
	"scan-replace": createPhotoState("saeWifi", "Replace the original code?", "Content"),
	"scan-codabar": createPhotoState("codabar", "A … A"),
	"scan-several": createPhotoState("several", "Which code?"),
	"scan-no-code": createPhotoState("noCode", "No code found"),
	"scan-unsupported": createPhotoState("unsupported", "MaxiCode isn’t supported"),
	"scan-unavailable": createPhotoState("unavailable", "Scanner unavailable"),
	"scan-too-long": createPhotoState("tooLong", "This code is too long"),
	crash: {
		data: { dev: { scannerMode: "throwing" } },
		open: tapButtons("Create", "Scan a code"),
		text: "Something went wrong",
	},
	"import-review": {
		data: { isPro: true },
		open: (app) => app.importFile(createCatimaZip()),
		text: "5 new cards",
		isMain: true,
	},
	"import-pass": { open: (app) => app.importFile(createPkpass()), text: "Imported code" },
	"import-nothing-new": {
		data: PRO_DATA,
		open: (app) => app.importFile(BACKUP_TEXT),
		text: "Nothing new to add",
	},
	"import-none-valid": {
		open: (app) => app.importFile(createCatimaZip(CATIMA_SAMPLE_ROWS.slice(-1))),
		text: "These cards can’t be imported",
	},
	"import-over-limit": { open: (app) => app.importFile(BACKUP_TEXT), text: "5 new cards" },
	"import-plan-full": {
		data: FULL_DATA,
		open: (app) => app.importFile(BACKUP_TEXT),
		text: "2 new cards",
	},
	"import-failure": {
		open: (app) => app.importFile(createEncryptedZip()),
		text: "This ZIP has a password",
	},
};
