import { formatInTimeZone } from 'date-fns-tz';
import { MINUTE } from '~/domain/time';
import { getAppProject } from '../support/project';
import { expect, test } from './fixtures';

const presencesOf = async ({ userId }) =>
  (
    await getAppProject().db.collection('livePresence').where('userId', '==', userId).get()
  ).docs.map(doc => doc.data());

async function askForCheckIn(phone) {
  await phone.tap('Go live');
  await phone.toggle('Safety check-in').click();
}

test('acceptance 4: an overdue rider shows on the map and in the feed until "I\'m back"', async ({
  rider,
  spot,
}) => {
  const [ana, ben] = await Promise.all([
    rider({ path: `/spot/${spot.id}` }),
    // Ben's phone runs 10 minutes fast, which must not make Ana late any sooner.
    rider({
      profile: { displayName: 'Ben', homeSpotId: spot.id },
      prepare: page => page.clock.setSystemTime(Date.now() + 10 * MINUTE),
    }),
  ]);
  await askForCheckIn(ana);
  const returnBy = Math.ceil((Date.now() + 15_000) / MINUTE) * MINUTE;
  await ana.field('Back by').fill(formatInTimeZone(returnBy, spot.timeZone, 'HH:mm'));
  await ana.tap('Go live with check-in');

  await expect(ben.text('Ana is 1 min overdue')).toBeVisible({ timeout: 100_000 });
  expect(Date.now()).toBeGreaterThan(returnBy);
  await expect(ben.button(/rider overdue/)).toBeVisible();
  await ben.tab('Feed').click();
  await expect(
    ben.button(/Ana is 1 min overdue.*Call local emergency services.*contacted nobody/),
  ).toBeVisible();

  await ana.tap("I'm back");
  await expect(ben.text(/is \d+ min overdue/)).toBeHidden();
  await ben.tab('Map').click();
  await expect(ben.button(/rider overdue/)).toBeHidden();
});

test('acceptance 11: a check-in is refused offline, and never starts later', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: `/spot/${spot.id}` });
  await askForCheckIn(ana);
  await ana.setPhone({ online: false });
  await ana.tap('Go live with check-in');
  await expect(ana.text('Could not start check-in, no connection')).toBeVisible();

  await ana.tap('Go live without check-in');
  await expect(ana.text('pending')).toBeVisible();
  await ana.setPhone({ online: true });
  await expect(ana.text('pending')).toBeHidden();
  expect(await presencesOf(ana)).toMatchObject([{ returnBy: null }]);
});

test('on a phone that is 10 minutes slow, the reminder follows the return time and Extend', async ({
  rider,
  spot,
}) => {
  const ana = await rider({
    path: `/spot/${spot.id}`,
    prepare: page => page.clock.setSystemTime(Date.now() - 10 * MINUTE),
  });
  await ana.page.waitForFunction(() => Number(localStorage['clock-offset']) > 0);
  await askForCheckIn(ana);
  await ana.tap('Go live with check-in');
  await ana.tap('Extend');
  const [{ returnBy }] = await presencesOf(ana);
  const minutesAhead = async () =>
    Math.round((returnBy - (await ana.phone()).reminder?.at) / MINUTE);
  await expect.poll(minutesAhead).toBe(20);

  await ana.tap(/^1 h more/);
  await expect.poll(minutesAhead).toBe(-40);

  await ana.setPhone({ online: false });
  await ana.tap("I'm back");
  await ana.tap("Don't log");
  await expect(ana.text('Others still see you as out')).toBeVisible();
  expect((await ana.phone()).reminder).toBeNull();
  await ana.setPhone({ online: true });
  await expect(ana.text('Others still see you as out')).toBeHidden();
  expect(await presencesOf(ana)).toMatchObject([
    { state: 'ended', returnBy: returnBy + 60 * MINUTE },
  ]);
});
