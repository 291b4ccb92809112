import times from 'lodash/times';
import { z } from 'zod';
import { floorToInterval, HOUR } from '../time';
import type { WindSample } from './sample';

const PACKED_HOUR_COUNT = 48;
// One ASCII character per hour: its code minus ZERO_CODE is the wind in whole knots.
const ZERO_CODE = 35;
const MAX_PACKED_KN = 90;
const MISSING_HOUR = ' ';

/** `windPacks/{packId}`: the pin winds of one spot pack. `rows` is the JSON of `WindRows`. */
export const windPackSchema = z.object({ rows: z.string() });

export type WindRow = [fetchedAt: number, hourlyWinds: string];
export type WindRows = Record<string, WindRow>;

export function parseWindRows(packs: readonly z.infer<typeof windPackSchema>[]): WindRows {
  return Object.assign({}, ...packs.map(({ rows }) => JSON.parse(rows) as WindRows));
}

/** The first character is the hour that contains `fetchedAt`. */
export function encodeWindRow(hours: readonly WindSample[], fetchedAt: number): WindRow {
  const windByTime = new Map(hours.map(({ at, windKn }) => [at, windKn]));
  const characters = times(PACKED_HOUR_COUNT, index => {
    const windKn = windByTime.get(floorToInterval(fetchedAt, HOUR) + index * HOUR);
    return windKn === undefined
      ? MISSING_HOUR
      : String.fromCharCode(ZERO_CODE + Math.min(MAX_PACKED_KN, Math.round(windKn)));
  });
  return [fetchedAt, characters.join('')];
}

export function getPinWindKn([fetchedAt, hourlyWinds]: WindRow, now: number): number | undefined {
  const code = hourlyWinds.charCodeAt(Math.round((now - floorToInterval(fetchedAt, HOUR)) / HOUR));
  return code >= ZERO_CODE ? code - ZERO_CODE : undefined;
}
