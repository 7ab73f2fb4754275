/** Renders the app icon and the splash image in assets/ from the mascot. */

import { chromium } from '@playwright/test';

import { MASCOT_SVG } from '@/app/constants/mascot';
import { colors } from '@/app/constants/theme';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/e2e/support/chromium';

const SKY = `linear-gradient(${colors.skyTop}, ${colors.skyMiddle} 55%, ${colors.backgroundLayer2})`;

const IMAGES = [
  { path: 'assets/icon.png', background: SKY, mascotPercent: 88 },
  // Android masks an adaptive icon to its central two thirds.
  { path: 'assets/adaptive-icon.png', background: 'none', mascotPercent: 60 },
  { path: 'assets/splash.png', background: 'none', mascotPercent: 96 },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, background, mascotPercent } of IMAGES) {
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${mascotPercent}%">${MASCOT_SVG}</div>
      </body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderImages();
