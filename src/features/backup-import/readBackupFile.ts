import {
	type BackupContents,
	MAX_BACKUP_BYTE_COUNT,
	parseBackup,
} from "@/domain/backup/backupFile";
import type { PickedFile } from "@/services/appServices";

/** Refuses an oversized file without reading it. */
export async function readBackupFile(file: PickedFile): Promise<BackupContents> {
	if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { isReadable: false, failure: "tooLarge" };
	return parseBackup(await file.readText());
}
