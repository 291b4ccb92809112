import { HOUR } from '~/domain/time';
import { buildGear, buildPresence } from '../support/builders';
import { getAppProject, putDocuments } from '../support/project';
import { expect, test } from './fixtures';
import { addGear, findSpot, goLive, onboard } from './steps';

test('acceptance 3: a second device sees the count at 1 and the gear', async ({ rider, spot }) => {
  const path = `/spot/${spot.id}`;
  const [ana, ben] = await Promise.all([
    rider({ path }),
    rider({ path, profile: { displayName: 'Ben', homeSpotId: spot.id } }),
  ]);
  await ben.tab('Live riders 0').click();

  await goLive(ana, 'Freewave 5.3');
  await expect(ben.tab('Live riders 1')).toBeVisible();
  await expect(ben.text(/^Ana$/)).toBeVisible();
  await expect(ben.text('Freewave 5.3 · Quad 94 l')).toBeVisible();
  await ben.tap('Back');
  await expect(ben.button(new RegExp(`^${spot.name},.* 1 on the water`))).toBeVisible();
});

test('three riders fill a guide from empty accounts, and edits move it back', async ({
  device,
  spot,
}) => {
  async function ride(name, size, wind) {
    const phone = await device();
    await onboard(phone, name);
    await addGear(phone, 'Sail', size);
    await findSpot(phone, spot);
    await goLive(phone);
    await phone.tap("I'm back");
    await phone.tap(/Open-Meteo model/);
    await phone.field('Wind').fill(wind);
    await phone.tap('Just right');
    await phone.tab('Rig guide').click();
    return phone;
  }

  const ana = await ride('Ana', '5.0', '15');
  const ben = await ride('Ben', '5,3', '17');
  await expect(ana.group('15–20: Not enough data, 2 sessions')).toBeVisible();
  await expect(ana.text('Unconfirmed place')).toBeHidden();
  await ride('Cem', '6.2', '19.9');
  const row = ana.group(/^15–20/);
  await expect(row).toContainText('5.3 m²');

  await ben.tap('Back');
  await ben.tab('Sessions').click();
  await ben.tap(new RegExp(spot.name));
  for (const [wind, shown] of [
    ['20', 'Not enough data'],
    ['16', '5.3 m²'],
  ]) {
    await ben.tap('Edit session');
    await ben.field('Wind').fill(wind);
    await ben.tap('Save session');
    await expect(row).toContainText(shown);
  }
  await ben.tap('Delete session');
  await ben.tap('Delete');
  await expect(row).toContainText('Not enough data');
});

test('changes of rig show to others, and two the same way make a trend', async ({
  rider,
  spot,
}) => {
  const path = `/spot/${spot.id}`;
  const [ana, ben] = await Promise.all([
    rider({ path }),
    rider({ path, profile: { displayName: 'Ben' } }),
  ]);
  for (const phone of [ana, ben]) {
    await goLive(phone, 'Freewave 5.3');
    await phone.tap('Change rig');
    await phone.radio('Wave 4.7').click();
    await phone.tap('Use this rig');
  }
  await expect(ana.text('2 riders changed down in the last 30 min')).toBeVisible();
  await expect(ana.page.getByText(/Down from 5.3, /)).toHaveCount(2);

  await ana.tap('Share my rig');
  await expect
    .poll(async () => (await ana.phone()).lastAction)
    .toBe(`Shared: On the water at ${spot.name} · Wave 4.7 · Quad 94\u00a0l`);

  await ana.tap("I'm back");
  await ana.tap("Don't log");
  await ana.tap('Go live');
  await expect(ana.radio('Wave 4.7')).toBeChecked();
});

test('"Go live" preselects gear that loads after it has opened', async ({ rider, spot }) => {
  const ana = await rider({ path: `/spot/${spot.id}`, gear: [] });
  await ana.tap('Go live');
  await ana.button('Go live now').waitFor();
  for (const [type, size, name] of [
    ['sail', 5.3, /Late 5.3/],
    ['board', 94, /Late 94/],
  ]) {
    const fields = { id: `${ana.userId}-${type}`, userId: ana.userId, label: 'Late' };
    await putDocuments(getAppProject().db, 'gear', buildGear(type, size, fields));
    await expect(ana.radio(name)).toBeChecked();
  }
});

test('"Go live" keeps the selected sail when more gear loads', async ({ rider, spot }) => {
  const ana = await rider({ path: `/spot/${spot.id}` });
  await ana.tap('Go live');
  await ana.radio('Wave 4.7').click();
  const fields = { id: `${ana.userId}-fin`, userId: ana.userId, label: 'Late' };
  await putDocuments(getAppProject().db, 'gear', buildGear('fin', 26, fields));
  await ana.radio(/Late 26/).waitFor();
  await expect(ana.radio('Wave 4.7')).toBeChecked();
});

test('the rig call answers at an empty spot, and follows the slider', async ({ rider, spot }) => {
  const ana = await rider({ path: `/spot/${spot.id}` });
  const card = ana.group('Your rig call');
  await expect(card).toContainText('No sessions here yet');
  const slider = ana.page.getByRole('slider');
  const { width } = await slider.boundingBox();
  const calls = [
    [5, 'Too light'],
    [13, 'Nothing in your quiver fits'],
    [23, 'Freewave 5.3with your Quad 94 l'],
    [28, 'Wave 4.7'],
    [42, 'Dangerously strong'],
  ];
  for (const [knots, words] of calls) {
    await slider.click({ position: { x: 12 + ((width - 24) * (knots - 5)) / 37, y: 24 } });
    await expect(card).toContainText(`if it blows ${knots} kn`);
    await expect(card).toContainText(words);
  }
});

test('an outing that expired is offered once as a session', async ({ rider, spot }) => {
  const ana = await rider({ path: '/sessions' });
  await putDocuments(
    getAppProject().db,
    'livePresence',
    buildPresence({ userId: ana.userId, spotId: spot.id, startedAt: Date.now() - 9 * HOUR }),
  );
  await expect(ana.text('Log this session?')).toBeVisible();
  await ana.tap('Too big');
  await expect(ana.text('Session saved')).toBeVisible();

  await ana.page.reload();
  await expect(ana.button(new RegExp(spot.name))).toBeVisible();
  await expect(ana.text('Log this session?')).toBeHidden();
});

test('a manual session cannot overlap another, and can be made private', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: '/sessions', profile: { homeSpotId: spot.id } });
  await ana.tap('Add manual session');
  await ana.toggle('Private').click();
  await ana.tap('Save session');
  await expect(ana.button(new RegExp(spot.name))).toContainText('Private');

  await ana.tap('Add manual session');
  await ana.tap('Save session');
  await expect(ana.text('You already have a session at this time')).toBeVisible();
});
