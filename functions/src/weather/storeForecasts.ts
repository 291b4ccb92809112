import type { Spot } from '~/domain/spot/spot';
import { encodeSamples } from '~/domain/wind/sample';
import { encodeWindRow, type WindRows } from '~/domain/wind/windPack';
import { writeInBatches } from '../lib/batch';
import type { Server } from '../server';
import { reserveForecastCalls } from './forecastBudget';

/**
 * Fetches and stores the forecasts of as many `spots` as the budget allows, and returns their pin
 * wind rows. A spot for which the provider returns no hours keeps its stored forecast.
 */
export async function storeForecasts(server: Server, spots: readonly Spot[]): Promise<WindRows> {
  const { db, now, weather } = server;
  const reservedSpots = spots.slice(0, await reserveForecastCalls(server, spots.length));
  if (!reservedSpots.length) return {};
  const forecasts = await weather.fetchForecasts(reservedSpots);
  const fetchedAt = now();
  const results = reservedSpots
    .map(({ id }, index) => ({ id, hours: forecasts[index] ?? [] }))
    .filter(({ hours }) => hours.length);
  await writeInBatches(db, results, (batch, { id, hours }) =>
    batch.set(db.doc(`forecastHours/${id}`), { fetchedAt, hours: encodeSamples(hours) }),
  );
  return Object.fromEntries(results.map(({ id, hours }) => [id, encodeWindRow(hours, fetchedAt)]));
}
