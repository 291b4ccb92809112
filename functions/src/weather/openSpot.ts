import { FORECAST_MAX_AGE_MS, forecastSchema } from '~/domain/wind/forecast';
import { logFailure } from '../lib/logFailure';
import { readDoc } from '../lib/read';
import type { Server } from '../server';
import { requireSpot } from '../spot/findSpot';
import { storeForecasts } from './storeForecasts';

export async function openSpot(server: Server, { spotId }: { spotId: string }): Promise<void> {
  const { db, now } = server;
  const spot = await requireSpot(db, spotId);
  await db.doc(`openedSpots/${spot.id}`).set({ spotId: spot.id, openedAt: now() });
  const forecast = await readDoc(db, `forecastHours/${spot.id}`, forecastSchema);
  if (forecast && now() - forecast.fetchedAt <= FORECAST_MAX_AGE_MS) return;
  await logFailure(`Forecast request for spot ${spot.id}`, storeForecasts(server, [spot]));
}
