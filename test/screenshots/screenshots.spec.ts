import { test } from '../e2e/fixtures';
import { simulateLargeText } from './largeText';
import { TOURS } from './tours';

const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  narrow: { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  'large-text': { colorScheme: 'light', viewport: { width: 390, height: 844 } },
};

for (const [variant, context] of Object.entries(VARIANTS)) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${variant} ${tourName}`, async ({ rider, device, spot }) => {
      test.slow();
      const prepare = variant === 'large-text' ? simulateLargeText : undefined;
      const withVariant = open => options =>
        open({ ...options, context: { ...context, timezoneId: 'Europe/Madrid' }, prepare });
      await runTour(
        { rider: withVariant(rider), device: withVariant(device), spot },
        async (name, { page }) => {
          await page.getByLabel('Loading the track').waitFor({ state: 'detached' });
          // Lets sheet animations and chart layout finish.
          await page.waitForTimeout(700);
          await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
        },
      );
    });
  }
}
