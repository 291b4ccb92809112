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
