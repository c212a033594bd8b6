import { DATE_FORMAT, type ImportContext } from "../importContext";
import type { PassField } from "./passSchema";

const ISO_DATE_TIME =
	/^(\d{4}-\d\d-\d\dT\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(?:Z|([+-])(\d\d)(?::?(\d\d))?)?$/;

const TIME_FORMAT = { hour: "numeric", minute: "2-digit" } as const;
const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Returns null unless `text` is an ISO 8601 date and time. A detail is fixed text that is read
 * later at the event, so it keeps the issuer's clock time, and names an offset that is not the
 * phone's. UTC says nothing of where the event is, and is converted to the phone's time.
 */
export function formatPassDate(
	text: string,
	{ dateStyle, timeStyle, ignoresTimeZone }: PassField,
	context: ImportContext,
): string | null {
	const [, clockText, sign, hours = "00", minutes = "00"] = ISO_DATE_TIME.exec(text) ?? [];
	const clockTime = clockText ? Date.parse(`${clockText}:00Z`) : Number.NaN;
	if (Number.isNaN(clockTime)) return null;

	const [hasDate, hasTime] = [dateStyle, timeStyle].map(
		(style) => style !== undefined && style !== "PKDateStyleNone",
	);
	const isTimeShown = hasTime || !hasDate;
	const format = { ...((hasDate || !hasTime) && DATE_FORMAT), ...(isTimeShown && TIME_FORMAT) };
	const clockValue = context.formatDate(clockTime, { ...format, timeZone: "UTC" });
	if (ignoresTimeZone || !(sign || text.endsWith("Z"))) return clockValue;

	const offsetMinutes = (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
	if (offsetMinutes === 0) {
		return context.formatDate(
			clockTime,
			isTimeShown ? { ...format, timeZoneName: "short" } : format,
		);
	}
	const date = new Date(clockTime - offsetMinutes * MILLISECONDS_PER_MINUTE);
	const isOffsetShown = isTimeShown && date.getTimezoneOffset() !== -offsetMinutes;
	return isOffsetShown ? `${clockValue} UTC${sign}${hours}:${minutes}` : clockValue;
}
