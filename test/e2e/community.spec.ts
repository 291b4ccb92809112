import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { setModeratorRole } from '~/functions/src/moderation/setModeratorRole';
import { editSpots, readCatalogue } from '~/functions/src/spot/catalogue';
import { getAppProject, putDocuments } from '../support/project';
import { offsetPosition } from '../support/tracks';
import { expect, test } from './fixtures';
import { sendChatMessage } from './steps';

function openTwoRiders(rider, spot, tab, secondOptions = {}) {
  const path = `/spot/${spot.id}?tab=${tab}`;
  return Promise.all([
    rider({ path }),
    rider({ path, profile: { displayName: 'Ben', homeSpotId: spot.id }, ...secondOptions }),
  ]);
}

const MODERATOR_OPTIONS = {
  path: '/moderation',
  profile: { displayName: 'Mo', isModerator: true },
  claims: { moderator: true },
};

test('markup, emoji and right-to-left text reach another rider as text', async ({
  rider,
  spot,
}) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'chat');
  const text = '<b>20 kn</b> & rising 🏄‍♀️ رياح قوية';
  await sendChatMessage(ana, text);
  await expect(ben.text(text)).toBeVisible();
});

test('a message written offline is pending, and is delivered on reconnecting', async ({
  rider,
  spot,
}) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'chat');
  await ana.field('Message').waitFor();
  await ana.setPhone({ online: false });
  await sendChatMessage(ana, 'No signal here');
  await expect(ana.text('pending')).toBeVisible();
  await ana.setPhone({ online: true });
  await expect(ben.text('No signal here')).toBeVisible();
});

test('a message over the rate limit shows how long it waits', async ({ rider, spot }) => {
  const ana = await rider({ path: `/spot/${spot.id}?tab=chat` });
  await putDocuments(getAppProject().db, 'rateLimits', {
    id: ana.userId,
    sendMessage: times(10, Date.now),
  });
  await sendChatMessage(ana, 'Eleventh');
  await expect(ana.text(/10 messages a minute. The next one goes in \d+ s/)).toBeVisible();
});

test("blocking hides a rider's messages until they are unblocked", async ({ rider, spot }) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'chat');
  await sendChatMessage(ana, 'Buy my sails');
  await ben.tap('Options for the message by Ana');
  await ben.tap('Block Ana');
  await expect(ben.text('No messages yet')).toBeVisible();
  await ben.page.goto('/blocked-riders');
  await ben.tap('Unblock');
  await expect(ben.text('Nobody is blocked')).toBeVisible();
  await ben.page.goto(`/spot/${spot.id}?tab=chat`);
  await expect(ben.text('Buy my sails')).toBeVisible();
});

test('a plan posted offline reaches the feed, where another rider joins offline', async ({
  rider,
  spot,
}) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'plans', { path: '/feed' });
  await ana.tap('Add plan');
  await ana.setPhone({ online: false });
  await ana.field('Note (optional)').fill('Meet at the pier');
  await ana.tap('Post plan');
  await expect(ana.text('pending')).toBeVisible();
  await ana.setPhone({ online: true });

  await expect(ben.text('Meet at the pier')).toBeVisible();
  await ben.setPhone({ online: false });
  await ben.tap('Join');
  await ben.setPhone({ online: true });
  await expect(ana.text('2 going: You, Ben')).toBeVisible();
});

test('a cancelled plan shows as cancelled to a joiner', async ({ rider, spot }) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'plans');
  await ana.tap('Add plan');
  await ana.tap('Post plan');
  await ben.tap('Join');
  await expect(ana.text('2 going')).toBeVisible();
  await ana.tap('Cancel plan');
  await ana.page.getByRole('dialog').getByRole('button', { name: 'Cancel plan' }).click();
  await expect(ben.text('Cancelled')).toBeVisible();
});

test('the feed shows a session at the 41st followed spot', async ({ rider, spot }) => {
  const { spots } = await readCatalogue(getAppProject().db);
  const followedSpotIds = [
    ...spots
      .filter(({ country, tier }) => country === 'NL' && tier === 'known')
      .slice(0, 40)
      .map(({ id }) => id),
    spot.id,
  ];
  expect(followedSpotIds).toHaveLength(41);
  const [ana, ben] = await Promise.all([
    rider({ path: '/edit-session', profile: { homeSpotId: spot.id } }),
    rider({ path: '/feed', profile: { followedSpotIds } }),
  ]);
  await ana.radio('Wave 4.7').click();
  await ana.field('Wind').fill('27');
  await ana.tap('Save session');
  await expect(ben.button(/Wave 4.7.*Ana.*27 kn/)).toContainText(spot.name);
});

test('a signed-in rider who is made a moderator can read reports at once', async ({ rider }) => {
  const ana = await rider({ path: '/more' });
  await ana.button(/Leaderboards/).waitFor();
  await Promise.all([
    ana.page.waitForResponse(/securetoken/),
    setModeratorRole(getAppProject(), ana.userId, true),
  ]);
  await ana.tap(/Moderation/);
  await expect(ana.button('Hide message')).toBeVisible();
});

test('a moderator hides a reported message and unhides it', async ({ rider, spot }) => {
  const [[ana, ben], moderator] = await Promise.all([
    openTwoRiders(rider, spot, 'chat'),
    rider(MODERATOR_OPTIONS),
  ]);
  const text = `Spam at ${spot.name}`;
  const getAction = name => moderator.text(text).locator('..').getByRole('button', { name });
  await sendChatMessage(ana, text);
  await ben.tap('Options for the message by Ana');
  await ben.tap('Spam');

  await getAction('Hide message').click();
  await expect(ben.text('No messages yet')).toBeVisible();
  await moderator.radio('Removed').click();
  await getAction('Unhide').click();
  await expect(ben.text(text)).toBeVisible();
});

test('a moderator merges a duplicate, and its open chat moves to the kept spot', async ({
  rider,
  spot,
}) => {
  const duplicate = {
    ...spot,
    ...offsetPosition(spot, 0, 500),
    id: randomUUID(),
    name: 'Duplicate Beach',
  };
  await editSpots(getAppProject().db, () => [duplicate]);
  const [ana, moderator] = await openTwoRiders(rider, duplicate, 'chat', {
    ...MODERATOR_OPTIONS,
    path: `/merge-spots?sourceId=${duplicate.id}`,
  });
  await sendChatMessage(ana, 'Before the merge');

  await moderator.tap('Pick a spot');
  await moderator.page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${spot.name}`) })
    .click();
  await moderator.tap('Merge spots');
  await moderator.tap('Merge');

  await expect(ana.page.getByRole('heading', { name: spot.name })).toBeVisible();
  await expect(ana.text('Before the merge')).toBeVisible();
});

test('a changed name reaches the chat', async ({ rider, spot }) => {
  const [ana, ben] = await openTwoRiders(rider, spot, 'chat');
  await sendChatMessage(ana, 'Hello');
  await expect(ben.text('Hello')).toBeVisible();
  await ana.page.goto('/profile');
  await ana.field('Display name').fill('Anabel');
  await ana.tap('Save');
  await expect(ben.text('Anabel')).toBeVisible();
});
