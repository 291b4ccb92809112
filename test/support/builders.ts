import { randomUUID } from 'node:crypto';
import { POWER_TYPES } from '~/domain/discipline';
import { sizeScale } from '~/domain/gear';
import { newPresence } from '~/domain/presence';
import { newSession } from '~/domain/session';
import { DAY, HOUR } from '~/domain/time';

export const buildPiece = (type, size, label = '') => ({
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
