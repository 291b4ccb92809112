import { expect, test } from './fixtures';
import { addGear } from './steps';

test('acceptance 2: a sail appears under Sails, and deleting it empties the list', async ({
  rider,
}) => {
  const ana = await rider({ path: '/quiver', gear: [] });
  await addGear(ana, 'Sail', '7.0');
  await expect(ana.group('Sails')).toContainText('Sail 7.0');

  await ana.tap('Delete Sail 7.0');
  await ana.tap('Delete');
  await expect(ana.button('Add your first board')).toBeVisible();
});

test('gear takes a comma, states its range, and asks before typed text is lost', async ({
  rider,
}) => {
  const ana = await rider({ path: '/quiver', gear: [['sail', 7.5, 'Race']] });
  await addGear(ana, 'Sail', '53', 'Freewave');
  await expect(ana.text('Enter a sail size from 0.8 to 16 m²')).toBeVisible();
  await ana.tap('Back');
  await ana.tap('Keep editing');
  await ana.field('Size').fill('5,3');
  await ana.tap('Save');
  await expect(ana.group('Sails')).toContainText('Freewave 5.3');
  await expect(ana.text(/Gap at \d+–\d+ kn. About 6.3 m² would fill it/)).toBeVisible();
});

test('retired gear leaves the pickers', async ({ rider }) => {
  const ana = await rider({ path: '/quiver' });
  await ana.tap('Edit Wave 4.7');
  await ana.toggle('Retired').click();
  await ana.tap('Save');
  await expect(ana.group('Retired')).toContainText('Wave 4.7');

  await ana.tab('Map').click();
  await ana.tap('Go live');
  await expect(ana.radio('Freewave 5.3')).toBeChecked();
  await expect(ana.radio('Wave 4.7')).toBeHidden();
});
