import { buildPresence } from '../support/builders';
import { claimSpot } from '../support/device';
import { getAppProject, putDocuments } from '../support/project';
import { expect, test } from './fixtures';
import { findSpot } from './steps';

test('acceptance 10: "Near me" explains a denied permission and opens the settings', async ({
  rider,
}) => {
  const ana = await rider({ phone: { location: 'denied' } });
  await ana.tap('Near me');
  await expect(ana.text('Near me needs your position')).toBeVisible();
  await ana.tap('Open settings');
  await expect.poll(async () => (await ana.phone()).lastAction).toBe('Opened the device settings');

  await ana.setPhone({ location: 'granted' });
  await expect(ana.text('Location is off')).toBeHidden();
});

test('"Near me" and "Go live" find the spot that the rider stands at', async ({ rider, spot }) => {
  const ana = await rider({ phone: { position: { lat: spot.lat + 0.002, lon: spot.lon } } });
  await ana.tap('Near me');
  await expect(ana.button(/220 m from you/)).toContainText(spot.name);
  await ana.tap('Go live');
  await expect(ana.text('The nearest spot to your position.')).toBeVisible();
});

test('search ignores accents and case, and knows towns', async ({ rider }) => {
  const ana = await rider();
  await ana.tap('Search spots or towns');
  await ana.field('Search spots or towns').fill('klitmoller');
  await expect(ana.button(/Klitmøller/)).toBeVisible();
  await ana.field('Search spots or towns').fill('TARIFA');
  await expect(ana.button(/Playa de Valdevaqueros/)).toBeVisible();
});

test('the map counts the riders at a spot that it moves to', async ({ rider, spot }) => {
  await putDocuments(getAppProject().db, 'livePresence', buildPresence({ spotId: spot.id }));
  const ana = await rider({ profile: { homeSpotId: (await claimSpot()).id } });
  await findSpot(ana, spot);
  await ana.tap('Back');
  await expect(ana.button(new RegExp(`^${spot.name},.* 1 on the water`))).toBeVisible();
});
