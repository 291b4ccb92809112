// format1.json holds data as release 1.0.0 stored it. Never regenerate it: add a migration instead.

import omit from 'lodash/omit';
import { chatMessageSchema } from '~/domain/chat';
import { feedEntrySchema } from '~/domain/feed';
import { gearSchema } from '~/domain/gear';
import { leaderboardRowSchema } from '~/domain/leaderboard';
import { buildSummary, summarySchema } from '~/domain/logbook/summary';
import { reportSchema } from '~/domain/moderation';
import { planSchema } from '~/domain/plan';
import { presenceSchema } from '~/domain/presence';
import { profileSchema } from '~/domain/profile';
import { guideSchema } from '~/domain/rigGuide/guide';
import { sessionSchema } from '~/domain/session';
import { createCatalogue } from '~/domain/spot/catalogue';
import { unpackSpots } from '~/domain/spot/pack';
import { spotSchema } from '~/domain/spot/spot';
import { analyzeTrack } from '~/domain/track/analyze';
import { trackPreviewSchema } from '~/domain/track/preview';
import { forecastSchema } from '~/domain/wind/forecast';
import { stationSchema } from '~/domain/wind/station';
import { windAlertSchema } from '~/domain/windAlert/alert';
import { garminLinkSchema } from '~/functions/src/garmin/garminLink';
import { decodeGzipJson } from '~/functions/src/lib/gzipJson';
import { decodeTrack } from '~/functions/src/track/trackCodec';
import { createCache } from '~/lib/live/cache';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  getSnapshotCollection,
  SNAPSHOT_DOCUMENTS,
  SNAPSHOT_PHONE_STORAGE,
  SNAPSHOT_TIME,
} from '../snapshot';

test.each([
  ['users', profileSchema, []],
  ['gear', gearSchema, []],
  ['sessions', sessionSchema, ['windLookup']],
  ['livePresence', presenceSchema, []],
  ['windAlerts', windAlertSchema, []],
  ['plans', planSchema, []],
  ['spots', spotSchema, ['status', 'createdBy']],
  ['spots/bay/messages', chatMessageSchema, []],
  ['reports', reportSchema, []],
  ['trackPreviews', trackPreviewSchema, ['id', 'userId']],
  ['rigGuides', guideSchema, ['id']],
  ['riderSummaries', summarySchema, ['id']],
  ['leaderboardRows', leaderboardRowSchema, []],
  ['feedEntries', feedEntrySchema, []],
  ['forecastHours', forecastSchema, []],
  ['stationReadings', stationSchema, []],
  ['garminLinks', garminLinkSchema, ['issuedAt']],
])('stored %s parse without loss', (name, schema, fieldsOutsideSchema) => {
  const documents = getSnapshotCollection(name);
  expect(documents).not.toEqual([]);
  expect(documents.map(document => schema.parse(document))).toMatchObject(
    documents.map(document => omit(document, fieldsOutsideSchema)),
  );
});

test('a stored track gives the figures of its session', () => {
  const session = getSnapshotCollection('sessions').find(({ track }) => track);
  expect(session).toMatchObject(
    analyzeTrack(decodeTrack(SNAPSHOT_DOCUMENTS[`tracks/${session.id}_0`].gzip)).stats,
  );
});

test('a stored ledger gives the stored summary', () => {
  const { entries } = decodeGzipJson(SNAPSHOT_DOCUMENTS['ledgers/ana']);
  expect(SNAPSHOT_DOCUMENTS['riderSummaries/ana']).toMatchObject(buildSummary(entries));
});

test('stored spot packs keep their merges', () => {
  const catalogue = createCatalogue(
    getSnapshotCollection('spotPacks').flatMap(({ rows = '[]' }) => unpackSpots(rows)),
  );
  expect(catalogue.find('cove').name).toBe('Test Bay');
});

test('a stored cache entry is readable', async () => {
  const cache = createCache(createMemoryStorage(SNAPSHOT_PHONE_STORAGE), 'ana');
  expect(await cache.read('users/ana', profileSchema)).toMatchObject({
    at: SNAPSHOT_TIME,
    value: SNAPSHOT_DOCUMENTS['users/ana'],
  });
});
