import { randomUUID } from 'node:crypto';
import { POWER_TYPES } from '~/domain/discipline';
import { sizeScale } from '~/domain/gear';
import { newPresence } from '~/domain/presence';
import { newSession } from '~/domain/session';
import { DAY, HOUR } from '~/domain/time';

export const aPiece = (type, size, label = '') => ({
  id: `${type}-${Math.round(size * 100)}`,
  type,
  size,
  label,
  sizeUnit: sizeScale(type).unit,
});

export const aGear = (type, size, fields = {}) => ({
  ...aPiece(type, size),
  userId: 'ana',
  discipline: 'windsurf',
  retired: false,
  ...fields,
});

export const aRig = (size = 5.3, { discipline = 'windsurf', foil = false } = {}) => ({
  power: aPiece(POWER_TYPES[discipline], size),
  board: aPiece('board', 94),
  finOrFoil: foil ? aPiece('foil', 1100) : null,
});

export const aProfile = (fields = {}) => ({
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

export const aSpot = (fields = {}) => ({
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

export const aSession = ({ start = Date.now() - DAY, ...fields } = {}) =>
  newSession({
    id: randomUUID(),
    userId: 'ana',
    spotId: 'bay',
    discipline: 'windsurf',
    rig: aRig(),
    typedWindKn: 18,
    start,
    end: start + HOUR,
    ...fields,
  });

export const aPresence = (fields = {}) => ({
  ...newPresence(
    { id: randomUUID(), spotId: 'bay', discipline: 'windsurf', rig: aRig(), typedWindKn: null },
    { id: 'ana', displayName: 'Ana' },
    Date.now(),
  ),
  ...fields,
});
