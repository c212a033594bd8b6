import { readFileSync } from "node:fs";
import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import vm from "node:vm";
import type { Card } from "../../src/domain/cards/cardSchema";
import { createSymbolPath } from "../../src/domain/symbols/symbolPath";
import { createTestBinding } from "../../src/test/fixtures";
import { createStorageValues } from "../../src/test/initialData";
import type { AndroidBundle } from "../expo";
import { createNativeGlobals, type NativeView, type PhoneState } from "./nativeRuntime";

export const MAX_MODULE_COUNT = 700;
export const MAX_BYTE_COUNT = 1.2e6;

/** The last of `cards` has the widget that is tapped. */
export type WidgetTap = { cards: Card[]; languageCode?: string };

/** What happened up to the first commit that holds the tapped card's code. */
export type ColdStart = {
	modulePaths: string[];
	/** The minified size of those modules and of Metro's prelude. */
	byteCount: number;
	/** How many characters were given to `JSON.parse`. */
	parsedLength: number;
	commitCount: number;
	durationMs: number;
};

type Commit = { time: number; moduleCount: number; parsedLength: number; views: NativeView[] };

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...parameters: unknown[]) => void;

const ROOT_PARAMETERS = { rootTag: 1, initialProps: {}, fabric: true };

/** Hermes lacks these, so code that needs one must fail here too. */
const ABSENT_INTL_NAMES = [
	"DisplayNames",
	"ListFormat",
	"Locale",
	"PluralRules",
	"RelativeTimeFormat",
	"Segmenter",
];

function encodeValues(values: Record<string, string>): Record<string, Buffer> {
	return Object.fromEntries(Object.entries(values).map(([key, text]) => [key, Buffer.from(text)]));
}

function createPhoneState({ cards, languageCode = "en" }: WidgetTap, cardId: string): PhoneState {
	const binding = createTestBinding({ cardId });
	const data = { cards, bindings: [binding], settings: {}, isPro: true };
	const { values, replicaValues } = createStorageValues(data);
	return {
		tappedCardId: cardId,
		placedWidgetIds: [binding.widgetId],
		languageCode,
		storageFiles: {
			"mmkv.default": encodeValues(values),
			"mmkv.replica": encodeValues(replicaValues),
		},
	};
}

function containsPath(views: NativeView[], path: string): boolean {
	return views.some(({ props, children }) => props?.d === path || containsPath(children, path));
}

/** Wraps `__d`, with which a Metro bundle defines each module, as soon as the prelude assigns it. */
function trackModules(context: vm.Context) {
	const factories: ModuleFactory[] = [];
	const evaluatedIndexes: number[] = [];
	let defineModule: DefineModule;
	const defineTrackedModule: DefineModule = (factory, ...definition) => {
		const index = factories.push(factory) - 1;
		const evaluateModule: ModuleFactory = (...parameters) => {
			evaluatedIndexes.push(index);
			factory(...parameters);
		};
		defineModule(evaluateModule, ...definition);
	};
	Object.defineProperty(context, "__d", {
		get: () => defineTrackedModule,
		set: (value) => {
			defineModule = value;
		},
	});
	return { factories, evaluatedIndexes };
}

function trackJsonParsing(context: vm.Context): () => number {
	const { parse } = context.JSON;
	let parsedLength = 0;
	context.JSON.parse = (text: string, reviver: unknown) => {
		parsedLength += text.length;
		return parse(text, reviver);
	};
	return () => parsedLength;
}

/**
 * Returns a function that starts the bundle in a new JavaScript context, as a widget tap does, and
 * rejects if that logs an error or never shows the code. All runs share one compiled script.
 */
export function loadColdStart({ filePath, sourcePaths }: AndroidBundle) {
	const source = readFileSync(filePath, "utf8");
	const script = new vm.Script(source, { filename: filePath });
	const preludeByteCount = Buffer.byteLength(source.slice(0, source.indexOf("\n__d(")));

	return async function runColdStart(tap: WidgetTap): Promise<ColdStart> {
		const card = tap.cards.at(-1);
		if (!card) throw new Error("tap.cards must not be empty");
		const symbolPath = createSymbolPath(card.symbol);
		const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
		const { factories, evaluatedIndexes } = trackModules(context);
		const getParsedLength = trackJsonParsing(context);
		const errors: string[] = [];
		const commits: Commit[] = [];
		const globals = createNativeGlobals(createPhoneState(tap, card.id), {
			onCommit: (views) =>
				commits.push({
					time: performance.now(),
					moduleCount: evaluatedIndexes.length,
					parsedLength: getParsedLength(),
					views,
				}),
			onError: (message) => errors.push(message),
		});
		Object.assign(context, globals);
		for (const name of ABSENT_INTL_NAMES) delete context.Intl[name];

		// Under --expose-gc, the garbage of the preparation above is not charged to the start.
		globalThis.gc?.();
		const startTime = performance.now();
		script.runInContext(context);
		if (errors.length === 0) context.RN$AppRegistry.runApplication("main", ROOT_PARAMETERS);
		await waitForMicrotasks();

		if (errors.length > 0) throw new Error(`the bundle logged errors:\n${errors.join("\n")}`);
		const commit = commits.find(({ views }) => containsPath(views, symbolPath));
		if (!commit) throw new Error(`none of ${commits.length} commits holds the code of ${card.id}`);
		const indexes = evaluatedIndexes.slice(0, commit.moduleCount);
		const modulePaths = sourcePaths.slice(-factories.length);
		return {
			modulePaths: indexes.flatMap((index) => modulePaths[index] ?? []),
			byteCount: indexes.reduce(
				(total, index) => total + Buffer.byteLength(String(factories[index])),
				preludeByteCount,
			),
			parsedLength: commit.parsedLength,
			commitCount: commits.indexOf(commit) + 1,
			durationMs: commit.time - startTime,
		};
	};
}
