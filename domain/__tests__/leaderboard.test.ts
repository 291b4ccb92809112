import { buildLogEntry } from '~/test/support/builders';
import { buildLeaderboardRows } from '../leaderboard';
import { DAY, HOUR, MINUTE } from '../time';

const NOON = Date.UTC(2026, 5, 1, 12);

function getRow(sessions, boardId = 'all_world') {
  return buildLeaderboardRows({ id: 'ana', displayName: 'Ana' }, sessions.map(buildLogEntry)).find(
    row => row.boardId === boardId,
  );
}

test('a session without a track has no top speed', () => {
  expect(getRow([{ typedDistanceKm: 20 }]).topSpeedKn).toBeNull();
});

test('top speed is that of the fastest session', () => {
  const row = getRow([
    { id: 'fast', start: NOON, topSpeedKn: 30 },
    { start: NOON + DAY, topSpeedKn: 25 },
  ]);
  expect(row.topSpeedKn).toEqual({ value: 30, sessionId: 'fast' });
});

test('distance sums tracked and typed distances', () => {
  expect(
    getRow([
      { start: NOON, distanceKm: 12.5 },
      { start: NOON + DAY, typedDistanceKm: 20 },
    ]).distanceKm.value,
  ).toBe(32.5);
});

test('overlapping sessions count once', () => {
  expect(
    getRow([
      { start: NOON, typedDistanceKm: 20 },
      { start: NOON + MINUTE, typedDistanceKm: 20 },
    ]).distanceKm.value,
  ).toBe(20);
});

test.each([
  ['Europe/Madrid', 1],
  ['Australia/Perth', 2],
])('days are distinct local dates in %s', (timeZone, expected) => {
  expect(
    getRow([
      { start: NOON, timeZone },
      { start: NOON + 5 * HOUR, timeZone },
    ]).dayCount.value,
  ).toBe(expected);
});

test('the season is the calendar year at the spot', () => {
  expect(
    getRow(
      [{ start: Date.UTC(2026, 11, 31, 22), timeZone: 'Pacific/Auckland' }],
      'windsurf_season_2027',
    ),
  ).toBeDefined();
});

test.each(['isPrivate', 'isStruck'])('a session with %s is not ranked', flag => {
  expect(getRow([{ [flag]: true }])).toBeUndefined();
});

test('a recording of more than 16 hours is not the longest session', () => {
  expect(getRow([{ start: NOON, end: NOON + 20 * HOUR }]).longestSessionMs).toBeNull();
});
