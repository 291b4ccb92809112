import { randomUUID } from 'node:crypto';
import { POWER_TYPES } from '~/domain/discipline';
import { sizeScale } from '~/domain/gear';
import { toLogEntry } from '~/domain/logbook/entry';
import { createPlan } from '~/domain/plan';
import { newPresence } from '~/domain/presence';
import { newSession, sessionSchema } from '~/domain/session';
import { DAY, HOUR } from '~/domain/time';
import { encodeSamples } from '~/domain/wind/sample';
import { createAlertEntry } from '~/domain/windAlert/alert';

const buildPiece = (type, size, label = '') => ({
  id: `${type}-${Math.round(size * 100)}`,
  type,
  size,
  label,
  sizeUnit: sizeScale(type).unit,
});

export const buildGear = (type, size, fields = {}) => ({
  ...buildPiece(type, size),
  userId: 'ana',
  discipline: 'windsurf',
  retired: false,
  ...fields,
});

export const buildRig = (size = 5.3, { discipline = 'windsurf', foil = false } = {}) => ({
  power: buildPiece(POWER_TYPES[discipline], size),
  board: buildPiece('board', 94),
  finOrFoil: foil ? buildPiece('foil', 1100) : null,
});

export const buildProfile = (fields = {}) => ({
  displayName: 'Ana',
  weightKg: 80,
  disciplines: ['windsurf'],
  homeSpotId: null,
  followedSpotIds: [],
  blockedUserIds: [],
  units: 'kn',
  pushToken: null,
  createdAt: 1,
  ...fields,
});

export const buildSpot = (fields = {}) => ({
  id: 'bay',
  name: 'Test Bay',
  lat: 36,
  lon: -5.6,
  near: 'Tarifa',
  country: 'ES',
  countryName: 'Spain',
  timeZone: 'Europe/Madrid',
  disciplines: [],
  tier: 'known',
  mergedInto: null,
  ...fields,
});

export const buildSession = ({ start = Date.now() - DAY, ...fields } = {}) =>
  newSession({
    id: randomUUID(),
    userId: 'ana',
    spotId: 'bay',
    discipline: 'windsurf',
    rig: buildRig(),
    typedWindKn: 18,
    start,
    end: start + HOUR,
    ...fields,
  });

export const buildPresence = (fields = {}) => ({
  ...newPresence(
    { id: randomUUID(), spotId: 'bay', discipline: 'windsurf', rig: buildRig(), typedWindKn: null },
    { id: 'ana', displayName: 'Ana' },
    Date.now(),
  ),
  ...fields,
});

export const buildAlert = (fields = {}) => ({
  ...createAlertEntry({ id: randomUUID(), userId: 'ana', spotId: 'bay' }),
  maxKn: 25,
  ...fields,
});

export const buildPlan = (fields = {}) => ({
  ...createPlan({
    id: randomUUID(),
    spotId: 'bay',
    startsAt: Date.now() + DAY,
    note: 'Meet at noon',
    creatorId: 'ana',
    creatorName: 'Ana',
  }),
  ...fields,
});

export const buildWindSample = (at, windKn = 18, fields = {}) => ({
  at,
  windKn,
  gustKn: null,
  dirDeg: 90,
  ...fields,
});

export function buildLogEntry({ weightKg = 80, timeZone = 'Europe/Madrid', ...fields } = {}) {
  const session = sessionSchema.parse(buildSession(fields));
  return toLogEntry(session, { spotId: session.spotId, timeZone, weightKg });
}

export function buildStation(id, position, readings) {
  return {
    id,
    ...position,
    source: 'metar',
    name: id,
    spotIds: ['bay'],
    reading: readings.at(-1),
    history: encodeSamples(readings),
  };
}
