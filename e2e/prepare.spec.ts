import { expect, test } from './support/fixtures';
import { getCheckbox, getField, submitForm } from './support/prepareForms';
import { START_TIME } from '../test/support/items';

const getProgress = (page) => page.getByTestId('checklist-progress');

test('acceptance 1: Prepare shows the three guides at 0 %', async ({ app, page }) => {
  await app.openPath('/', { scenario: 'quiet', home: null });
  await app.pressButton('Skip setup');
  await app.selectTab('Prepare');

  for (const name of [/^Crisis\./, /^Power cut\./, /^Heightened alert\./]) {
    await expect(
      page.getByRole('button', { name }).getByText('0 %', { exact: true }),
    ).toBeVisible();
  }
});

test('acceptance 11: three of ten ticked, then reset, gives 0/10', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await expect(getProgress(page)).toHaveText('3/10');
  await app.pressButton('Reset checklist');
  await app.pressButton(/^Reset$/);

  await expect(getProgress(page)).toHaveText('0/10');
});

test("a reminder's link scrolls to its item", async ({ app, page }) => {
  await app.openPath('/prepare/crisis?itemId=cash');
  await expect(page.getByRole('checkbox', { name: /^Cash/ })).toBeInViewport();
});

test('a family prepares, goes offline, restarts and finds it all intact', async ({
  app,
  page,
  context,
}) => {
  await page.clock.install({ time: START_TIME });
  await app.openPath('/prepare', { scenario: 'quiet' });
  await app.pressButton('Your household');
  for (const kind of ['Adults', 'Children', 'Children', 'Pets'])
    await app.pressButton(`Increase: ${kind}`);
  await app.pressButton(/^Done$/);

  await app.pressButton(/^Crisis\./);
  await app.tapElement(getCheckbox(page, /^Drinking water\. 84–140 litres/));
  await app.pressButton('Remind me');
  await app.pressButton('Add own item');
  await submitForm({ app, page }, { Name: 'Dog biscuits' });
  await expect(getCheckbox(page, 'Dog biscuits')).toBeInViewport();
  await app.pressButton('Edit: Dog biscuits');
  await submitForm({ app, page }, { Date: '1/2 2027' });
  await app.pressButton(/^Back$/);

  await app.pressButton('Household plan');
  await app.pressButton(/^Meeting place/);
  await submitForm({ app, page }, { 'Meeting place': 'The big oak' });
  await app.pressButton(/^P4 frequency/);
  await submitForm({ app, page }, { 'P4 frequency': '102,5' });
  await app.pressButton('Add contact');
  await submitForm({ app, page }, { Name: 'Grandma', 'Phone number': '070-174 06 05' });
  await app.pressButton(/^Back$/);

  await context.setOffline(true);
  await getField(page, 'Search advice').fill('DOGS');
  await expect(page.getByRole('button', { name: 'Dog biscuits, Crisis' })).toBeVisible();
  await app.pressButton('Look after your pets');
  await expect(app.getText('Shelters do not admit pets')).toBeVisible();
  await app.pressButton(/^Back$/);
  await app.pressButton('Clear search');
  await app.pressButton('Share shopping list');
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('Food that needs no fridge: 7 days for 4 people');
  await expect(shareSheet).toContainText('Dog biscuits');
  await expect(shareSheet).not.toContainText('Drinking water');

  // The preview itself is loaded over the network.
  await context.setOffline(false);
  await page.reload();
  await expect(app.getText('2 adults, 2 children, 1 pet · 7 days')).toBeVisible();
  await app.pressButton('Household plan');
  for (const text of ['The big oak', '102.5 MHz', 'Call 070-174 06 05'])
    await expect(app.getText(text)).toBeVisible();
  await app.pressButton(/^Back$/);
  await app.pressButton('Dog biscuits, Best before 1 February 2027');
  await expect(getCheckbox(page, 'Dog biscuits')).toBeInViewport();
  await getProgress(page).scrollIntoViewIfNeeded();
  await expect(getCheckbox(page, /^Drinking water.*Check by 12 July 2027/)).toBeChecked();
});

