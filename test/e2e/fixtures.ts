import { test as base, expect } from '@playwright/test';
import { claimSpot, closePage, openDevice, openRider } from '../support/device';

/** What Chromium and the SDK log when a request is refused or the link is cut on purpose. */
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore/;

/** Each phone that a test opens must end it with a clean console. */
const phones =
  open =>
  async ({ browser }, provide) => {
    const opened = [];
    await provide(async options => {
      const device = await open(browser, options);
      opened.push(device);
      return device;
    });
    const errors = opened
      .flatMap(device => device.errors)
      .filter(text => !NETWORK_NOISE.test(text));
    for (const { page } of opened) await closePage(page);
    expect(errors).toEqual([]);
  };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
  spot: async ({}, provide) => provide(await claimSpot()),
  device: phones(openDevice),
  rider: phones(openRider),
});

export { expect };
