import { ACTION_CARDS } from '@/content/cards';
import { ENGLISH_TEXTS } from '@/i18n/en';

import { expect, test } from './support/fixtures';

test('every card is two taps from Home, offline and without scrolling', async ({
  app,
  page,
  context,
}) => {
  await app.openPath('/', { scenario: 'quiet' });
  // The preview loads its fonts over the network.
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await app.selectTab('Prepare');

  for (const [cardId, name] of Object.entries(ENGLISH_TEXTS.prepare.actionCards.names)) {
    const tile = page.getByRole('button', { name: `Do this now: ${name}` });
    await expect(tile).toBeInViewport();
    await tile.click();
    const [firstSentence] = ACTION_CARDS[cardId].points[0].en.split('.');
    await expect(app.getText(firstSentence)).toBeInViewport();
    await app.pressButton(/^Back$/);
  }
});

test('a search hit opens a card at the steps for that situation', async ({ app, page }) => {
  await app.openPath('/prepare', { scenario: 'quiet' });
  await page.getByRole('textbox', { name: 'Search advice' }).fill('my baby is choking');
  await page.getByTestId('search-result').first().click();
  await expect(app.getText('Awake, but unable to cough?')).toBeInViewport();

  await page.getByRole('button', { name: 'Unconscious? Show CPR' }).last().click();
  await expect(app.getText('Begin with 5 breaths')).toBeInViewport();
});

test('the library leads from the tab to a section, by subject', async ({ app }) => {
  await app.openPath('/prepare', { scenario: 'quiet' });
  for (const name of ['Advice library', /^First aid/, 'Treat a burn']) await app.pressButton(name);

  await expect(app.getText('no more than 15 minutes')).toBeVisible();
});

test("a link to a card's part opens at that part", async ({ app }) => {
  await app.openPath('/prepare/now/cardiac-arrest?part=recovery-position');
  await expect(app.getText(/^Lay the nearer arm out/)).toBeInViewport();
});
