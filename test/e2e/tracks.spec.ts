import { postControl } from '~/dev/controlClient';
import { DAY } from '~/domain/time';
import { buildRig, buildSession } from '../support/builders';
import { getAppProject, putDocuments } from '../support/project';
import {
  buildFit,
  buildGpx,
  buildSamples,
  buildTcx,
  getYesterdaySpan,
  GYBE_LEGS,
  offsetPosition,
} from '../support/tracks';
import { expect, test } from './fixtures';
import { downloadFile, importFiles, listOwnDocuments } from './steps';

const buildGybeGpx = spot =>
  buildGpx(buildSamples(GYBE_LEGS, { origin: spot, start: getYesterdaySpan().start }));

async function openImportedSession(phone, gpx) {
  await importFiles(phone, { 'RIDE.GPX': gpx });
  await phone.tap(/RIDE.GPX/);
}

test('acceptance 7: a Garmin activity that arrives twice is one session at the spot', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: '/sessions' });
  await ana.tap('Connect Garmin');
  await expect(ana.button('Connect Garmin')).toBeHidden();
  const activity = { userId: ana.userId, daysAgo: 1, ...offsetPosition(spot, 0, 1500) };
  await postControl('garmin-activity', activity);
  await postControl('garmin-activity', activity);

  await expect(ana.button(new RegExp(spot.name))).toContainText('Garmin simulated watch');
  await expect.poll(() => listOwnDocuments(ana, 'garminInbox')).toEqual([]);
  expect(await listOwnDocuments(ana, 'sessions')).toMatchObject([{ spotId: spot.id }]);
});

test('acceptance 8: a 520 m gybe run at 24 kn shows an Alpha 500 of 24.0', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: '/sessions' });
  await openImportedSession(ana, buildGybeGpx(spot));
  await expect(ana.group(/^Alpha 500/)).toContainText('24.0 kn');
});

test('acceptance 9: the sail calculator gives 7.0 m² for 80 kg in 15 kn', async ({ rider }) => {
  const ana = await rider({ path: '/calculators', profile: { weightKg: 60 } });
  await ana.field('Weight').fill('80');
  await ana.field('Wind').fill('15');
  await expect(ana.group('Sail size')).toContainText('7.0 m² (guidance)');
});

test('acceptance 12: a manual session is absent from the top speed leaderboard', async ({
  rider,
  spot,
}) => {
  const [ana, ben] = await Promise.all([
    rider({ path: '/sessions' }),
    rider({ path: '/sessions', profile: { displayName: 'Ben', homeSpotId: spot.id } }),
  ]);
  await importFiles(ana, { 'ride.gpx': buildGybeGpx(spot) });
  await ben.tap('Add manual session');
  await ben.tap('Save session');

  await ana.page.goto(`/spot/${spot.id}?tab=leaderboard`);
  await ana.radio('Longest').click();
  await expect(ana.button(/Ben/)).toBeVisible();
  await ana.radio('Top speed').click();
  await expect(ana.text('24.0 kn')).toBeVisible();
  await expect(ana.button(/Ben/)).toBeHidden();
});

test('each picked file gets its own result', async ({ rider }) => {
  const ana = await rider({ path: '/sessions' });
  const samples = buildSamples(GYBE_LEGS, { origin: { lat: 40, lon: -40 } });
  await importFiles(ana, {
    'empty.gpx': '',
    'ride.fit': buildFit(samples),
    'ride.tcx': buildTcx(samples),
  });
  await expect(ana.page.getByRole('dialog')).toContainText(
    /This file is empty.*Imported.*You already have this session/,
  );
});

test('trimming off the drive home lowers the top speed', async ({ rider, spot }) => {
  const ana = await rider({ path: '/sessions' });
  await openImportedSession(
    ana,
    buildGpx(
      buildSamples(
        [20, 0, 50].map(knots => ({ seconds: 120, knots })),
        { origin: spot },
      ),
    ),
  );
  await ana.tap('Trim track');
  await ana.page.getByRole('slider', { name: 'End' }).click();
  await ana.tap(/^Keep [23] min/);
  await expect(ana.group(/^Top speed/)).toContainText('20.0 kn');
});

test('an exported GPX file has the imported track', async ({ rider, spot }) => {
  const ana = await rider({ path: '/sessions' });
  const gpx = buildGybeGpx(spot);
  await openImportedSession(ana, gpx);
  expect(String(await downloadFile(ana, 'Export GPX'))).toBe(gpx.replace('Test', spot.name));
});

test('Insights names a combination whose gear is not in the quiver', async ({ rider, spot }) => {
  const ana = await rider({ path: '/insights', gear: [] });
  await putDocuments(
    getAppProject().db,
    'sessions',
    buildSession({
      userId: ana.userId,
      spotId: spot.id,
      rig: buildRig(6.2),
      start: Date.now() - 9 * DAY,
    }),
  );
  await importFiles(ana, { 'ride.gpx': buildGybeGpx(spot) });
  await ana.tap('Done');
  await expect(ana.group('Your fastest combination')).toContainText('24.0 knSail 6.2');
});
