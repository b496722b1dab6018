/**
 * A local date is a calendar date without a time zone, as YYYY-MM-DD. Arithmetic on it runs in UTC,
 * where every day has 24 hours.
 */

const DAY_MS = 86_400_000;

export function getLocalDate(instant: Date): string {
  const utcMidnightMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcMidnightMs).toISOString().slice(0, 10);
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getMonday(localDate: string): string {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
  return addDays(localDate, -daysSinceMonday);
}
