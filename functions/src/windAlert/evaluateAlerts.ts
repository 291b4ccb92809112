import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import map from 'p-map';
import { getLocalTime } from '~/domain/time';
import { forecastSchema, getUpcomingHours } from '~/domain/wind/forecast';
import { decodeSamples } from '~/domain/wind/sample';
import { selectStation, STATION_SOURCES } from '~/domain/wind/station';
import { windAlertSchema } from '~/domain/windAlert/alert';
import { evaluateAlert } from '~/domain/windAlert/evaluate';
import { parseDoc, readDocs } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';
import { readStationIndex, type IndexedStation } from '../weather/stationIndex';
import { buildPushes } from './buildPushes';
import { deliverPushes } from './deliverPushes';

/** Bounds memory, and is the most pushes that a `PushSender` takes in one call. */
const ALERTS_PER_PAGE = 500;

async function readStationsBySpot(db: Firestore): Promise<Map<string, IndexedStation[]>> {
  const stationsBySpot = new Map<string, IndexedStation[]>();
  for (const source of STATION_SOURCES) {
    for (const station of await readStationIndex(db, source)) {
      for (const spotId of station.spotIds)
        stationsBySpot.set(spotId, [...(stationsBySpot.get(spotId) ?? []), station]);
    }
  }
  return stationsBySpot;
}

export async function evaluateAlerts(server: Server): Promise<void> {
  const { db } = server;
  const now = server.now();
  const [catalogue, stationsBySpot, alerts] = await Promise.all([
    readCatalogue(db),
    readStationsBySpot(db),
    db.collection('windAlerts').where('enabled', '==', true).get(),
  ]);
  // Time zone conversion dominates the CPU time, and all spots in a zone convert the same hours.
  const getZoneConverter = memoize((timeZone: string) =>
    memoize((instant: number) => getLocalTime(instant, timeZone)),
  );

  async function processPage(snapshots: QueryDocumentSnapshot[]): Promise<void> {
    const candidates = snapshots.flatMap(snapshot => {
      const alert = parseDoc(snapshot, windAlertSchema);
      const spot = alert && catalogue.find(alert.spotId);
      return spot ? { snapshot, alert, spot } : [];
    });
    const forecasts = await readDocs(
      db,
      uniq(candidates.map(({ spot }) => `forecastHours/${spot.id}`)),
      forecastSchema,
    );
    const hoursBySpot = new Map(
      forecasts.map(({ id, hours }) => [id, getUpcomingHours(decodeSamples(hours), now)]),
    );
    const matched = candidates.flatMap(({ snapshot, alert, spot }) => {
      const reading = selectStation(stationsBySpot.get(spot.id) ?? [], spot, now)?.reading ?? null;
      const match = evaluateAlert(
        alert,
        {
          reading,
          upcomingHours: hoursBySpot.get(spot.id) ?? [],
          toLocalTime: getZoneConverter(spot.timeZone),
        },
        now,
      );
      return match ? { snapshot, alert, spot, ...match } : [];
    });
    await deliverPushes(server, await buildPushes(server, matched));
  }

  // Sorted by spot, so that each forecast is read for one page only.
  const pages = chunk(
    sortBy(alerts.docs, snapshot => snapshot.get('spotId')),
    ALERTS_PER_PAGE,
  );
  await map(pages, processPage, { concurrency: 2, stopOnError: false });
}
