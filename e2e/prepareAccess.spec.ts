import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each is a path, and optionally a button to press there. */
const VIEWS = [
  ['/prepare'],
  ['/prepare/power-cut'],
  ['/prepare/power-cut', 'Add own item'],
  ['/prepare/power-cut?view=advice', 'Keep warm'],
  ['/prepare/now/bleeding'],
  ['/prepare/signals'],
  ['/prepare/household'],
  ['/prepare/plan'],
];

for (const colorScheme of ['light', 'dark']) {
  test(`the Prepare screens have no axe violation in ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    for (const [path, buttonName] of VIEWS) {
      await app.openPath(path, { scenario: 'quiet' });
      if (buttonName) await app.pressButton(buttonName);
      await page.waitForFunction(() => document.getAnimations().length === 0);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(summaries, `${path} ${buttonName ?? ''}`).toEqual([]);
    }
  });
}
