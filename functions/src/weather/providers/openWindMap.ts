import truncate from 'lodash/truncate';
import { z } from 'zod';
import { stationReportSchema, type StationReport } from '~/domain/wind/station';
import { convertToKnots } from './numberField';

const MAX_NAME_LENGTH = 40;

const rowSchema = z.object({
  id: z.number(),
  meta: z.object({ name: z.string().nullish() }),
  location: z.object({ latitude: z.number(), longitude: z.number(), success: z.literal(true) }),
  measurements: z.object({
    date: z.string(),
    wind_heading: z.number().nullish(),
    wind_speed_avg: z.number(),
    wind_speed_max: z.number().nullish(),
  }),
});

/** Parses the `live/all` response. Speeds are in km/h, and a heading of 0 is north. */
export function parseOpenWindMapResponse(body: unknown): StationReport[] {
  const { data } = z.object({ data: z.array(z.unknown()) }).parse(body);
  return data.flatMap(item => {
    const row = rowSchema.safeParse(item).data;
    if (!row || (row.location.latitude === 0 && row.location.longitude === 0)) return [];
    const { id, meta, location, measurements } = row;
    const report = {
      id: `openWindMap-${id}`,
      source: 'openWindMap',
      name: truncate(meta.name?.trim() || `Station ${id}`, { length: MAX_NAME_LENGTH }),
      lat: location.latitude,
      lon: location.longitude,
      reading: {
        at: Date.parse(measurements.date),
        windKn: convertToKnots(measurements.wind_speed_avg, 'kmh'),
        gustKn: convertToKnots(measurements.wind_speed_max, 'kmh'),
        dirDeg: measurements.wind_heading,
      },
    };
    return stationReportSchema.safeParse(report).data ?? [];
  });
}
