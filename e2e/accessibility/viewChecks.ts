import AxeBuilder from '@axe-core/playwright';

import { doubleTextSize, findBrokenBannerWords, findLayoutFaults } from './layoutChecks';
import { expect } from '../support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the current view with axe, and its layout at 100 % and 200 % text. The text stays doubled. */
export async function checkView(page, viewName) {
  const expectSoftly = expect.configure({ soft: true, message: viewName, timeout: 4000 });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  expectSoftly(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  expectSoftly(await page.evaluate(findLayoutFaults)).toEqual([]);
  await page.evaluate(doubleTextSize);
  await expectSoftly.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
  expectSoftly(await page.evaluate(findBrokenBannerWords)).toEqual([]);
}
