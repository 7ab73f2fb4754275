import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import type { Device } from './device';

/** Longer than the slowest entry animation. */
const SETTLE_TIME_MS = 400;

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Saves screenshots/<project>/<name>.png, and fails the test on an accessibility violation. */
export async function captureScreen({ page }: Device, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '[data-testid="dev-panel-button"] { display: none }',
  });

  const { violations } = await new AxeBuilder({ page })
    .withTags(AXE_TAGS)
    .exclude('[data-testid="dev-panel-button"]')
    // Scrolling by keyboard is a browser's concern; a phone scrolls by touch or screen reader.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
