import { unzipSync } from 'fflate';
import { buildGpx, buildSamples, GYBE_LEGS } from '../support/tracks';
import { expect, test } from './fixtures';
import { downloadFile, importFiles, listOwnDocuments, onboard } from './steps';

test('acceptance 1: onboarding leads to an empty Quiver', async ({ device }) => {
  const phone = await device();
  await onboard(phone, 'Ana');
  await expect(phone.button('Add your first board')).toBeVisible();

  await phone.page.goto('/');
  await expect(phone.button('Near me')).toBeVisible();
});

test('sign-in says when it was cancelled or has no connection, and can be retried', async ({
  device,
}) => {
  const phone = await device();
  await phone.page.goto('/');
  await phone.tap('Continue with Google');
  await phone.tap('Cancel');
  await expect(phone.text('Sign-in was cancelled.')).toBeVisible();

  await phone.setPhone({ online: false });
  await phone.tap('Continue with Google');
  await expect(phone.text('No connection')).toBeVisible();

  await phone.setPhone({ online: true });
  await phone.tap('Retry');
  await phone.tap(/New rider/);
  await phone.field('Weight').fill('250');
  await phone.tap('Continue');
  for (const message of [
    'Enter a name of 2 to 30 characters',
    'Enter a weight from 30 to 200 kg',
    'Pick at least one discipline',
  ]) {
    await expect(phone.text(message)).toBeVisible();
  }
});

test('a wide window frames the app, with a panel that works the stand-ins', async ({ device }) => {
  const { page } = await device({ context: { viewport: { width: 1280, height: 900 } } });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Continue with Google' }).click();
  await app.getByRole('button', { name: 'Demo kiter' }).click();
  await app.getByRole('button', { name: /Home spot/ }).click();
  await expect(app.getByText(/From \d+ sessions by \d+ riders here/)).toBeVisible();

  await page.getByLabel('Offline').check();
  await expect(app.getByText(/Offline · saved/).last()).toBeVisible();
});

test('the export is a zip archive with the account and its tracks', async ({ rider, spot }) => {
  const ana = await rider({ path: '/sessions' });
  await importFiles(ana, { 'ride.gpx': buildGpx(buildSamples(GYBE_LEGS, { origin: spot })) });
  await ana.page.goto('/settings');
  const entries = unzipSync(await downloadFile(ana, /Export my data/));
  expect(Object.keys(entries)).toEqual([
    'account.json',
    expect.stringMatching(/^tracks\/.*\.gpx\.gz$/),
  ]);
});

test('deleting the account signs out and leaves nothing on the phone', async ({ rider }) => {
  const ana = await rider({ path: '/delete-account' });
  await ana.tap('Delete my account');
  await expect(ana.text('Type DELETE to confirm')).toBeVisible();
  await ana.field('Type DELETE').fill('delete');
  await ana.tap('Delete my account');
  await expect(ana.button('Continue with Google')).toBeVisible();
  expect(await ana.page.evaluate(() => Object.keys(localStorage).join())).not.toContain(ana.userId);
  expect(await listOwnDocuments(ana, 'gear')).toEqual([]);
});
