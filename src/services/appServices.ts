import type { CodeWidgetEvents, CodeWidgetFunctions } from "@modules/code-widget";
import type { ComponentType } from "react";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import type { Settings } from "@/domain/settings";
import type { AdSlot } from "./adSlot";
import type { Billing } from "./billing";

export type Unsubscribe = () => void;

export type KeyValueStorage = {
	getString(key: string): string | undefined;
	/** Throws when the value cannot be written, such as on a full disk. */
	set(key: string, value: string): void;
	remove(key: string): void;
};

export type WidgetHost = CodeWidgetFunctions & {
	addListener<Name extends keyof CodeWidgetEvents>(
		name: Name,
		listener: CodeWidgetEvents[Name],
	): { remove(): void };
};

export type Brightness = {
	/** Sets maximum brightness and keeps the screen awake until the result is called. Never throws. */
	acquireMaximum(): Unsubscribe;
};

export type Sharing = {
	/** Opens the share sheet. It resolves alike whether the user shares or cancels. */
	sharePng(fileName: string, base64: string): Promise<void>;
	deleteSharedFiles(): Promise<void>;
};

export type CameraPreviewProps = {
	isTorchOn: boolean;
	/** Called for each analysed frame, with every code in it. */
	onScan(codes: ScannedCode[]): void;
	onError(): void;
};

/** A file that the user picked, or that another app shared. */
export type IncomingFile = {
	/** Known before the file is read, so that an oversized one can be refused. */
	byteCount: number;
	/** Identifies the file to the scanner. */
	uri: string;
	readBytes(): Promise<Uint8Array>;
	/** Deletes any temporary copy. Never throws. */
	release(): void;
};

export type PdfScanOptions = {
	maxPageCount: number;
	signal: AbortSignal;
	onProgress(scannedPageCount: number, pageCount: number): void;
};

export type PdfScanResult =
	{ codes: ScannedCode[] } | { failure: "encryptedPdf" | "damagedPdf" | "tooManyPages" };

/** The scan functions reject if scanning is unavailable, and leave no temporary file. */
export type Scanner = {
	/** Resolves to whether the camera may be used. Android prompts only while it is undecided. */
	requestCameraPermission(): Promise<boolean>;
	hasCameraPermission(): Promise<boolean>;
	CameraPreview: ComponentType<CameraPreviewProps>;
	/** Opens the photo picker. Resolves to null on cancel. */
	scanPhoto(): Promise<ScannedCode[] | null>;
	scanImage(file: IncomingFile): Promise<ScannedCode[]>;
	/** Scans one page at a time. Once `signal` is aborted, it resolves after the current page. */
	scanPdf(file: IncomingFile, options: PdfScanOptions): Promise<PdfScanResult>;
};

export type Files = {
	/** Opens the create-document dialog. Resolves to false on cancel, and leaves no partial file. */
	saveText(fileName: string, mimeType: string, text: string): Promise<boolean>;
	/** Resolves to null on cancel, and rejects if the picker fails. */
	pickFile(): Promise<IncomingFile | null>;
};

export type IncomingShare =
	| { kind: "text"; text: string }
	/** `open` rejects if the file cannot be read, such as after its permission has ended. */
	| { kind: "file"; open(): Promise<IncomingFile> };

/** What Android's Share and Open with deliver. */
export type IncomingShares = {
	/** Returns the latest share once. A task that is restored from Recents has none. */
	consumeShare(): IncomingShare | null;
	/** `listener` is called when a share reaches the running app. */
	subscribe(listener: () => void): Unsubscribe;
};

export type Clipboard = {
	readText(): Promise<string>;
	/** Android shows no preview of a sensitive text, and keyboards do not keep it. */
	writeText(text: string, options: { isSensitive: boolean }): Promise<unknown>;
};

export type Printer = {
	/** Opens the print dialog. It resolves alike whether the user prints or cancels. */
	printHtml(html: string): Promise<void>;
};

export type HapticEffect = "confirm" | "longPress" | "tick";

export type System = {
	/** True while either Activity is in the foreground. */
	isForeground(): boolean;
	subscribeToForeground(listener: () => void): Unsubscribe;
	/** The newest handler runs first; it returns true to consume the press. */
	subscribeToBack(handler: () => boolean): Unsubscribe;
	/** Language codes such as "fr", most preferred first. */
	getLanguageCodes(): string[];
	/** The ISO 3166 code of the phone's region, such as "DE". */
	getRegionCode(): string | null;
	/** Makes native surfaces, such as the window and dialogs, follow the app's theme. */
	applyTheme(appearance: Settings["appearance"], backgroundColor: string): void;
	openAppSettings(): void;
	playHaptic(effect: HapticEffect): void;
	createUuid(): string;
};

/** Everything that depends on the device. Each entry point builds one and passes it to the roots. */
export type AppServices = {
	storage: KeyValueStorage;
	/** A second file, with copies of the cards and the settings. Only it moves to a new phone. */
	replicaStorage: KeyValueStorage;
	widgetHost: WidgetHost;
	brightness: Brightness;
	sharing: Sharing;
	scanner: Scanner;
	files: Files;
	incomingShares: IncomingShares;
	clipboard: Clipboard;
	printer: Printer;
	system: System;
	billing: Billing;
	adSlot: AdSlot;
};
