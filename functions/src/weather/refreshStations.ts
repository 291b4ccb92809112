import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { distanceKm } from '~/domain/geo';
import { withoutId } from '~/domain/id';
import { indexByPosition } from '~/domain/nearest';
import { isWithin } from '~/domain/number';
import { SPOT_SPACING_KM, type Spot } from '~/domain/spot/spot';
import { DAY, MINUTE } from '~/domain/time';
import { decodeSamples, encodeSamples } from '~/domain/wind/sample';
import {
  selectStation,
  STATION_RANGE_KM,
  STATION_SOURCES,
  stationSchema,
  type StationReport,
  type StationSource,
} from '~/domain/wind/station';
import { writeInBatches } from '../lib/batch';
import { logFailure } from '../lib/logFailure';
import { readDocs } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';
import { readStationIndex, writeStationIndex, type IndexedStation } from './stationIndex';

const READING_RETENTION_MS = 3 * DAY;
const MAX_CLOCK_SKEW_MS = 15 * MINUTE;
const STATIONS_PER_BATCH = 200;

/** Assigns to each spot the only stations that `selectStation` can return: the nearest, and the nearest fresh. */
function assignSpots(
  reports: StationReport[],
  spots: readonly Spot[],
  source: StationSource,
  now: number,
): IndexedStation[] {
  const findNearest = indexByPosition(reports);
  const spotIdsByReport = new Map<StationReport, string[]>();
  for (const spot of spots) {
    const inRange = findNearest(spot, Infinity, STATION_RANGE_KM[source]);
    for (const report of new Set([inRange[0], selectStation(inRange, spot, now)])) {
      if (report) spotIdsByReport.set(report, [...(spotIdsByReport.get(report) ?? []), spot.id]);
    }
  }
  return reports.map(report => ({ ...report, spotIds: spotIdsByReport.get(report) ?? [] }));
}

async function writeStations(
  db: Firestore,
  stations: IndexedStation[],
  now: number,
): Promise<void> {
  const stored = keyBy(
    await readDocs(
      db,
      stations.map(({ id }) => `stationReadings/${id}`),
      stationSchema,
    ),
    'id',
  );
  await writeInBatches(db, stations, (batch, station) => {
    const { id, reading } = station;
    const earlier = decodeSamples(stored[id]?.history).filter(
      ({ at }) => at > now - READING_RETENTION_MS && at < reading.at,
    );
    batch.set(db.doc(`stationReadings/${id}`), {
      ...withoutId(station),
      history: encodeSamples([...earlier, reading]),
    });
  });
}

async function refreshSource(
  { db, now, weather }: Server,
  source: StationSource,
  spots: readonly Spot[],
): Promise<void> {
  const fetched = await weather.fetchStations(source);
  const previous = await readStationIndex(db, source);
  const previousById = keyBy(previous, 'id');
  const retention = { min: now() - READING_RETENTION_MS, max: now() + MAX_CLOCK_SKEW_MS };
  const newestFirst = sortBy([...fetched, ...previous], ({ reading }) => -reading.at).filter(
    ({ reading }) => isWithin(reading.at, retention),
  );

  const stations = assignSpots(uniqBy(newestFirst, 'id'), spots, source, now())
    .map(station => {
      // Earlier assignments stay until the station moves, so that sessions can use its history.
      const stored = previousById[station.id];
      const hasMoved = !stored || distanceKm(stored, station) > SPOT_SPACING_KM;
      return hasMoved ? station : { ...station, spotIds: union(stored.spotIds, station.spotIds) };
    })
    .filter(({ spotIds }) => spotIds.length);

  const changed = stations.filter(station => !isEqual(station, previousById[station.id]));
  const removedIds = difference(
    Object.keys(previousById),
    stations.map(({ id }) => id),
  );
  if (!changed.length && !removedIds.length) return;
  for (const batch of chunk(changed, STATIONS_PER_BATCH)) await writeStations(db, batch, now());
  await writeInBatches(db, removedIds, (batch, id) =>
    batch.delete(db.doc(`stationReadings/${id}`)),
  );
  await writeStationIndex(db, source, stations);
}

/** A source that fails keeps its stored readings and does not affect the other sources. */
export async function refreshStations(server: Server): Promise<void> {
  const { spots } = await readCatalogue(server.db);
  await Promise.all(
    STATION_SOURCES.map(source =>
      logFailure(`Refresh of ${source} stations`, refreshSource(server, source, spots)),
    ),
  );
}
