/** Renders the app icon, the splash image and the notification icon in assets/. */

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

// Android draws only the alpha channel of a notification icon.
const CRESCENT_SVG = `<svg viewBox="0 0 24 24" style="display:block">
  <path fill="#fff" d="M10.5 2.5a9.7 9.7 0 1 0 11 11 8 8 0 0 1-11-11Z" />
</svg>`;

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
  await page.setViewportSize({ width: 96, height: 96 });
  await page.setContent(`<body style="margin:0">${CRESCENT_SVG}</body>`);
  await page.screenshot({ path: 'assets/notification-icon.png', omitBackground: true });
  await browser.close();
}

void renderImages();
