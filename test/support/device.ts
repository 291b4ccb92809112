import { randomInt } from 'node:crypto';
import type { Browser } from '@playwright/test';
import { APP_URL } from '~/dev/addresses';
import { readCatalogue } from '~/functions/src/spot/catalogue';
import { buildGear } from './builders';
import { getAppProject, createAccount, putDocuments } from './project';

const QUIVER = [
  ['sail', 5.3, 'Freewave'],
  ['sail', 4.7, 'Wave'],
  ['board', 94, 'Quad'],
];

/** A place from the catalogue that no other test has, with no other spot near it. */
export async function claimSpot() {
  const { db } = getAppProject();
  const { spots, nearest, search } = await readCatalogue(db);
  for (;;) {
    const spot = spots[randomInt(spots.length)];
    const alone = nearest(spot, 2, 50).length === 1 && search(spot.name, 2).length === 1;
    if (
      !alone ||
      spot.tier === 'known' ||
      Math.abs(spot.lat) > 55 ||
      !/^[\w ]{6,}$/.test(spot.name)
    )
      continue;
    if (
      await db
        .doc(`testClaims/${spot.id}`)
        .create({})
        .catch(() => false)
    )
      return spot;
  }
}

/** One phone: a browser context of its own, with the stand-ins set as given. */
export async function openDevice(
  browser: Browser,
  { phone = {}, context: options = {}, prepare = undefined } = {},
) {
  const localStorage = [{ name: 'dev-phone', value: JSON.stringify({ state: phone, version: 0 }) }];
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  await prepare?.(page);

  const role = kind => name =>
    page.getByRole(kind, { name, exact: typeof name === 'string' }).last();
  const device = {
    page,
    errors,
    button: role('button'),
    radio: role('radio'),
    checkbox: role('checkbox'),
    toggle: role('switch'),
    group: role('group'),
    tab: role('tab'),
    field: label => page.getByLabel(label, { exact: true }).last(),
    text: text =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true })
        .first(),
    tap: name => device.button(name).click(),
    phone: () => page.evaluate(() => JSON.parse(window.localStorage['dev-phone']).state),
    /** Works the stand-ins as the dev panel does. */
    setPhone: state =>
      page.evaluate(fields => {
        const stored = JSON.parse(window.localStorage['dev-phone']);
        window.localStorage['dev-phone'] = JSON.stringify({
          ...stored,
          state: { ...stored.state, ...fields },
        });
        window.dispatchEvent(new Event('storage'));
      }, state),
    async signIn(path = '/') {
      await page.goto(path);
      await device.tap('Continue with Google');
      await device.tap(/New rider/);
      await device.button('Continue with Google').waitFor({ state: 'detached' });
    },
  };
  return device;
}

/** A phone with a rider signed in, at `path`. */
export async function openRider(
  browser: Browser,
  {
    id = undefined,
    path = '/',
    gear = QUIVER,
    profile = {},
    claims = {},
    phone = {},
    ...options
  } = {},
) {
  const userId = id ?? (await createAccount(profile, claims));
  const discipline = profile?.disciplines?.[0] ?? 'windsurf';
  const items = gear.map(([type, size, label], index) =>
    buildGear(type, size, { id: `${userId}-${index}`, userId, label, discipline }),
  );
  if (!id) await putDocuments(getAppProject().db, 'gear', items);
  const device = await openDevice(browser, { ...options, phone: { newRiderId: userId, ...phone } });
  await device.signIn(path);
  return { ...device, userId };
}

/** Runs the page's `pagehide` handler first, which terminates its Firestore channel if one is open. */
export async function closePage(page) {
  await Promise.allSettled([
    page.waitForResponse(/TYPE=terminate/, { timeout: 1000 }),
    page.evaluate(() => window.dispatchEvent(new Event('pagehide'))),
  ]);
  await page.context().close();
}
