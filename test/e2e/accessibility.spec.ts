import AxeBuilder from '@axe-core/playwright';
import { TOURS } from '../screenshots/tours';
import { expect, test } from './fixtures';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious violation on the ${tourName} screens`, async ({
    rider,
    device,
    spot,
  }) => {
    test.slow();
    await runTour({ rider, device, spot }, async (name, { page }) => {
      // Contrast is wrong while a sheet fades in.
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(animation => animation.effect.getTiming().iterations === Infinity),
      );
      // react-native-web misses a scheme change between a component's render and its effects.
      await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await expect
          .configure({ soft: true })
          .poll(() => findSeriousViolations(page), {
            message: `${name}, ${colorScheme}`,
            timeout: 8000,
          })
          .toEqual([]);
      }
    });
  });
}
