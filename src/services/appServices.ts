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
	onScan(codes: ScannedCode[]): void;
	onError(): void;
};

export type Scanner = {
	/** Resolves to whether the camera may be used. Android prompts only while it is undecided. */
	requestCameraPermission(): Promise<boolean>;
	hasCameraPermission(): Promise<boolean>;
	CameraPreview: ComponentType<CameraPreviewProps>;
	/** Opens the photo picker. Resolves to null on cancel, and rejects if scanning is unavailable. */
	scanPhoto(): Promise<ScannedCode[] | null>;
};

export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type Files = {
	/** Asks where to save. Resolves to false on cancel. */
	saveJson(fileName: string, text: string): Promise<boolean>;
	/** Resolves to null on cancel. */
	pickFile(): Promise<PickedFile | null>;
};

export type Clipboard = {
	readText(): Promise<string>;
	writeText(text: string): Promise<unknown>;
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
	/** Makes native surfaces, such as the window and dialogs, follow the app's theme. */
	applyTheme(appearance: Settings["appearance"], backgroundColor: string): void;
	openAppSettings(): void;
	playHaptic(effect: HapticEffect): void;
	createUuid(): string;
};

/** Everything that depends on the device. Each entry point builds one and passes it to the roots. */
export type AppServices = {
	storage: KeyValueStorage;
	widgetHost: WidgetHost;
	brightness: Brightness;
	sharing: Sharing;
	scanner: Scanner;
	files: Files;
	clipboard: Clipboard;
	system: System;
	billing: Billing;
	adSlot: AdSlot;
};
