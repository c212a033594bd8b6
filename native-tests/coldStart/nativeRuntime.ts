// What React Native's and Expo's native code puts in the global scope before it loads a bundle.
import nitroPackage from "react-native-nitro-modules/package.json";
import type { CodeWidgetFunctions } from "../../modules/code-widget";

/** The state of the phone when its widget is tapped. */
export type PhoneState = {
	tappedCardId: string;
	placedWidgetIds: number[];
	languageCode: string;
	/** By MMKV id, then by key. */
	storageFiles: Record<string, Record<string, Buffer>>;
};

export type NativeView = {
	name: string;
	props: Record<string, unknown> | null;
	children: NativeView[];
};

type RuntimeListeners = { onCommit(views: NativeView[]): void; onError(message: string): void };

const SCREEN = { width: 390, height: 844, scale: 2.625, fontScale: 1 };

/** The argument of `nativeLoggingHook` for `console.error`. */
const ERROR_LOG_LEVEL = 3;

const TURBO_MODULE_CONSTANTS: Record<string, object> = {
	AppState: { initialAppState: "active" },
	DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
	PlatformConstants: { Version: 36 },
	SourceCode: { scriptURL: "assets://index.android.bundle" },
};

/** Libraries test for these, and a release build has none of them. */
const ABSENT_MODULE_NAMES = ["EXDevLauncher", "ExpoGo", "ExpoUpdates"];

/** Any other member of the result is `fallback`. */
function createStub(members: object, fallback: unknown = () => {}): object {
	return new Proxy(members, {
		get: (target, name) => (name in target ? Reflect.get(target, name) : fallback),
	});
}

function createModuleRegistry(createModule: (name: string) => object): object {
	const findModule = (name: string) =>
		ABSENT_MODULE_NAMES.includes(name) ? null : createModule(name);
	return new Proxy({}, { get: (_, name) => findModule(String(name)) });
}

function createTurboModules({ onError }: RuntimeListeners) {
	const members: Record<string, object> = {
		ExceptionsManager: { reportException: ({ message }: Error) => onError(message) },
		NativeMicrotasksCxx: { queueMicrotask },
		NativePerformanceCxx: { now: () => performance.now() },
	};
	return createModuleRegistry((name) =>
		createStub({ getConstants: () => TURBO_MODULE_CONSTANTS[name] ?? {}, ...members[name] }),
	);
}

/** Not an arrow function, because libraries also extend the members of an Expo module. */
function createPendingPromise(): Promise<never> {
	return new Promise(() => {});
}

function createExpoGlobal({ tappedCardId, placedWidgetIds, languageCode }: PhoneState) {
	const codeWidget: Partial<CodeWidgetFunctions> = {
		consumeLaunchRequest: () => ({ kind: "card", cardId: tappedCardId }),
		getPlacedWidgetIds: () => placedWidgetIds,
		isConfigurationResumed: () => false,
	};
	const members: Record<string, object> = {
		CodeWidget: codeWidget,
		ExpoLocalization: { getLocales: () => [{ languageCode }] },
		ExponentConstants: { manifest: null },
	};
	const addListener = () => ({ remove() {} });
	return {
		EventEmitter: class {},
		NativeModule: class {},
		SharedObject: class {},
		SharedRef: class {},
		modules: createModuleRegistry((name) =>
			createStub({ addListener, ...members[name] }, createPendingPromise),
		),
	};
}

function createNitroGlobal({ storageFiles }: PhoneState) {
	// Like MMKV, each read decodes the stored UTF-8 into a new string.
	const createMMKV = ({ id }: { id: string }) =>
		createStub({ getString: (key: string) => storageFiles[id]?.[key]?.toString() });
	return createStub({
		version: nitroPackage.version,
		createHybridObject: () => createStub({ createMMKV }),
	});
}

function createFabricGlobal({ onCommit }: RuntimeListeners) {
	type Props = NativeView["props"];
	const cloneView = (view: NativeView, props: Props, children: NativeView[]): NativeView => ({
		name: view.name,
		props: { ...view.props, ...props },
		children,
	});
	return createStub({
		createNode: (_tag: number, name: string, _rootTag: number, props: Props): NativeView => ({
			name,
			props,
			children: [],
		}),
		cloneNodeWithNewChildren: (view: NativeView) => cloneView(view, {}, []),
		cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) =>
			cloneView(view, props, []),
		cloneNodeWithNewProps: (view: NativeView, props: Props) =>
			cloneView(view, props, view.children),
		appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
		createChildSet: () => [],
		appendChildToSet: (views: NativeView[], child: NativeView) => views.push(child),
		completeRoot: (_rootTag: number, views: NativeView[]) => onCommit(views),
	});
}

/** No timer fires and no asynchronous native call returns, so a start cannot depend on either. */
export function createNativeGlobals(phone: PhoneState, listeners: RuntimeListeners) {
	const ignoreCall = () => {};
	return {
		RN$Bridgeless: true,
		RN$registerCallableModule: ignoreCall,
		HermesInternal: createStub({ hasPromise: () => true }),
		nativeModuleProxy: createTurboModules(listeners),
		nativeFabricUIManager: createFabricGlobal(listeners),
		__nativeComponentRegistry__hasComponent: () => true,
		nativeLoggingHook(message: string, level: number) {
			if (level === ERROR_LOG_LEVEL) listeners.onError(message);
		},
		expo: createExpoGlobal(phone),
		NitroModulesProxy: createNitroGlobal(phone),
		// Nitro starts Worklets and hides its errors, so without this the count would be too low.
		__workletsModuleProxy: createStub({}, () => ({})),
		TextEncoder,
		atob,
		btoa,
		setTimeout: ignoreCall,
		clearTimeout: ignoreCall,
		requestAnimationFrame: ignoreCall,
		cancelAnimationFrame: ignoreCall,
	};
}
