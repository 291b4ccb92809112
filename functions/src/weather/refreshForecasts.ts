import { warn } from 'firebase-functions/logger';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { PACK_IDS, packIdOf } from '~/domain/spot/pack';
import type { Spot } from '~/domain/spot/spot';
import { MINUTE } from '~/domain/time';
import { parseWindRows, windPackSchema, type WindRows } from '~/domain/wind/windPack';
import { HttpStatusError } from '../lib/http';
import { readDocs } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';
import { readActiveSpotIds } from './activeSpots';
import { getHourlyCallAllowance } from './forecastBudget';
import { storeForecasts } from './storeForecasts';

const SPOTS_PER_REQUEST = 100;
const MAX_FAILURE_COUNT = 3;
/** Makes a repeated or overlapping run skip the spots that the first run refreshed. */
const MIN_REFRESH_AGE_MS = 30 * MINUTE;

/** Active spots come first. Within each group the oldest forecast comes first. */
async function selectDueSpots(
  server: Server,
  spots: readonly Spot[],
  rows: WindRows,
): Promise<Spot[]> {
  const activeIds = await readActiveSpotIds(server);
  const getFetchedAt = ({ id }: Spot): number => rows[id]?.[0] ?? 0;
  const dueSpots = spots.filter(spot => server.now() - getFetchedAt(spot) >= MIN_REFRESH_AGE_MS);
  const allowance = await getHourlyCallAllowance(server);
  return sortBy(dueSpots, ({ id }) => !activeIds.has(id), getFetchedAt, 'tier').slice(0, allowance);
}

async function storeInRequests(server: Server, spots: readonly Spot[]): Promise<WindRows> {
  const rows: WindRows = {};
  let failureCount = 0;
  for (const requestSpots of chunk(spots, SPOTS_PER_REQUEST)) {
    try {
      Object.assign(rows, await storeForecasts(server, requestSpots));
    } catch (error) {
      warn(`Forecast request for ${requestSpots.length} spots failed`, error);
      failureCount += 1;
      const isOverQuota = error instanceof HttpStatusError && error.status === 429;
      if (isOverQuota || failureCount >= MAX_FAILURE_COUNT) break;
    }
  }
  return rows;
}

export async function refreshForecasts(server: Server): Promise<void> {
  const { db } = server;
  const { spots } = await readCatalogue(db);
  const storedRows = parseWindRows(
    await readDocs(
      db,
      PACK_IDS.map(id => `windPacks/${id}`),
      windPackSchema,
    ),
  );
  const newRows = await storeInRequests(server, await selectDueSpots(server, spots, storedRows));
  const rows = { ...storedRows, ...newRows };
  for (const [packId, packSpots] of Object.entries(groupBy(spots, packIdOf))) {
    const spotIds = packSpots.map(({ id }) => id);
    if (spotIds.some(id => id in newRows))
      await db.doc(`windPacks/${packId}`).set({ rows: JSON.stringify(pick(rows, spotIds)) });
  }
}
