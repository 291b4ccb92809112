// Each tour opens screens in turn, and awaits `inspect(name, device)` on each.

import { simulateTrack } from '~/dev/demo/simulatedTrack';
import { HOUR, MINUTE } from '~/domain/time';
import { importFiles } from '../e2e/steps';
import { buildPresence } from '../support/builders';
import { getAppProject, putDocuments } from '../support/project';
import { buildGpx, getYesterdaySpan } from '../support/tracks';
import { DEMO_SCREENS, getEmptyScreens } from './states';

async function visitScreens(device, screens, inspect) {
  for (const [name, path, loadedText] of screens) {
    await device.page.goto(path);
    await device.text(new RegExp(loadedText)).waitFor();
    await inspect(name, device);
  }
}

async function tourDemoScreens({ rider }, inspect) {
  await visitScreens(await rider({ id: 'demo-moderator' }), DEMO_SCREENS, inspect);
}

async function tourEmptyScreens({ device, spot }, inspect) {
  const phone = await device();
  await phone.page.goto('/');
  await phone.button('Continue with Google').waitFor();
  await inspect('sign-in', phone);
  await phone.signIn();
  await phone.tap('Continue');
  await inspect('onboarding-errors', phone);
  await phone.field('Display name').fill('Ana');
  await phone.field('Weight').fill('58');
  await phone.checkbox('Wing').click();
  await phone.radio('m/s').click();
  await phone.tap('Continue');
  await phone.button('Add your first board').waitFor();
  await visitScreens(phone, getEmptyScreens(spot.id), inspect);
}

const LONG_NAME = 'Maximiliane von Hohenzollern-S';
const LONG_GEAR = [
  ['kite', 12, 'Ultralight Freeride Performance Limited Edition Carbon'],
  ['kite', 9, 'Wave'],
  ['board', 30, 'Custom Shaped Directional Surfboard With Straps'],
];

async function tourOuting({ rider, spot }, inspect) {
  const profile = {
    displayName: LONG_NAME,
    disciplines: ['kite'],
    units: 'kmh',
    homeSpotId: spot.id,
  };
  const phone = await rider({ gear: LONG_GEAR, profile, phone: { location: 'denied' } });
  const overdue = buildPresence({
    displayName: LONG_NAME,
    spotId: spot.id,
    startedAt: Date.now() - 2 * HOUR,
    returnBy: Date.now() - 12 * MINUTE,
  });
  await putDocuments(getAppProject().db, 'livePresence', overdue);
  await phone.tap('Near me');
  await phone.text(/overdue/).waitFor();
  await inspect('map-overdue-location-denied', phone);
  await phone.tab('Feed').click();
  await inspect('feed-overdue', phone);
  await phone.tap(/overdue/);
  await phone.tap('Go live');
  await phone.radio(/Ultralight/).click();
  await phone.toggle('Safety check-in').click();
  await phone.setPhone({ online: false });
  await phone.tap('Go live with check-in');
  await inspect('check-in-offline', phone);
  await phone.setPhone({ online: true });
  await phone.tap('Go live with check-in');
  await phone.button('Extend').waitFor();
  await inspect('live', phone);
  await phone.tap('Extend');
  await inspect('extend', phone);
  await phone.tap('Close');
  await phone.tap('Change rig');
  await phone.radio('Wave 9.0').click();
  await inspect('change-rig', phone);
  await phone.setPhone({ online: false });
  await phone.tap('Use this rig');
  await phone.tap('Back');
  await phone.tab('Quiver').click();
  await inspect('quiver-offline-live', phone);
  await phone.tap("I'm back");
  await inspect('welcome-back', phone);
  await phone.tap('Just right');
  await phone.tab('Sessions').click();
  await inspect('sessions-pending', phone);
  await phone.setPhone({ online: true });
  await importFiles(phone, {
    'morning-session.gpx': buildGpx(simulateTrack(spot, getYesterdaySpan(), 20)),
    'notes.txt': 'Not a track',
  });
  await inspect('import', phone);
  await getAppProject().db.doc(`livePresence/${overdue.id}`).delete();
}

export const TOURS = { demo: tourDemoScreens, empty: tourEmptyScreens, outing: tourOuting };
