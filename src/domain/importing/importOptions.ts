/** The text of the details that an import adds to a card. */
export const DEFAULT_DETAIL_LABELS = {
	fullName: "Full name",
	note: "Note",
	cardNumber: "Card number",
	barcodeValue: "Barcode value",
	balance: "Balance",
	points: "Points",
	validFrom: "Valid from",
	expiry: "Expires",
	date: "Date",
	description: "Description",
	status: "Status",
	voided: "No longer valid",
};

export type DetailLabels = typeof DEFAULT_DETAIL_LABELS;

export type ImportOptions = {
	/** A BCP 47 tag. It selects a pass's translation, and formats dates and amounts. */
	language?: string;
	labels?: DetailLabels;
};