test('reset clears only the ticks of its own guide', async ({ app, page }) => {
  await app.openPath('/prepare/crisis', { scenario: 'quiet' });
  await getCheckbox(page, /^Drinking water/).click();
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await app.pressButton('Add own item');
  await submitForm({ app, page }, { Name: 'Thermos', Date: '2040-01-01', Note: 'Top shelf' });
  await app.tapElement(getCheckbox(page, 'Thermos'));
  await app.pressButton('Reset checklist');
  await app.pressButton(/^Reset$/);

  await expect(
    getCheckbox(page, 'Thermos. Best before 1 January 2040. Top shelf.'),
  ).not.toBeChecked();
  await app.openPath('/prepare/crisis', { scenario: 'quiet' });
  await expect(getCheckbox(page, /^Drinking water/)).toBeChecked();
});

test('the filter hides a ticked amount until the household outgrows it', async ({ app, page }) => {
  await app.openPath('/prepare/crisis', { scenario: 'quiet' });
  const water = getCheckbox(page, /^Drinking water/);
  await water.click();
  await page.getByRole('switch', { name: 'Show only what is left' }).click();
  await expect(water).toBeHidden();
  await app.pressButton('Your household');
  await app.pressButton('Increase: Adults');
  await app.pressButton(/^Done$/);

  await expect(water).toContainText('Check again: you need more now');
  await expect(water).not.toBeChecked();
});

test('the first row starts in the upper half, and shrinks when ticked', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  const row = page.getByRole('checkbox').first();
  const { y, height } = await row.boundingBox();
  await row.click();

  expect(y + 44).toBeLessThan(page.viewportSize().height / 2);
  expect((await row.boundingBox()).height).toBeLessThan(height);
});

test('undo restores a deleted own item with its tick and note', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await app.pressButton('Add own item');
  await submitForm({ app, page }, { Name: 'Thermos', Note: 'Top shelf' });
  await app.tapElement(getCheckbox(page, 'Thermos'));
  await app.pressButton('Edit: Thermos');
  await app.pressButton('Delete item');
  await expect(getProgress(page)).toHaveText('0/10');
  await app.pressButton('Undo');

  await expect(getCheckbox(page, 'Thermos. Top shelf.')).toBeChecked();
});

test('a refused date names the cause and keeps what was typed', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await app.pressButton('Note and date: Warm clothes');
  await submitForm({ app, page }, { Date: '31/2 2040', Note: 'In the attic' });
  await expect(page.getByRole('alert')).toContainText('Enter a date that exists');
  await app.pressButton(/^Close$/);
  await app.pressButton('Keep editing');

  await expect(getField(page, 'Note')).toHaveValue('In the attic');
});

test('a tick that cannot be saved is reported', async ({ app, page }) => {
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await page.getByRole('checkbox').first().click();

  await expect(app.getText('Your changes could not be saved').first()).toBeVisible();
});

test('markup typed into the plan prints as text', async ({ app, page }) => {
  const markup = '<b>Key</b> & <img src=x>';
  await app.openPath('/prepare/plan', { scenario: 'quiet' });
  await app.pressButton(/^Notes/);
  await submitForm({ app, page }, { Notes: markup });
  await app.pressButton('Print plan');

  const printout = page.frameLocator('#print-frame');
  await expect(printout.locator('body')).toContainText(markup);
  await expect(printout.locator('b, img')).toHaveCount(0);
});

test('a reminder arrives a week ahead and opens the guide', async ({ app, page }) => {
  await page.clock.install({ time: START_TIME });
  await app.openPath('/prepare/power-cut', { scenario: 'quiet' });
  await app.pressButton('Note and date: Spare batteries');
  await app.pressButton('Choose in calendar');
  await submitForm({ app, page }, { 'Choose in calendar': '2027-01-20' });
  await app.pressButton(/^Back$/);
  await page.clock.fastForward('22:00:00');
  await app.notifications.filter({ hasText: 'Due in a week: Spare batteries' }).click();

  await expect(getProgress(page)).toHaveText('0/10');
});

test('a link to an unknown guide leads to the tab', async ({ app }) => {
  await app.openPath('/prepare/constructor', { scenario: 'quiet' });
  await app.pressButton('Go to Prepare');

  await expect(app.getText('Guides and checklists')).toBeVisible();
});

test('a VMA shows marked general advice below the issuer’s words', async ({ app }) => {
  await app.openPath('/', { scenario: 'vma' });
  await app.banner.filter({ hasText: 'VMA' }).click();
  await app.pressButton('Act on a VMA');

  await expect(app.eventDetail).toContainText(
    /smoke is toxic.*General advice.*always come first.*Do what the message says/s,
  );
});
