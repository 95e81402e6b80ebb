import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Days are `YYYY-MM-DD` and times `HH:mm`. Neither has a zone, so they read the same everywhere.

/** 30 February rolls over, which shows in the day of the month. parseISO is too slow to run on every answer. */
export function isDay(text: string): boolean {
  return /^(?!0000)\d{4}-\d{2}-\d{2}$/.test(text) && new Date(`${text}T00:00Z`).getUTCDate() === Number(text.slice(8));
}

export function isTime(text: string): boolean {
  return /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isInstant(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|[+-]\d{2}:\d{2})$/.test(text) &&
    isDay(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export function localDay(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function localTime(instant: Date): string {
  return format(instant, 'HH:mm');
}

/** Local midnight. `new Date(day)` would be midnight UTC, which is the day before in the Americas. */
export function startOfLocalDay(day: string): Date {
  return parseISO(day);
}

export function isPastDay(day: string, now: Date): boolean {
  return day < localDay(now);
}

const DAY_PATTERNS = { long: 'd MMMM yyyy', weekday: 'EEE d MMM yyyy', short: 'd MMM' } as const;

/** `15 January 2027`, `Fri 15 Jan 2027` or `15 Jan`. */
export function formatDay(day: string, style: keyof typeof DAY_PATTERNS = 'long'): string {
  return format(startOfLocalDay(day), DAY_PATTERNS[style]);
}

/** Without the year only when it is this one, so that a mistyped year shows. */
export function formatDayBriefly(day: string, today: string): string {
  return formatDay(day, day.startsWith(today.slice(0, 4)) ? 'short' : 'long');
}
