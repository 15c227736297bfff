import { expect, test } from './support/fixtures';

for (const [locale, expectedText] of [
  ['sv-SE', 'Inga aktiva varningar för ditt område'],
  ['fi-FI', 'No active warnings for your area'],
]) {
  test.describe(`a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`reads "${expectedText}"`, async ({ app }) => {
      await app.openPath('/', { scenario: 'quiet' });
      await expect(app.banner).toContainText(expectedText);
    });
  });
}

test('a chosen language and theme survive a restart', async ({ app, page }) => {
  await app.openPath('/settings', { scenario: 'quiet' });
  await page.getByRole('combobox', { name: 'Theme' }).selectOption('Dark');
  await page.getByRole('combobox', { name: 'Language' }).selectOption('Svenska');
  await page.reload();
  await expect(app.getText('Ditt område')).toHaveCSS('color', 'rgb(232, 238, 244)');
});

test('clearing local data asks first and then starts over', async ({ app, page }) => {
  await app.openPath('/settings', { scenario: 'vma' });
  await expect(app.notifications).toHaveCount(1);
  await app.pressButton('Clear local data');
  await app.pressButton('Clear everything');

  await expect(app.getText('Welcome to Varsko')).toBeVisible();
  await expect(app.notifications).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('0380');
  await app.pressButton('Skip setup');
  await expect(app.banner).toContainText('VMA');
});
