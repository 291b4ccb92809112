import { z } from 'zod';
import type { Position } from '~/domain/geo';
import type { Span } from '~/domain/session';
import { DAY, floorToInterval, HOUR, SECOND } from '~/domain/time';
import { windSampleSchema, type WindSample } from '~/domain/wind/sample';
import { sendRequest } from '../../lib/http';

/** The forecast host keeps 92 days. Earlier hours come from the archive host. */
const FORECAST_HOST_HISTORY_MS = 60 * DAY;

export interface OpenMeteoSettings {
  forecastUrl: string;
  archiveUrl: string;
  /** Empty on the free host. */
  apiKey: string;
  /** Calls per UTC day. Each position in a request counts as one call. */
  dailyBudget: number;
  timeoutMs?: number;
}

export interface ForecastProvider {
  dailyBudget: number;
  /** Returns the past 24 and the next 96 hours for each position, in request order. */
  fetchForecasts(positions: readonly Position[]): Promise<WindSample[][]>;
  fetchPastHours(position: Position, span: Span, now: number): Promise<WindSample[]>;
}

const columnSchema = z.array(z.unknown()).default([]);
const locationSchema = z.object({
  hourly: z
    .object({
      time: columnSchema,
      wind_speed_10m: columnSchema,
      wind_gusts_10m: columnSchema,
      wind_direction_10m: columnSchema,
    })
    .optional(),
});

/** The body is an object for one position and an array for several. Invalid hours are dropped. */
export function parseOpenMeteoResponse(body: unknown): WindSample[][] {
  return z
    .array(locationSchema)
    .parse(Array.isArray(body) ? body : [body])
    .map(({ hourly }) =>
      (hourly?.time ?? []).flatMap((seconds, index) => {
        const sample = {
          at: Number(seconds) * SECOND,
          windKn: hourly?.wind_speed_10m[index],
          gustKn: hourly?.wind_gusts_10m[index],
          dirDeg: hourly?.wind_direction_10m[index],
        };
        return windSampleSchema.safeParse(sample).data ?? [];
      }),
    );
}

function formatHourParameter(instant: number): string {
  return new Date(floorToInterval(instant, HOUR)).toISOString().slice(0, 16);
}

export function createOpenMeteo({
  forecastUrl,
  archiveUrl,
  apiKey,
  dailyBudget,
  timeoutMs,
}: OpenMeteoSettings): ForecastProvider {
  async function fetchHours(
    url: string,
    positions: readonly Position[],
    timeRange: Record<string, string>,
  ): Promise<WindSample[][]> {
    const parameters = new URLSearchParams({
      latitude: positions.map(({ lat }) => lat.toFixed(4)).join(),
      longitude: positions.map(({ lon }) => lon.toFixed(4)).join(),
      hourly: 'wind_speed_10m,wind_gusts_10m,wind_direction_10m',
      wind_speed_unit: 'kn',
      timeformat: 'unixtime',
      // Without a sea cell among the adjacent cells, as on lakes, this selects the nearest cell.
      cell_selection: 'sea',
      ...timeRange,
    });
    const response = await sendRequest(`${url}?${parameters}`, {
      timeoutMs,
      headers: apiKey ? { 'x-api-key': apiKey } : {},
    });
    const forecasts = parseOpenMeteoResponse(await response.json());
    if (forecasts.length !== positions.length) {
      throw new Error(
        `Open-Meteo returned ${forecasts.length} locations, expected ${positions.length}`,
      );
    }
    return forecasts;
  }

  return {
    dailyBudget,
    fetchForecasts: positions =>
      fetchHours(forecastUrl, positions, { past_hours: '24', forecast_hours: '96' }),
    async fetchPastHours(position, { start, end }, now) {
      const url = now - start < FORECAST_HOST_HISTORY_MS ? forecastUrl : archiveUrl;
      const timeRange = {
        start_hour: formatHourParameter(start),
        end_hour: formatHourParameter(end + HOUR),
      };
      return (await fetchHours(url, [position], timeRange)).flat();
    },
  };
}
