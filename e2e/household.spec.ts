import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { getCheckbox, pickCopy, seedUserData, submitForm } from './support/prepareForms';
import fullUserData from '../test/fixtures/userData.v2.json';

const QUIET = { scenario: 'quiet' };

const getSupplyDays = (page) => page.getByRole('button', { name: /^(Water|Food): / });
const readStoredData = (page) => page.evaluate(() => JSON.parse(localStorage['varsko/user']));

async function saveCopy({ app, page }) {
  const whenDownloaded = page.waitForEvent('download');
  await app.pressButton(/^Save a copy.*holds your contacts/);
  return (await whenDownloaded).path();
}

test('four people with 40 litres have water for three days and need 44 more', async ({
  app,
  page,
}) => {
  await app.openPath('/prepare', QUIET);
  await app.pressButton(/^Answer four questions.*amounts are for one adult/);
  for (const kind of ['Adults', 'Children', 'Children']) await app.pressButton(`Increase: ${kind}`);
  for (const name of ['Next', 'Skip', 'Next', 'Skip']) await app.pressButton(name);
  await app.tapElement(getSupplyDays(page));
  await app.pressButton('We have: Drinking water');
  await submitForm({ app, page }, { 'We have': '40 l' });

  await expect(app.getText('40 litres ÷ (4 people × 3 litres a day) = 3.3 days')).toBeVisible();
  await app.pressButton(/^Back$/);
  await expect(getSupplyDays(page)).toHaveAccessibleName(/^Food: 0 days\. Water: 3 days\./);
  await app.pressButton('Share shopping list');
  await expect(page.getByRole('dialog')).toContainText('Drinking water: 44 litres');
});

test('expiry lowers the days, and "Replaced" restores them', async ({ app, page }) => {
  await app.openPath('/prepare/crisis', QUIET);
  await getCheckbox(page, /^Food that needs no fridge/).click();
  await app.pressButton('date: Food that needs no fridge');
  await submitForm({ app, page }, { Date: 'BF 2060-03' });
  await app.pressButton(/^Back$/);
  await expect(getSupplyDays(page)).toHaveAccessibleName(/Food: 7 days/);

  await page.clock.install({ time: '2060-04-01T12:00:00Z' });
  await page.reload();
  await expect(getSupplyDays(page)).toHaveAccessibleName(/Food: 0 days/);
  await app.pressButton('Replaced: Food that needs no fridge');
  await expect(getSupplyDays(page)).toHaveAccessibleName(/Food: 7 days/);
});

test('two phones that edit and swap files end up equal', async ({ app, page }) => {
  const phone = { app, page };
  async function editAndSave(itemName, meetingPlace) {
    await app.openPath('/prepare/power-cut', QUIET);
    await app.pressButton('Add own item');
    await submitForm(phone, { Name: itemName });
    await app.tapElement(getCheckbox(page, itemName));
    await app.openPath('/prepare/plan', QUIET);
    await app.pressButton(/^Meeting place/);
    await submitForm(phone, { 'Meeting place': meetingPlace });
    await app.openPath('/prepare/copy', QUIET);
    return saveCopy(phone);
  }
  async function mergeCopy(file, expectedChange) {
    await pickCopy(phone, file);
    await expect(page.getByRole('dialog')).toContainText(expectedChange);
    await app.pressButton('Merge');
    return JSON.parse(await readFile(await saveCopy(phone), 'utf8')).prepare;
  }
  /** A phone is its storage. Returns the one that is put away. */
  const switchPhone = (storage) =>
    page.evaluate((entries) => {
      const previousEntries = { ...localStorage };
      localStorage.clear();
      Object.assign(localStorage, entries);
      return previousEntries;
    }, storage);

  const firstFile = await editAndSave('Thermos', 'The oak');
  const firstPhone = await switchPhone({});
  const secondFile = await editAndSave('Rope', 'The school');
  const secondData = await mergeCopy(firstFile, 'Thermos');
  await switchPhone(firstPhone);
  await page.reload();
  const firstData = await mergeCopy(secondFile, 'Now: The oakBecomes: The school');

  expect(firstData).toEqual(secondData);
  expect(firstData.ownItems).toHaveLength(2);
  await pickCopy(phone, secondFile);
  await expect(page.getByRole('dialog', { name: 'Nothing new' })).toBeVisible();
});

test('a new phone is restored from a file', async ({ app, page }) => {
  const settings = { ...fullUserData.settings, language: 'en' };
  await seedUserData(page, { ...fullUserData, settings });
  await app.openPath('/settings', { ...QUIET, home: null });
  await app.pressButton('Share and move');
  const file = await saveCopy({ app, page });
  for (const name of [/^Back$/, 'Clear local data', 'Clear everything'])
    await app.pressButton(name);

  await pickCopy({ app, page }, file);
  for (const name of ['Restore', 'Get started', 'Allow notifications']) await app.pressButton(name);

  await expect(app.banner).toContainText('Gotland');
  await expect(app.getText('Stugan')).toBeVisible();
  expect(await readStoredData(page)).toMatchObject({ settings, prepare: fullUserData.prepare });
});
