import { buildPresence, buildRig } from '~/test/support/builders';
import { presenceState } from '../presence';
import { changeRig, sizeTrends } from '../rigChange';
import { HOUR, MINUTE, nextClockTime } from '../time';

const presence = buildPresence({ startedAt: 0 });

test.each([
  [{}, 8 * HOUR - 1, 'live'],
  [{}, 8 * HOUR, 'expired'],
  [{ returnBy: HOUR }, HOUR, 'live'],
  [{ returnBy: HOUR }, HOUR + 1, 'overdue'],
  [{ returnBy: HOUR }, 20 * HOUR, 'overdue'],
  [{ returnBy: HOUR }, 25 * HOUR, 'unresolved'],
  [{ returnBy: HOUR, endedAt: 2 * HOUR }, 3 * HOUR, 'ended'],
])('a presence with %j at time %d is %s', (fields, now, expected) => {
  expect(presenceState({ ...presence, ...fields }, now)).toBe(expected);
});

test('changing the sail starts a new stretch', () => {
  expect(changeRig(presence, buildRig(4.7), null, HOUR)).toMatchObject({
    rigChangedAt: HOUR,
    earlierRigs: [{ start: 0, size: 5.3 }],
  });
});

test('changing only the board starts no stretch', () => {
  expect(changeRig(presence, { ...presence.rig, board: null }, null, HOUR).earlierRigs).toEqual([]);
});

describe('size trends', () => {
  const changedDown = { ...presence, ...changeRig(presence, buildRig(4.7), null, HOUR) };

  test('two changes in the same direction are a trend', () => {
    expect(sizeTrends([changedDown, changedDown], HOUR + 30 * MINUTE)).toEqual([
      { way: 'down', riders: 2 },
    ]);
  });

  test('one change is not a trend', () => {
    expect(sizeTrends([changedDown, presence], HOUR)).toEqual([]);
  });

  test('changes older than 30 minutes are ignored', () => {
    expect(sizeTrends([changedDown, changedDown], HOUR + 31 * MINUTE)).toEqual([]);
  });
});

test('a return time after midnight falls on the next day', () => {
  const now = Date.parse('2027-01-07T23:30+01:00');
  expect(nextClockTime(now, Date.parse('2027-01-07T00:30+01:00'), 'Europe/Madrid')).toBe(
    now + HOUR,
  );
});
