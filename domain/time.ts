import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, so that a time is the same in Firestore, the cache and the outbox. */
export const instantSchema = z.number().int().nonnegative();

/** The calendar date at a place, as `2027-01-31`. */
export function localDate(instant: number, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** The first moment after `after` at which the place's clock shows the same hour and minute as at `like`. */
export function nextClockTime(after: number, like: number, timeZone: string): number {
  const clock = formatInTimeZone(like, timeZone, 'HH:mm');
  const midnight = Date.parse(localDate(after, timeZone));
  const on = (day: number): number =>
    fromZonedTime(`${localDate(day, 'UTC')}T${clock}`, timeZone).getTime();
  return on(midnight) > after ? on(midnight) : on(midnight + DAY);
}

export function floorToInterval(instant: number, intervalMs: number): number {
  return Math.floor(instant / intervalMs) * intervalMs;
}

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

/** Returns the index in `WEEKDAY_NAMES` of a `yyyy-MM-dd` date. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export interface LocalTime {
  /** `yyyy-MM-dd`. */
  date: string;
  weekdayIndex: number;
  hour: number;
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  const [date = '', hour] = formatInTimeZone(instant, timeZone, 'yyyy-MM-dd H').split(' ');
  return { date, weekdayIndex: getWeekdayIndex(date), hour: Number(hour) };
}
