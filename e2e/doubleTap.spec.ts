import { expect, test } from './support/fixtures';

const TAP_DURATION_MS = 60;

test('a double tap advances onboarding by one step', async ({ app, page }) => {
  await app.openPath('/', { home: null });
  await app.pressButton('Get started');
  const skipButton = page.getByRole('button', { name: 'Skip' });
  await app.tapElement(skipButton, { clickCount: 2, delay: TAP_DURATION_MS });
  await expect(page.getByLabel('Step 3 of 4')).toBeVisible();
});

test('a double tap ticks one row', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut');
  await app.tapElement(page.getByRole('checkbox').first(), {
    clickCount: 2,
    delay: TAP_DURATION_MS,
  });
  await expect(app.getText('1/10')).toBeVisible();
});
