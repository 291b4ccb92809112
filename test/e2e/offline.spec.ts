import { HOST } from '~/dev/addresses';
import { DEMO_SPOTS } from '~/dev/demo/riders';
import { getAppProject } from '../support/project';
import { expect, test } from './fixtures';
import { addGear, goLive } from './steps';

const countOwn = async (collection, userId) =>
  (await getAppProject().db.collection(collection).where('userId', '==', userId).get()).size;

const cached = (phone, ...names) =>
  phone.page.waitForFunction(
    wanted => wanted.every(name => Object.keys(localStorage).some(key => key.includes(name))),
    names,
  );

test('after a reload with the backend unreachable, the rider still gets the rig call', async ({
  rider,
}) => {
  const ana = await rider({ id: 'demo-windsurfer' });
  await cached(
    ana,
    'spotPacks',
    'quiver',
    'riderSummaries',
    'recentSessions',
    `rigGuides/${DEMO_SPOTS.torbole}`,
  );

  await ana.page.route(
    url => url.hostname === HOST,
    route => route.abort(),
  );
  await ana.page.goto(`/spot/${DEMO_SPOTS.torbole}`);
  await expect(ana.group('Your rig call')).toContainText(
    /From \d+ sessions by \d+ riders here and \d+ of yours/,
  );
  await expect(ana.text(/Offline · saved/)).toBeVisible();
  await ana.tap('Back');
  await ana.tab('Sessions').click();
  await expect(ana.text('Playa de Valdevaqueros')).toBeVisible();
});

test('a whole outing with no signal survives a restart and a corrupt cache entry', async ({
  rider,
  spot,
}) => {
  const ana = await rider({ path: `/spot/${spot.id}` });
  await cached(ana, 'spotPacks', 'quiver', 'latestPresence', 'recentSessions');
  await ana.setPhone({ online: false });
  await goLive(ana, 'Freewave 5.3');
  await ana.page.reload();
  await ana.tap("I'm back");
  await ana.tap('Just right');
  await expect(ana.text('Session saved')).toBeVisible();

  await ana.page.evaluate(
    id => (localStorage[`cache:${id}:recentSessions/5`] = '{"format":1,"val'),
    ana.userId,
  );
  await ana.page.goto('/sessions');
  await expect(ana.button(new RegExp(spot.name))).toContainText('pending');
  await ana.setPhone({ online: true });
  await expect.poll(() => countOwn('sessions', ana.userId)).toBe(1);
  await expect(ana.text('pending')).toBeHidden();
  expect(await countOwn('livePresence', ana.userId)).toBe(0);
});

test("signing out clears the cache, and one rider's queue is never sent as another", async ({
  rider,
}) => {
  const ana = await rider({ path: '/quiver', gear: [] });
  await cached(ana, 'quiver');
  await ana.setPhone({ online: false });
  await addGear(ana, 'Board', '100');
  await expect(ana.group('Boards')).toContainText('pending');

  async function switchTo(login) {
    await ana.tab('More').click();
    await ana.tap(/^Settings/);
    await ana.tap('Sign out');
    await expect(ana.button('Continue with Google')).toBeVisible();
    expect(
      await ana.page.evaluate(() =>
        Object.keys(localStorage).filter(key => key.startsWith('cache:')),
      ),
    ).toEqual([]);
    expect(await countOwn('gear', ana.userId)).toBe(0);
    await ana.setPhone({ online: true });
    await ana.tap('Continue with Google');
    await ana.tap(login);
  }
  await switchTo(/Demo kiter/);
  await switchTo(/New rider/);
  await expect.poll(() => countOwn('gear', ana.userId)).toBe(1);
});
