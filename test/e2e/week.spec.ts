import { fetchSentPushes } from '~/dev/controlClient';
import { simulateTrack } from '~/dev/demo/simulatedTrack';
import { POWER_TYPES } from '~/domain/discipline';
import { sizeFigure } from '~/domain/gear';
import { MINUTE } from '~/domain/time';
import { UNIT_SYMBOLS } from '~/domain/units';
import { buildGpx } from '../support/tracks';
import { expect, test } from './fixtures';
import { goLive, importFiles, listOwnDocuments, saveAlertAndWait, setReading } from './steps';

const RIDERS = [
  {
    discipline: 'windsurf',
    weightKg: 80,
    units: 'kn',
    sizes: [5.7, 4.7],
    wind: '20 kn',
    otherTerms: /\b(kite|wing)s?\b/i,
  },
  {
    discipline: 'kite',
    weightKg: 75,
    units: 'kmh',
    sizes: [9, 7],
    wind: '37 km/h',
    otherTerms: /\b(sail|wing|kn)s?\b/i,
  },
  {
    discipline: 'wing',
    weightKg: 58,
    units: 'ms',
    sizes: [3.5, 2.8],
    wind: '10 m/s',
    otherTerms: /\b(sail|kite|fin|kn)s?\b/i,
  },
];

for (const { discipline, weightKg, units, sizes, wind, otherTerms } of RIDERS) {
  test(`a ${discipline} rider goes from a wind alert to insights, in ${units}`, async ({
    rider,
    spot,
  }) => {
    const [largeName, smallName] = sizes.map(size => `Model ${sizeFigure(size)}`);
    const gear = sizes.map(size => [POWER_TYPES[discipline], size, 'Model']);
    const phone = await rider({
      path: '/edit-alert',
      gear,
      profile: { disciplines: [discipline], weightKg, units, homeSpotId: spot.id },
    });

    await test.step('the push leads to a rig call and a pack list', async () => {
      const token = await saveAlertAndWait(phone);
      await setReading(spot, 20);
      await expect
        .poll(() => fetchSentPushes(token))
        .toMatchObject([{ spotId: spot.id, title: expect.stringContaining(UNIT_SYMBOLS[units]) }]);
      await phone.setPhone({ tappedPush: { spotId: spot.id, at: 1 } });
      await expect(phone.group('Your rig call')).toContainText(new RegExp(`${wind}.*${largeName}`));
      await phone.tab('Forecast').click();
      await expect(phone.group('Pack list')).toBeVisible();
      await expect(phone.text(otherTerms)).toBeHidden();
    });

    await test.step('an outing with a change of rig is logged without signal', async () => {
      await phone.setPhone({ online: false });
      await goLive(phone, largeName);
      await phone.tap('Change rig');
      await phone.radio(smallName).click();
      await expect(phone.text(otherTerms)).toBeHidden();
      await phone.tap('Use this rig');
      await phone.tap("I'm back");
      await expect(phone.button(/Station reading/)).toContainText(wind);
      await phone.tap('Just right');
      await phone.setPhone({ online: true });
      await expect
        .poll(() => listOwnDocuments(phone, 'sessions'))
        .toMatchObject([{ windKnAtStart: 20 }]);
    });

    await test.step("the watch's file joins that session", async () => {
      const [{ end }] = await listOwnDocuments(phone, 'sessions');
      await phone.page.goto('/insights');
      await importFiles(phone, {
        'ride.gpx': buildGpx(simulateTrack(spot, { start: end - 20 * MINUTE, end }, 20)),
      });
      await expect(phone.text('Track added to the session you logged')).toBeVisible();
      await phone.tap('Done');
      await expect(phone.group('Your fastest combination')).toContainText(
        `${UNIT_SYMBOLS[units]}${smallName}`,
      );
      await expect(phone.text(otherTerms)).toBeHidden();
    });
  });
}
