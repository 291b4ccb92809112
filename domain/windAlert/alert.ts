import { z } from 'zod';
import { sectorOf, SECTORS } from '../compass';
import { idSchema } from '../id';
import { instantSchema, WEEKDAY_NAMES, type LocalTime } from '../time';
import type { WindSample } from '../wind/sample';

export const MAX_ALERT_COUNT = 50;

/** The fields of `windAlerts/{id}` that the owner writes. */
export const alertEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  spotId: idSchema,
  minKn: z.number(),
  maxKn: z.number(),
  /** Indexes in `SECTORS`. */
  dirs: z.array(z.number()).min(1, 'Pick at least one direction'),
  /** Indexes in `WEEKDAY_NAMES`. */
  days: z.array(z.number()).min(1, 'Pick at least one day'),
  /** The interval [fromHour, toHour) in spot time. It wraps midnight if `toHour <= fromHour`. */
  fromHour: z.number(),
  toHour: z.number(),
  enabled: z.boolean(),
});
export type AlertEntry = z.infer<typeof alertEntrySchema>;

export const windAlertSchema = alertEntrySchema.extend({
  lastFiredAt: instantSchema.nullable().default(null),
  /** Local dates for which a push has been sent. */
  announcedDates: z.array(z.string()).default([]),
});
export type WindAlert = z.infer<typeof windAlertSchema>;

export function createAlertEntry(ids: Pick<AlertEntry, 'id' | 'userId' | 'spotId'>): AlertEntry {
  return {
    ...ids,
    minKn: 15,
    maxKn: 30,
    dirs: [...SECTORS.keys()],
    days: [...WEEKDAY_NAMES.keys()],
    fromHour: 0,
    toHour: 24,
    enabled: true,
  };
}

/** A sample without a direction matches only an alert that allows all sectors. */
export function matchesWind(
  { minKn, maxKn, dirs }: AlertEntry,
  { windKn, dirDeg }: WindSample,
): boolean {
  if (windKn < minKn || windKn > maxKn) return false;
  return dirDeg === null ? new Set(dirs).size === SECTORS.length : dirs.includes(sectorOf(dirDeg));
}

export function matchesTime(
  { days, fromHour, toHour }: AlertEntry,
  { weekdayIndex, hour }: LocalTime,
): boolean {
  if (!days.includes(weekdayIndex)) return false;
  return fromHour < toHour ? hour >= fromHour && hour < toHour : hour >= fromHour || hour < toHour;
}

export function findMatchingHours(
  alert: AlertEntry,
  hours: readonly WindSample[],
  toLocalTime: (instant: number) => LocalTime,
): WindSample[] {
  return hours.filter(hour => matchesWind(alert, hour) && matchesTime(alert, toLocalTime(hour.at)));
}
