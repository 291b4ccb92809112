import times from 'lodash/times';
import { fetchSentPushes } from '~/dev/controlClient';
import { packIdOf } from '~/domain/spot/pack';
import { floorToInterval, HOUR, MINUTE } from '~/domain/time';
import { encodeSamples } from '~/domain/wind/sample';
import { buildAlert, buildWindSample } from '../support/builders';
import { getAppProject, putDocuments } from '../support/project';
import { offsetPosition } from '../support/tracks';
import { expect, test } from './fixtures';
import { listOwnDocuments, saveAlertAndWait, setReading } from './steps';

test('acceptance 5: a matching reading sends one push a day', async ({ rider, spot }) => {
  // An empty forecast, so that only the reading can match.
  await putDocuments(getAppProject().db, 'forecastHours', {
    id: spot.id,
    fetchedAt: Date.now(),
    hours: encodeSamples([]),
  });
  const ana = await rider({ path: `/spot/${spot.id}`, gear: [['sail', 6.5, 'Freeride']] });
  await ana.tap('Set alert');
  await ana.field('Minimum').fill('15');
  await ana.field('Maximum').fill('25');
  const token = await saveAlertAndWait(ana);

  await setReading(spot, 18);
  await expect
    .poll(() => fetchSentPushes(token))
    .toMatchObject([
      { title: `${spot.name}: 18 kn now`, body: expect.stringContaining('Rig your Freeride 6.5') },
    ]);
  await setReading(spot, 19);
  await expect(ana.group('Wind now')).toContainText('19 kn');
  expect(await fetchSentPushes(token)).toHaveLength(1);
});

test('acceptance 6: a reading that is 40 minutes old is labelled stale', async ({
  rider,
  spot,
}) => {
  await setReading(spot, 18, 40);
  const ana = await rider({ path: `/spot/${spot.id}` });
  await expect(ana.group('Wind now')).toContainText(/18 kn.*4[01] min ago · stale/);
});

test('a reading becomes stale while the screen is open', async ({ rider, spot }) => {
  await setReading(spot, 18, 20);
  const ana = await rider({ path: `/spot/${spot.id}`, prepare: page => page.clock.install() });
  await expect(ana.group('Wind now')).toContainText(/2[01] min ago$/);
  await ana.page.waitForFunction(() => localStorage['clock-offset']);
  await ana.page.route(/serverTime/, route => route.abort());
  await ana.page.clock.fastForward(11 * MINUTE);
  await expect(ana.group('Wind now')).toContainText('stale');
});

test('without a station the header shows the forecast, in the chosen unit', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: `/spot/${spot.id}`, profile: { units: 'kmh' } });
  await expect(ana.group('Wind now')).toContainText(/\d+ km\/h.*No station nearby · Forecast/);
});

test('the chart of a constant forecast has whole-number axis labels', async ({ rider, spot }) => {
  const firstHour = floorToInterval(Date.now(), HOUR);
  await putDocuments(getAppProject().db, 'forecastHours', {
    id: spot.id,
    fetchedAt: Date.now(),
    hours: encodeSamples(times(72, index => buildWindSample(firstHour + index * HOUR))),
  });
  const ana = await rider({ path: `/spot/${spot.id}?tab=forecast` });
  await ana.page.getByLabel('Day', { exact: true }).getByRole('radio').nth(1).click();
  const chart = ana.page.getByRole('img', { name: /^Chart of wind/ });
  await expect(chart.getByText('0', { exact: true })).toBeVisible();
});

test('the map keeps its pin winds after an offline restart', async ({ rider, spot }) => {
  const ana = await rider({ profile: { homeSpotId: spot.id } });
  for (const key of ['spotPacks', `windPacks/${packIdOf(spot)}`, `users/${ana.userId}`]) {
    await ana.page.waitForFunction(name => localStorage[name], `cache:${ana.userId}:${key}`);
  }
  await ana.setPhone({ online: false });
  await ana.page.reload();
  await expect(ana.button(new RegExp(`^${spot.name}, \\d+ kn`))).toBeVisible();
  await expect(ana.text(/offline · (just now|.* ago)/)).toBeVisible();
});

test('with notifications denied, an alert stays saved under a banner', async ({ rider, spot }) => {
  const ana = await rider({
    path: '/alerts',
    profile: { homeSpotId: spot.id },
    phone: { push: 'denied' },
  });
  await ana.tap('Add alert');
  await ana.tap('Save alert');
  await expect(ana.toggle(`Alert for ${spot.name}`)).toBeChecked();
  await expect(ana.button('Open settings')).toBeVisible();
});

test('an alert can be switched off', async ({ rider, spot }) => {
  const ana = await rider({ path: '/alerts' });
  await putDocuments(
    getAppProject().db,
    'windAlerts',
    buildAlert({ userId: ana.userId, spotId: spot.id, lastFiredAt: 1 }),
  );
  await ana.toggle(`Alert for ${spot.name}`).click();
  await expect
    .poll(() => listOwnDocuments(ana, 'windAlerts'))
    .toMatchObject([{ enabled: false, lastFiredAt: 1 }]);
});

test('a spot is rejected beside another, and added at a clear position', async ({
  rider,
  spot,
}) => {
  const ana = await rider({
    profile: { homeSpotId: spot.id },
    phone: { position: offsetPosition(spot, 0, 1500) },
  });
  await ana.tap('Add a spot');
  await ana.field('Name').fill('North Launch');
  await ana.tap('Add spot');
  await expect(ana.text(new RegExp(`${spot.name} is \\d+ m away`))).toBeVisible();
  await ana.tap('Use my position');
  await expect(ana.text(`1.5 km from ${spot.name}`)).toBeVisible();
  await ana.tap('Add spot');
  await expect(ana.page.getByRole('heading', { name: 'North Launch' })).toBeVisible();
  await expect(ana.group('Wind now')).toContainText('Forecast');
});
