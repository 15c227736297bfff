import { expect, test } from './support/fixtures';

test('acceptance 1: skipping onboarding leads to Home with empty sections', async ({ app }) => {
  await app.openPath('/', { scenario: 'quiet', home: null });
  await app.pressButton('Skip setup');

  await expect(app.banner).toContainText('Choose your area');
  await expect(app.getText('No VMA or crisis news right now')).toBeVisible();
  await expect(app.getText('No weather warnings in Sweden right now')).toBeVisible();
  await expect(app.getText('No traffic disruptions reported right now')).toBeVisible();
  await expect(app.getText('No police events in this region in the last 24 h')).toBeVisible();
  await app.selectTab('Feed');
  await expect(app.getText('Nothing is reported in Sweden right now')).toBeVisible();
});

test('the first step says that the app is independent and the data official', async ({ app }) => {
  await app.openPath('/', { home: null });

  await expect(app.getText('Official information')).toBeVisible();
  await expect(app.getText('Varsko is an independent app')).toBeVisible();
});

test('every step can be skipped on its own', async ({ app }) => {
  await app.openPath('/', { scenario: 'quiet', home: null });
  await app.pressButton('Get started');
  for (const title of ['Warnings where you are', 'Be told when it matters', 'Where do you live?']) {
    await expect(app.getText(title)).toBeVisible();
    await app.pressButton('Skip');
  }

  await expect(app.banner).toContainText('Choose your area');
});

test('a home municipality found by its town is kept across a restart', async ({ app, page }) => {
  await app.openPath('/', { scenario: 'quiet', home: null });
  await app.pressButton('Get started');
  await app.pressButton('Skip');
  await app.pressButton('Allow notifications');
  await page.getByRole('textbox').fill('visby');
  await app.pressButton(/^Gotland, Visby/);
  await expect(app.banner).toContainText('Gotland');
  await page.reload();

  await expect(app.banner).toContainText('No active warnings for your area');
  await expect(app.banner).toContainText('Gotland');
});
