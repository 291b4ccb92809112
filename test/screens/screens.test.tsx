import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, screen } from '@testing-library/react-native';
import difference from 'lodash/difference';
import { SCREENS } from '~/app/navigation/screens';
import { JOBS } from '~/app/outbox/jobs';
import { loadItems } from '~/lib/outbox/stored';
import { getSnapshotCollection, SNAPSHOT_PHONE_STORAGE } from '../formats/snapshot';
import { createMemoryStorage } from '../support/memoryStorage';
import { flushUpdates, renderApp } from './support/renderApp';

const sessionPath = `session/${getSnapshotCollection('trackPreviews')[0].id}`;

/** Entries are [route name, path, expected text]. */
const CASES = [
  ['Tabs', 'map', /Home spot/],
  ['Tabs', 'feed', 'Recent sessions'],
  ['Tabs', 'quiver', /best 24.0 kn/],
  ['Tabs', 'sessions', 'Top 24.0 kn'],
  ['Tabs', 'more', 'Moderation'],
  ['Spot', 'spot/bay', '5.3 m²'],
  ['Spot', 'spot/bay?tab=riders', 'You'],
  ['Spot', 'spot/bay?tab=forecast', 'Pack list'],
  ['Spot', 'spot/bay?tab=chat', 'Steady at the buoy'],
  ['Spot', 'spot/bay?tab=plans', '2 going: Ben, You'],
  ['Spot', 'spot/bay?tab=leaderboard', '24.0 kn'],
  ['GearEditor', 'gear', 'Brand and model'],
  ['GoLive', 'go-live', 'Location is off'],
  ['ChangeRig', 'change-rig', 'Use this rig'],
  ['Session', sessionPath, 'Racing alpha'],
  ['SessionEditor', 'edit-session', 'Save session'],
  ['Track', `${sessionPath}/track`, /Alpha run/],
  ['Trim', `${sessionPath}/trim`, 'Use the whole recording'],
  ['Insights', 'insights', 'Your fastest combination'],
  ['AddSpot', 'add-spot?lat=36.01&lon=-5.6', '1.1 km from Test Bay'],
  ['Alerts', 'alerts', /any direction/],
  ['AlertEditor', 'edit-alert?alertId=alert', 'Next matching hours'],
  ['PlanEditor', 'spot/bay/add-plan', 'Post plan'],
  ['Leaderboards', 'leaderboards', '24.0 kn'],
  ['Calculators', 'calculators', '6.0 m² (guidance)'],
  ['Moderation', 'moderation', 'Hide message'],
  ['MergeSpots', 'merge-spots', 'Spot to keep'],
  ['BlockedRiders', 'blocked-riders', 'Nobody is blocked'],
  ['Credits', 'credits', 'OpenWindMap'],
  ['DeleteAccount', 'delete-account', 'Type DELETE'],
  ['Outbox', 'outbox', 'Everything is sent'],
  ['Settings', 'settings', 'Coming soon'],
  ['Profile', 'profile', 'Display name'],
];

test('every route has a case', () => {
  expect(
    difference(
      Object.keys(SCREENS),
      CASES.map(([name]) => name),
    ),
  ).toEqual([]);
});

test.each(CASES)('%s renders at %s', async (_, path, expectedText) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  await renderApp(path);
  // Charts render after their first layout.
  for (const chart of screen.queryAllByRole('img'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await flushUpdates();
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect([...consoleError.mock.calls, ...recordError.mock.calls]).toEqual([]);
});

test('a user without a profile sees onboarding', async () => {
  await renderApp('map', { uid: 'newcomer' });
  expect(screen.getByText('About you')).toBeOnTheScreen();
});

test('every kind of item in a format 1 outbox parses without loss', async () => {
  const items = await loadItems(createMemoryStorage(SNAPSHOT_PHONE_STORAGE), 'ana');
  expect(items).toHaveLength(16);
  for (const { kind, payload } of items)
    expect(JOBS.find(job => job.kind === kind).schema.parse(payload)).toEqual(payload);
});
