import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { expect, test } from './support/fixtures';
import { createVma, createWarning, START_TIME } from '../test/support/items';
import { createVmaText, INDOORS_INSTRUCTION, LONG_INSTRUCTIONS } from '../test/support/vmaTexts';

const EVACUATION = 'Räddningsledaren uppmanar alla i området att utrymma.';
const SIREN_TEST_MORNING = Date.parse('2027-03-01T07:00Z');

const createVmaWith = (instruction, options = {}) =>
  createVma({ body: createVmaText(instruction), ...options });

test('the longest instruction is visible without scrolling, below the English help', async ({
  app,
  sources,
}) => {
  const instruction = LONG_INSTRUCTIONS.join(' ');
  sources.updateData({ vma: [createVmaWith(instruction)] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(/Call 113 13, English is spoken\.På grund av/);
  await expect(app.banner.getByText(instruction)).toBeInViewport({ ratio: 1 });
});

test('a standard instruction is translated until the official English arrives', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ vma: [createVmaWith(INDOORS_INSTRUCTION)] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(/Varsko’s own translation.*go indoors/);

  const body = 'The incident commander urges everyone to get inside.';
  sources.updateData({ englishVma: [createVma({ headline: 'Smoke', body })] });
  await page.clock.fastForward(MINUTE_MS);
  await expect(app.banner).toContainText(body);
  await expect(app.banner).not.toContainText('own translation');
});

test('a changed VMA is marked on the banner, and its detail starts with the change', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ vma: [createVmaWith(INDOORS_INSTRUCTION)] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(INDOORS_INSTRUCTION);

  sources.updateData({ vma: [createVmaWith(EVACUATION, { updatedTime: START_TIME })] });
  await page.clock.fastForward(MINUTE_MS);
  await expect(app.banner).toContainText(`Updated 13:00Uppsala kommun`);
  await app.tapElement(app.banner);
  await expect(app.eventDetail).toContainText(`New${EVACUATION}Removed${INDOORS_INSTRUCTION}`);
});

test('"I hear a siren" says what to do and tells the four signals apart', async ({ app, page }) => {
  await app.openPath('/', { scenario: 'quiet' });
  await app.pressButton('I hear a siren');
  await expect(app.getText('A VMA may not be published here yet')).toBeInViewport();
  await expect(app.getText('Go inside when you hear the siren')).toBeInViewport();
  await expect(page.getByRole('heading', { name: /VMA|alarm|Air raid|All clear/ })).toHaveCount(4);
});

test('on a siren test day, a real VMA keeps the banner', async ({ app, page, sources }) => {
  await page.clock.setSystemTime(SIREN_TEST_MORNING);
  sources.updateData({ vma: [createVmaWith(EVACUATION, { time: SIREN_TEST_MORNING })] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(EVACUATION);
  await expect(app.getText('The VMA in force is real')).toBeVisible();
});

test('a dead network is reported once, with the household plan on offer', async ({ app, page }) => {
  await app.openPath('/', { scenario: 'live' });
  await expect(page.getByRole('button', { name: /^Household plan/ })).toBeVisible();
  await expect(app.getText(/Can't check|unavailable|could not|cannot be checked/)).toHaveCount(1);
});

test('an upcoming orange warning lists only what the household lacks', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ weather: [createWarning({ startTime: START_TIME + 6 * HOUR_MS })] });
  await app.openPath('/prepare/power-cut', { scenario: 'live' });
  await app.tapElement(page.getByRole('checkbox', { name: /^Torch/ }));
  await app.pressButton('Back');
  await app.selectTab('Home');
  await app.pressButton('Before it starts');

  await expect(app.getText('Secure trampolines')).toBeVisible();
  await expect(app.getText('Spare batteries')).toBeVisible();
  await expect(app.getText('Torch and head torch')).toBeHidden();
});

test("the police section keeps the user's county after a look at another", async ({
  app,
  page,
}) => {
  await app.openPath('/feed?segment=police');
  await page.getByRole('combobox', { name: 'County' }).selectOption('Gotland');
  await app.selectTab('Home');
  await app.pressButton('View all: Police, Uppsala län');
  await expect(app.eventRows).toHaveText([/Stöld, Uppsala/, /Enköping/]);
});
