import groupBy from 'lodash/groupBy';
import { getPosition as getSunPosition } from 'suncalc';
import { z } from 'zod';
import { noOutputSchema, type Contract } from '../callable';
import { idSchema } from '../id';
import type { Spot } from '../spot/spot';
import { HOUR, instantSchema, localDate } from '../time';
import { findClosestSample, type WindSample } from './sample';

export const FORECAST_MAX_AGE_MS = HOUR;
const DISPLAYED_HOUR_COUNT = 72;

/** `forecastHours/{spotId}`. `hours` is written by `encodeSamples`, oldest first. */
export const forecastSchema = z.object({
  id: idSchema,
  fetchedAt: instantSchema,
  hours: z.string(),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** Marks a spot as in use, and refetches its forecast if it is older than `FORECAST_MAX_AGE_MS`. */
export const openSpotContract = {
  name: 'openSpot',
  input: z.strictObject({ spotId: idSchema }),
  output: noOutputSchema,
} satisfies Contract;

export function findForecastHour(hours: readonly WindSample[], at: number): WindSample | null {
  return findClosestSample(hours, at, HOUR / 2);
}

/** Returns the hour that `findForecastHour` gives for `now`, and all later hours. */
export function getUpcomingHours(hours: readonly WindSample[], now: number): WindSample[] {
  return hours.filter(({ at }) => at >= now - HOUR / 2).slice(0, DISPLAYED_HOUR_COUNT);
}

export interface ForecastHour extends WindSample {
  isDaylight: boolean;
}

export interface ForecastDay {
  /** Local date, `yyyy-MM-dd`. */
  date: string;
  hours: ForecastHour[];
}

export function groupHoursByDay(
  hours: readonly WindSample[],
  { lat, lon, timeZone }: Spot,
): ForecastDay[] {
  const withDaylight = hours.map(hour => ({
    ...hour,
    isDaylight: getSunPosition(new Date(hour.at), lat, lon).altitude > 0,
  }));
  const hoursByDate = groupBy(withDaylight, ({ at }) => localDate(at, timeZone));
  return Object.entries(hoursByDate).map(([date, dayHours]) => ({ date, hours: dayHours }));
}

/** Returns today until sunset, then tomorrow. */
export function getDefaultDay([today, tomorrow]: readonly ForecastDay[]): ForecastDay | undefined {
  const dayWithDaylight = [today, tomorrow].find(day => day?.hours.some(hour => hour.isDaylight));
  return dayWithDaylight ?? today;
}
