import { readFileSync } from 'node:fs';
import { postControl } from '~/dev/controlClient';
import { getAppProject, getDocument } from '../support/project';
import { expect } from './fixtures';

export async function onboard(phone, name, weight = '80') {
  await phone.signIn();
  await phone.field('Display name').fill(name);
  await phone.field('Weight').fill(weight);
  await phone.checkbox('Windsurf').click();
  await phone.tap('Continue');
}

export async function addGear(phone, type, size, label = '') {
  await phone.tap('Add gear');
  await phone.page
    .getByRole('radiogroup', { name: 'Type' })
    .getByRole('radio', { name: type })
    .click();
  await phone.field('Size').fill(size);
  await phone.field('Brand and model').fill(label);
  await phone.tap('Save');
}

export async function findSpot(phone, spot) {
  await phone.tab('Map').click();
  await phone.tap('Search spots or towns');
  await phone.field('Search spots or towns').fill(spot.name);
  await phone.page.getByRole('dialog').getByRole('button', { name: spot.name }).click();
  await expect(phone.tab('Rig guide')).toBeVisible();
}

export async function goLive(phone, sail = undefined) {
  await phone.tap('Go live');
  if (sail) await phone.radio(sail).click();
  await phone.tap('Go live now');
  await expect(phone.button("I'm back")).toBeVisible();
}

/** Picks `files`, a map from name to content, and waits until all are processed. */
export async function importFiles(phone, files) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Import files'),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
  await phone.button('Done').waitFor();
}

export function setReading({ lat, lon }, windKn, ageMinutes = 0) {
  return postControl('reading', { lat, lon, windKn, ageMinutes });
}

export async function sendChatMessage(phone, text) {
  await phone.field('Message').fill(text);
  await phone.tap('Send');
}

/** Returns the file that pressing the button `name` shares. */
export async function downloadFile(phone, name) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(name)]);
  return readFileSync(await download.path());
}

export async function listOwnDocuments({ userId }, collection) {
  const { docs } = await getAppProject()
    .db.collection(collection)
    .where('userId', '==', userId)
    .get();
  return docs.map(doc => ({ id: doc.id, ...doc.data() }));
}

/** Saves the alert in the open editor, and waits until the server can send it. Returns the push token. */
export async function saveAlertAndWait(phone) {
  await phone.tap('Save alert');
  const readToken = async () =>
    (await getDocument(getAppProject().db, `users/${phone.userId}`)).pushToken;
  await expect.poll(() => listOwnDocuments(phone, 'windAlerts')).toHaveLength(1);
  await expect.poll(readToken).not.toBeNull();
  return readToken();
}
