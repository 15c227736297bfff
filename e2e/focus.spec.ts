import { expect, test } from './support/fixtures';

test("a screen's title takes focus", async ({ app, page }) => {
  await app.openPath('/', { scenario: 'quiet' });
  await app.selectTab('Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
});

test('a sheet holds focus and gives it back', async ({ app, page }) => {
  await app.openPath('/settings', { scenario: 'quiet' });
  await app.pressButton('Clear local data');
  await expect(page.getByRole('dialog')).toBeVisible();
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Clear local data' })).toBeFocused();
});
