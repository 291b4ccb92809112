import { json, Router } from 'express';
import { z } from 'zod';
import { positionSchema } from '~/domain/geo';
import type { Push } from '~/domain/push';
import { DAY, floorToInterval, HOUR, MINUTE } from '~/domain/time';
import { STATION_SOURCES } from '~/domain/wind/station';
import { findLinks } from '~/functions/src/garmin/garminLink';
import { hashToId } from '~/functions/src/lib/hashToId';
import { sendRequest } from '~/functions/src/lib/http';
import { refreshStationsAndAlerts, runTenMinuteJob } from '~/functions/src/schedules';
import { readCatalogue } from '~/functions/src/spot/catalogue';
import { readStationIndex, writeStationIndex } from '~/functions/src/weather/stationIndex';
import { functionUrl, STAND_INS_URL } from '../addresses';
import { simulateTrack } from '../demo/simulatedTrack';
import { devServer } from './devServer';
import { buildGarminDelivery, type GarminStandInState } from './garminRoutes';
import { getLocalGarminSettings } from './localSettings';
import type { ReadingOverride } from './weatherRoutes';

const readingSchema = positionSchema.extend({ windKn: z.number(), ageMinutes: z.number() });
const activitySchema = positionSchema.extend({
  userId: z.string().optional(),
  daysAgo: z.number(),
});

async function setReading(
  overrides: Map<string, ReadingOverride>,
  { windKn, ageMinutes, ...position }: z.infer<typeof readingSchema>,
): Promise<string> {
  const [spot] = (await readCatalogue(devServer.db)).nearest(position, 1);
  if (!spot) return 'No spots are loaded.';
  overrides.set(spot.id, {
    lat: spot.lat,
    lon: spot.lon,
    windKn,
    at: Date.now() - ageMinutes * MINUTE,
  });
  // The job ignores a reading that is older than the indexed one.
  for (const source of STATION_SOURCES) {
    const index = await readStationIndex(devServer.db, source);
    await writeStationIndex(
      devServer.db,
      source,
      index.filter(({ spotIds }) => !spotIds.includes(spot.id)),
    );
  }
  await refreshStationsAndAlerts(devServer);
  return `Set ${windKn} kn at ${spot.name}.`;
}

async function sendActivity(
  { accounts }: GarminStandInState,
  { userId, daysAgo, ...position }: z.infer<typeof activitySchema>,
): Promise<string> {
  const [link] = userId ? await findLinks(devServer.db, userId) : [];
  const account = userId
    ? accounts.find(candidate => hashToId(candidate.userId) === link?.id)
    : accounts.at(-1);
  if (!account) return 'Connect Garmin in the app first.';
  const end = floorToInterval(Date.now(), MINUTE) - daysAgo * DAY;
  // One id per day, so that sending the same day twice is a repeated delivery.
  const activityId = daysAgo + 1;
  const { webhookSecret, clientId } = getLocalGarminSettings(STAND_INS_URL);
  await sendRequest(`${functionUrl('garminWebhook')}/${webhookSecret}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'garmin-client-id': clientId },
    body: JSON.stringify(
      buildGarminDelivery(
        account.userId,
        activityId,
        simulateTrack(position, { start: end - HOUR, end }, 23),
      ),
    ),
  });
  return 'Sent a simulated activity.';
}

/** Endpoints for the dev panel and the browser tests. Each POST responds with a status line. */
export function createControlRoutes(
  overrides: Map<string, ReadingOverride>,
  garmin: GarminStandInState,
): Router {
  const pushes: Push[] = [];
  // `setReading` edits the station index, so calls must not overlap.
  let previousReading = Promise.resolve('');
  return Router()
    .use(json({ limit: '1mb' }))
    .get('/pushes', ({ query }, response) =>
      response.json(pushes.filter(({ token }) => token === query.token)),
    )
    .post('/pushes', ({ body }, response) => response.json(pushes.push(...body)))
    .post('/reading', async ({ body }, response) => {
      previousReading = previousReading
        .catch(String)
        .then(() => setReading(overrides, readingSchema.parse(body)));
      response.json(await previousReading);
    })
    .post('/garmin-activity', async ({ body }, response) =>
      response.json(await sendActivity(garmin, activitySchema.parse(body))),
    )
    .post('/garmin-outage', (_, response) => {
      garmin.isDown = !garmin.isDown;
      response.json(garmin.isDown ? 'Garmin is down.' : 'Garmin is up.');
    })
    .post('/ten-minute-job', async (_, response) => {
      await runTenMinuteJob(devServer);
      response.json('Ran the 10-minute job.');
    });
}
