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
