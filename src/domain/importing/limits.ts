export const MEGABYTE = 1024 * 1024;

/** A Catima ZIP is mostly photos, which are held in memory with the file but never unpacked. */
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * MEGABYTE;

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * MEGABYTE;

/** Parsed JSON can take 20 times the memory of its text, so its values are counted first. */
export const MAX_BACKUP_VALUE_COUNT = 500_000;

/** A Catima CSV, bare or unpacked. */
export const MAX_CSV_BYTE_COUNT = 2 * MEGABYTE;

/** One pass of a `.pkpasses` bundle, unpacked. */
export const MAX_PASS_BYTE_COUNT = 10 * MEGABYTE;

/** A `pass.json` or a `pass.strings`, unpacked. */
export const MAX_PASS_TEXT_BYTE_COUNT = MEGABYTE / 4;

/** All the entries that are read from one file, those of nested ZIPs included. */
export const MAX_UNPACKED_BYTE_COUNT = 30 * MEGABYTE;

/** Catima writes one CSV and up to three images per card. */
export const MAX_ZIP_ENTRY_COUNT = 20_000;

export const MAX_CARD_COUNT = 5000;
export const MAX_PASS_COUNT = 20;
export const MAX_PDF_PAGE_COUNT = 20;

/** In UTF-16 code units. The longest code, in Base64, has 7,464. */
export const MAX_FIELD_LENGTH = 20_000;

export const MAX_DETAIL_COUNT = 100;
