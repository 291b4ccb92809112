import { gzipSync } from 'node:zlib';
import { formatInTimeZone } from 'date-fns-tz';
import { Router } from 'express';
import range from 'lodash/range';
import zip from 'lodash/zip';
import { z } from 'zod';
import { distanceKm, type Position } from '~/domain/geo';
import { floorToInterval, HOUR, MINUTE, SECOND } from '~/domain/time';
import { fromKnots, speedFigure } from '~/domain/units';
import { simulateWind } from './simulatedWind';

export interface ReadingOverride extends Position {
  windKn: number;
  at: number;
}

interface WeatherRouteOptions {
  now(): number;
  /** A station is simulated beside each of these positions. */
  stationPositions: readonly Position[];
  /** Served as OpenWindMap stations at their exact position. Keys are spot ids. */
  overrides: Map<string, ReadingOverride>;
}

const forecastQuerySchema = z.object({
  latitude: z.string(),
  longitude: z.string(),
  wind_speed_unit: z.literal('kn'),
  timeformat: z.literal('unixtime'),
  past_hours: z.coerce.number().default(0),
  forecast_hours: z.coerce.number().default(0),
  start_hour: z.string().optional(),
  end_hour: z.string().optional(),
});

function buildForecastBody(query: z.infer<typeof forecastQuerySchema>, now: number): unknown {
  const instants = query.start_hour
    ? range(Date.parse(`${query.start_hour}Z`), Date.parse(`${query.end_hour}Z`) + 1, HOUR)
    : range(-query.past_hours, query.forecast_hours).map(
        offset => floorToInterval(now, HOUR) + offset * HOUR,
      );
  const locations = zip(query.latitude.split(','), query.longitude.split(',')).map(([lat, lon]) => {
    const hours = instants.map(at => simulateWind({ lat: Number(lat), lon: Number(lon) }, at));
    return {
      hourly: {
        time: instants.map(at => at / SECOND),
        wind_speed_10m: hours.map(({ windKn }) => windKn),
        wind_gusts_10m: hours.map(({ gustKn }) => gustKn),
        wind_direction_10m: hours.map(({ dirDeg }) => dirDeg),
      },
    };
  });
  return locations.length === 1 ? locations[0] : locations;
}

function formatMetarRow(position: Position, index: number, now: number): string {
  const { at, windKn, gustKn, dirDeg } = simulateWind(position, floorToInterval(now, 20 * MINUTE));
  return [
    '"simulated"',
    `SIM${index}`,
    new Date(at).toISOString(),
    position.lat + 0.05,
    position.lon,
    dirDeg,
    Math.round(windKn),
    Math.round(gustKn),
  ].join();
}

function formatNdbcRow(position: Position, index: number, now: number): string {
  const { at, windKn, dirDeg } = simulateWind(position, floorToInterval(now, 10 * MINUTE));
  return [
    `SIM${index}`,
    position.lat - 0.08,
    position.lon,
    formatInTimeZone(at, 'UTC', 'yyyy MM dd HH mm'),
    dirDeg,
    speedFigure(windKn, 'ms', 1),
    'MM',
  ].join(' ');
}

function buildOpenWindMapRow({ lat, lon, windKn, at }: ReadingOverride, index: number): unknown {
  const speedKmh = fromKnots(windKn, 'kmh');
  return {
    id: index,
    meta: { name: 'Simulated station' },
    location: { latitude: lat, longitude: lon, success: true },
    measurements: {
      date: new Date(at).toISOString(),
      wind_heading: 90,
      wind_speed_avg: speedKmh,
      wind_speed_max: speedKmh * 1.25,
    },
  };
}

/** Serves simulated wind in the formats of the four weather providers. */
export function createWeatherRoutes({
  now,
  stationPositions,
  overrides,
}: WeatherRouteOptions): Router {
  // Stations near an override stop reporting, so that a stale override is not replaced by a fresh neighbor.
  function getReportTime(position: Position): number {
    return (
      [...overrides.values()].find(override => distanceKm(override, position) < 40)?.at ?? now()
    );
  }

  return Router()
    .get(['/forecast', '/archive'], (request, response) => {
      response.json(buildForecastBody(forecastQuerySchema.parse(request.query), now()));
    })
    .get('/metar', (_, response) => {
      const header =
        'raw_text,station_id,observation_time,latitude,longitude,wind_dir_degrees,wind_speed_kt,wind_gust_kt';
      const rows = stationPositions.map((position, index) =>
        formatMetarRow(position, index, getReportTime(position)),
      );
      response.send(gzipSync([header, ...rows].join('\n')));
    })
    .get('/ndbc', (_, response) => {
      const northAmerican = stationPositions.filter(({ lat, lon }) => lat > 24 && lon < -60);
      const rows = northAmerican.map((position, index) =>
        formatNdbcRow(position, index, getReportTime(position)),
      );
      response
        .type('text')
        .send(['#STN LAT LON YYYY MM DD hh mm WDIR WSPD GST', ...rows].join('\n'));
    })
    .get('/open-wind-map', (_, response) => {
      response.json({ data: [...overrides.values()].map(buildOpenWindMapRow) });
    });
}
