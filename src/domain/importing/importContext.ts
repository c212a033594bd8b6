import { DEFAULT_DETAIL_LABELS, type ImportOptions } from "./importOptions";
import type { Omission } from "./importResult";
import { MAX_UNPACKED_BYTE_COUNT } from "./limits";

const CURRENCY_CODE = /^[A-Z]{3}$/i;

export const DATE_FORMAT = { year: "numeric", month: "short", day: "numeric" } as const;

/** Creating an Intl formatter takes far longer than using one. */
function cacheFormatters<Options, Formatter>(createFormatter: (options: Options) => Formatter) {
	const formatters = new Map<string, Formatter>();
	return (options: Options): Formatter => {
		const key = JSON.stringify(options);
		const formatter = formatters.get(key) ?? createFormatter(options);
		formatters.set(key, formatter);
		return formatter;
	};
}

/** The options and the running state of one file's import. */
export function createImportContext({
	language = "en",
	labels = DEFAULT_DETAIL_LABELS,
}: ImportOptions) {
	const getDateFormatter = cacheFormatters(
		(options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(language, options),
	);
	const getNumberFormatter = cacheFormatters(
		(options: Intl.NumberFormatOptions) => new Intl.NumberFormat(language, options),
	);
	const formatNumber = (value: number, style: "decimal" | "percent" = "decimal") =>
		getNumberFormatter({ style, maximumFractionDigits: 10 }).format(value);

	return {
		language,
		labels,
		omissions: new Set<Omission>(),
		unpackBudget: { remainingByteCount: MAX_UNPACKED_BYTE_COUNT },
		formatNumber,
		formatDate: (time: number, options: Intl.DateTimeFormatOptions) =>
			getDateFormatter(options).format(time),
		formatAmount: (value: number, currency: string) =>
			CURRENCY_CODE.test(currency)
				? getNumberFormatter({ style: "currency", currency: currency.toUpperCase() }).format(value)
				: `${formatNumber(value)} ${currency}`.trim(),
	};
}

export type ImportContext = ReturnType<typeof createImportContext>;
