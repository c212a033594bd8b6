import type { CardAttributes, CardContent, CardMetadata } from "../cards/cardSchema";

export type ImportSource = "backup" | "catima" | "pass";

/** A card that is not yet encoded. Only a backup's cards have metadata. `name` can be empty. */
export type ImportedCard = CardContent & { name: string } & Partial<
		CardAttributes & CardMetadata
	> & {
		/** A Catima card without a barcode, which became a text card that holds its number. */
		hasNoBarcode?: true;
	};

/** Why nothing of a file can be read. */
export type ImportFailure =
	| "empty"
	| "unknownFormat"
	| "tooLarge"
	| "dataTooLarge"
	| "tooManyCards"
	| "tooManyPasses"
	| "noCards"
	| "notUnicode"
	| "invalidJson"
	| "invalidCsv"
	| "damagedBackup"
	| "damagedZip"
	| "encryptedZip"
	| "unsupportedCompression"
	| "newerVersion"
	| "newerCatimaVersion";

/** Why one record cannot become a card. `params` holds display names, never card content. */
export type Rejection =
	| {
			reason:
				| "damagedRecord"
				| "unknownType"
				| "duplicateId"
				| "fieldTooLong"
				| "invalidCodePoint"
				| "noCode"
				| "wrongColumnCount"
				| "spreadsheetNumber";
			params?: undefined;
	  }
	| { reason: "unsupportedFormat" | "invalidContent" | "tooLong"; params: { format: string } }
	| { reason: "unsupportedCharset" | "charsetMismatch"; params: { charset: string } };

export type RejectedRecord = Rejection & {
	/** The record's zero-based index among the file's cards. */
	index: number;
	name: string | null;
};

/** What a file holds, or once held, that its imported cards lack. */
export type Omission =
	"photos" | "groups" | "unreadableDates" | "leadingZeros" | "passImages" | "longDetails";

export type ImportContents = {
	source: ImportSource;
	/** In the order to add them. */
	cards: ImportedCard[];
	rejectedRecords: RejectedRecord[];
	omissions: Omission[];
};

export type ImportResult = ImportContents | { failure: ImportFailure };

/** Ends the parsing of a file. `parseImportFile` turns it into its result. */
export class ImportError extends Error {
	readonly failure: ImportFailure;

	constructor(failure: ImportFailure) {
		super(`file is refused as ${failure}`);
		this.failure = failure;
	}
}
