// Rebuilds data/spots.csv. data/README.md describes the method.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import timeZoneAt from '@photostructure/tz-lookup';
import { stringify } from 'csv-stringify/sync';
import { distanceKm, type Position } from '~/domain/geo';
import { indexByPosition } from '~/domain/nearest';
import { SPOT_SPACING_KM } from '~/domain/spot/spot';
import { readRows } from './readRows';
import { CATALOGUE_FILE, KNOWN_SPOTS_FILE, knownRowSchema, type CatalogueRow } from './spots/csv';
import { readShoreline, readTowns, type Town } from './spots/sources';
import { WIND_TOWNS } from './spots/windTowns';

const SHORE_TOWN_KM = 2;
const WIND_TOWN_SHORE_KM = 5;
const WIND_TOWN_SPACING_KM = 1;
const THINNED_SPACING_KM = 20;

const towns = readTowns();
const nearestTowns = indexByPosition(towns);
const nearestShore = indexByPosition(readShoreline());
const rows: CatalogueRow[] = [];

function addIfClear(
  row: Omit<CatalogueRow, 'timeZone'>,
  spacingKm: number,
  ashore: Position,
): void {
  const crowded = rows.some(
    other => Math.abs(other.lat - row.lat) < 1 && distanceKm(other, row) < spacingKm,
  );
  if (!crowded) rows.push({ ...row, timeZone: timeZoneAt(ashore.lat, ashore.lon) });
}

function addShorePlace(town: Town, withinKm: number, spacingKm: number): void {
  const [shore] = nearestShore(town, 1, withinKm);
  if (!shore) return;
  const { name, country } = town;
  // Whole degrees, so that the id survives GeoNames nudging a town.
  const identity = [country, name, Math.round(town.lat), Math.round(town.lon)].join();
  const id = `gn-${createHash('sha1').update(identity).digest('hex').slice(0, 10)}`;
  if (rows.some(row => row.id === id)) return;
  addIfClear(
    { id, name, ...shore, country, near: name, disciplines: [], tier: 'unconfirmed' },
    spacingKm,
    town,
  );
}

for (const known of readRows(KNOWN_SPOTS_FILE, knownRowSchema)) {
  const around = nearestTowns(known, 50);
  // Zones are coarse at borders and at sea, so a spot takes that of a town in its own country.
  const town = around.find(({ country }) => country === known.country) ?? around[0];
  const [, name = known.name, near = town?.name ?? ''] =
    /^(.+) \(near (.+)\)$/.exec(known.name) ?? [];
  addIfClear({ ...known, name, near, tier: 'known' }, SPOT_SPACING_KM, town ?? known);
}
for (const town of towns) {
  if (WIND_TOWNS[town.country]?.includes(town.name))
    addShorePlace(town, WIND_TOWN_SHORE_KM, WIND_TOWN_SPACING_KM);
}
for (const town of towns) addShorePlace(town, SHORE_TOWN_KM, THINNED_SPACING_KM);

writeFileSync(
  CATALOGUE_FILE,
  stringify(
    rows.map(row => ({ ...row, disciplines: row.disciplines.join('|') })),
    {
      header: true,
      columns: ['id', 'name', 'lat', 'lon', 'country', 'near', 'timeZone', 'tier', 'disciplines'],
    },
  ),
);
const known = rows.filter(row => row.tier === 'known').length;
console.log(`${rows.length} spots: ${known} known, ${rows.length - known} unconfirmed`);
