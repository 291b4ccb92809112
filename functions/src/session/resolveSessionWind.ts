import { warn } from 'firebase-functions/logger';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { getRigStartTimes, sessionSchema } from '~/domain/session';
import type { Spot } from '~/domain/spot/spot';
import { MINUTE } from '~/domain/time';
import { forecastSchema } from '~/domain/wind/forecast';
import { findMeasuredWind } from '~/domain/wind/measuredWind';
import { decodeSamples, type MeasuredWind, type WindSample } from '~/domain/wind/sample';
import { stationSchema } from '~/domain/wind/station';
import { commit } from '../lib/commit';
import { readDoc, readQuery } from '../lib/read';
import type { Server } from '../server';
import { findSpot } from '../spot/findSpot';
import { reserveForecastCalls } from '../weather/forecastBudget';

const RETRY_DELAY_MS = 30 * MINUTE;
const RETRIES_PER_RUN = 50;

/** Records the inputs of the last lookup, so that unrelated edits do not repeat it. */
const windLookupSchema = z.object({
  spotId: z.string().nullable(),
  times: z.array(z.number()),
  retryAt: z.number().nullable(),
});
type WindLookup = z.infer<typeof windLookupSchema>;
const storedSessionSchema = sessionSchema.extend({ windLookup: windLookupSchema.optional() });

interface LookupResult {
  winds: (MeasuredWind | null)[];
  shouldRetry: boolean;
}

async function lookUpWinds(server: Server, spot: Spot, times: number[]): Promise<LookupResult> {
  const { db, now, weather } = server;
  const [stations, forecast] = await Promise.all([
    readQuery(
      db.collection('stationReadings').where('spotIds', 'array-contains', spot.id),
      stationSchema,
    ),
    readDoc(db, `forecastHours/${spot.id}`, forecastSchema),
  ]);
  const findWinds = (hours: WindSample[]): LookupResult['winds'] =>
    times.map(at => findMeasuredWind({ stations, hours }, spot, at));
  const storedHours = decodeSamples(forecast?.hours);
  const winds = findWinds(storedHours);
  if (!winds.includes(null)) return { winds, shouldRetry: false };
  if (!(await reserveForecastCalls(server, 1))) return { winds, shouldRetry: true };
  try {
    const pastHours = await weather.fetchPastHours(
      spot,
      { start: Math.min(...times), end: Math.max(...times) },
      now(),
    );
    return { winds: findWinds([...pastHours, ...storedHours]), shouldRetry: false };
  } catch (error) {
    warn(`Past wind request for spot ${spot.id} failed`, error);
    return { winds, shouldRetry: true };
  }
}

async function isLookupCurrent(
  { db, now }: Server,
  lookup: WindLookup | undefined,
  spot: Spot | null,
  times: number[],
): Promise<boolean> {
  if (
    !lookup ||
    !isEqual(lookup.times, times) ||
    (lookup.retryAt !== null && lookup.retryAt <= now())
  )
    return false;
  // A merge changes `spotId` but not the location, so the stored winds remain valid.
  return (
    lookup.spotId === (spot?.id ?? null) || (await findSpot(db, lookup.spotId))?.id === spot?.id
  );
}

/** Stores the measured wind at the start of each rig. It never writes `typedWindKn`. */
export async function resolveSessionWind(server: Server, sessionId: string): Promise<void> {
  const { db, now } = server;
  const path = `sessions/${sessionId}`;
  await commit(db, async change => {
    const session = await change.read(path, storedSessionSchema);
    if (!session) return;
    const spot = await findSpot(db, session.spotId);
    const times = getRigStartTimes(session);
    let { measuredWinds, windLookup } = session;
    if (!(await isLookupCurrent(server, windLookup, spot, times))) {
      const { winds, shouldRetry } = spot
        ? await lookUpWinds(server, spot, times)
        : { winds: [], shouldRetry: false };
      measuredWinds = winds;
      windLookup = {
        spotId: spot?.id ?? null,
        times,
        retryAt: shouldRetry ? now() + RETRY_DELAY_MS : null,
      };
    }
    const windKnAtStart =
      (session.earlierRigs[0] ?? session).typedWindKn ?? measuredWinds[0]?.windKn ?? null;
    if (windLookup !== session.windLookup || windKnAtStart !== session.windKnAtStart)
      change.write(path, { measuredWinds, windKnAtStart, windLookup });
  });
}

export async function retrySessionWinds(server: Server): Promise<void> {
  const { docs } = await server.db
    .collection('sessions')
    .where('windLookup.retryAt', '<=', server.now())
    .select()
    .limit(RETRIES_PER_RUN)
    .get();
  const deadline = server.now() + MINUTE;
  for (const { id } of docs) {
    if (server.now() < deadline) await resolveSessionWind(server, id);
  }
}
