// Draws the app icon, the splash image and the notification icon from the logo's shapes.
import { chromium } from '@playwright/test';
import { LOGO_GROUND, LOGO_SHAPES } from '~/lib/theme/logo';
import { chromiumOptions } from './chromium';

const paths = (color?: string): string =>
  LOGO_SHAPES.map(({ d, fill }) => `<path d="${d}" fill="${color ?? fill}"/>`).join('');
const ground = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${LOGO_GROUND}"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, viewBox: '0 0 100 100', body: ground(0) + paths() },
  { name: 'splash', size: 512, viewBox: '0 0 100 100', body: ground(24) + paths() },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, viewBox: '-25 -25 150 150', body: paths() },
  { name: 'notification-icon', size: 96, viewBox: '10 10 80 80', body: paths('#FFFFFF') },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, viewBox, body } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${body}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
