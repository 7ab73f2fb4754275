import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import type { Device } from './device';

/** Longer than the slowest entry animation. */
const SETTLE_TIME_MS = 400;

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Returns the words that are too wide for their box and wrap inside. */
function listBrokenWords(): string[] {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const match of node.textContent?.matchAll(/(?<=^|\s)\p{L}+(?=$|[\s,!?])/gu) ?? []) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
      if (lineTops.size > 1) brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}

/** Saves screenshots/<project>/<name>.png. Fails on a broken word or an accessibility violation. */
export async function captureScreen({ page }: Device, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '[data-testid="dev-panel-button"] { display: none }',
  });

  expect.soft(await page.evaluate(listBrokenWords), `broken words in ${name}`).toEqual([]);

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
