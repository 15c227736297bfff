import { expect, test } from './support/fixtures';

async function sendPush(app) {
  await app.pressButton('Scenarios');
  await app.pressButton('Send push vma-0380');
}

test('acceptance 10: a vma-0380 push notifies, and a tap opens its text', async ({ app }) => {
  await app.openPath('/', { scenario: 'quiet' });
  await sendPush(app);
  await expect(app.notifications).toHaveText([/VMA: Uppsala/]);
  await app.notifications.click();
  await expect(app.eventDetail).toContainText('Gas läcker från en tankvagn');
});

test('no push is delivered when VMA notifications are off', async ({ app, page }) => {
  await app.openPath('/settings', { scenario: 'quiet' });
  await page.getByRole('switch', { name: 'VMA' }).uncheck();
  await sendPush(app);
  await expect(app.getText('Not delivered')).toBeVisible();
});

test('a VMA that arrives on another tab shows as a strip that opens it', async ({ app }) => {
  await app.openPath('/settings', { scenario: 'quiet' });
  await sendPush(app);
  await app.pressButton(/^VMA: Viktigt meddelande/);
  await expect(app.eventDetail).toBeVisible();
});

test('a followed place has a status line on Home that opens its own items', async ({
  app,
  page,
}) => {
  await app.openPath('/settings/places', { scenario: 'vma', home: '1480' });
  await app.pressButton('Follow a place');
  await page.getByRole('textbox').fill('uppsala');
  await app.pressButton(/^Uppsala/);
  await page.getByRole('textbox', { name: 'Your name for it' }).fill(' Mum ');
  await app.pressButton('Save');
  await expect(app.notifications).toHaveText([/VMA: Mum/]);
  await expect(app.getText('Uppsala · Notifications on')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.banner).toContainText('No active warnings');
  await app.pressButton(/^Mum, VMA/);
  await expect(app.eventRows.first()).toContainText(/VMA.*Mum/);
});

test('a label past the limit is refused without losing it', async ({ app, page }) => {
  await app.openPath('/settings/places', { scenario: 'quiet' });
  await app.pressButton('Follow a place');
  await app.pressButton(/^Ale,/);
  const labelField = page.getByRole('textbox', { name: 'Your name for it' });
  await labelField.fill('x'.repeat(41));
  await app.pressButton('Save');
  await expect(app.getText('Use at most 40 characters.')).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(labelField).toHaveValue('x'.repeat(41));
});

test('the self-check states the limits and sends a test notification', async ({ app }) => {
  await app.openPath('/settings', { scenario: 'quiet' });
  await app.pressButton('Will I be warned?');
  await expect(app.getText(/late or skipped.*SE-Alert/)).toBeVisible();
  await app.pressButton('Send a test notification');
  await expect(app.notifications).toHaveText([/^TEST/]);
});
