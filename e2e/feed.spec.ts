import { MINUTE_MS } from '@/domain/time/durations';

import { expect, test } from './support/fixtures';
import { createNews, createSituation, createVma, START_TIME } from '../test/support/items';

test('acceptance 8: the police region Skåne shows only that county, also after a restart', async ({
  app,
  page,
}) => {
  await app.openPath('/feed?segment=police');
  await expect(app.eventRows).toHaveText([/Stöld, Uppsala/, /Enköping/]);
  await page.getByRole('combobox', { name: 'County' }).selectOption('Skåne');
  await expect(app.eventRows).toHaveText([/Malmö/, /Skåne län/]);
  await page.reload();
  await expect(app.eventRows).toHaveText([/Malmö/, /Skåne län/]);
});

test('a segment and a search narrow the feed together', async ({ app, page }) => {
  await app.openPath('/feed');
  await app.selectTab('Traffic');
  await page.getByRole('textbox', { name: 'Search events' }).fill('VARDSATRA');
  await expect(app.eventRows).toHaveText([/Road closed.*Vårdsätravägen/]);
});

test('the unread badge counts alerts until they are read', async ({ app, page }) => {
  await app.openPath('/feed', { scenario: 'storm' });
  await expect(page.getByRole('tab', { name: 'Feed, 3 unread' })).toBeVisible();
  await app.eventRows.first().click();
  await app.pressButton('Back');
  await expect(page.getByRole('tab', { name: 'Feed, 2 unread' })).toBeVisible();
  await app.pressButton('Mark all read');
  await expect(page.getByRole('tab', { name: 'Feed', exact: true })).toBeVisible();
});

test('"Mark all read" leaves out what the list does not show', async ({ app, page, sources }) => {
  sources.updateData({ vma: [createVma()], news: [createNews()] });
  await app.openPath('/feed?segment=news', { scenario: 'live' });
  await expect(page.getByRole('tab', { name: 'Feed, 2 unread' })).toBeVisible();
  await app.pressButton('Mark all read');
  await app.selectTab('VMA');
  await expect(app.eventRows).toHaveAccessibleName(/^Unread/);
});

test('"View all" in the crisis section shows VMA and news, without an old search', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ vma: [createVma()], news: [createNews()], traffic: [createSituation()] });
  await app.openPath('/feed', { scenario: 'live' });
  await page.getByRole('textbox', { name: 'Search events' }).fill('E4');
  await app.selectTab('Home');
  await app.pressButton('View all: Crisis feed');
  await expect(app.eventRows).toHaveText([/Giftig rök/, /Koka vattnet/]);
});

test('four rows fit on the screen, and other counties have their own heading', async ({
  app,
  page,
}) => {
  await app.openPath('/feed');
  await expect(app.eventRows.nth(3)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Elsewhere in Sweden' })).toBeAttached();
});

test('the row of a cancelled ferry says so', async ({ app, sources }) => {
  sources.updateData({ traffic: [createSituation(['ferryCancelled'])] });
  await app.openPath('/feed', { scenario: 'live' });
  await expect(app.eventRows).toContainText('Ferry cancelled');
});

const createNumberedNews = (index) =>
  createNews({
    id: `n${index}`,
    headline: `Nyhet ${index}.`,
    time: START_TIME - (index + 5) * MINUTE_MS,
  });

async function scrollToRow({ app, page }, text) {
  await app.eventRows.first().hover();
  const row = app.eventRows.filter({ hasText: text });
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return row;
}

test('the list does not jump when a poll adds rows above', async ({ app, page, sources }) => {
  const news = Array.from({ length: 60 }, (_, index) => createNumberedNews(index));
  sources.updateData({ news });
  await app.openPath('/feed', { scenario: 'live' });
  const row = await scrollToRow({ app, page }, 'Nyhet 15.');
  await row.click({ trial: true });
  const { y } = await row.boundingBox();

  sources.updateData({ news: [createNumberedNews(-1), createNumberedNews(-2), ...news] });
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByRole('tab', { name: 'Feed, 62 unread' })).toBeVisible();
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - y)).toBeLessThan(2);
});

test('a long list mounts only the rows within two screens of the view', async ({
  app,
  page,
  sources,
}) => {
  const news = Array.from({ length: 200 }, (_, index) => createNumberedNews(index));
  sources.updateData({ news });
  await app.openPath('/feed', { scenario: 'live' });
  await scrollToRow({ app, page }, 'Nyhet 70.');

  await expect.poll(() => app.eventRows.count()).toBeLessThan(50);
});

test("Event detail puts the issuer's words before the general advice", async ({ app }) => {
  await app.openPath('/', { scenario: 'vma' });
  await expect(app.banner).toContainText('A warehouse is on fire');
  await app.banner.click();
  await expect(app.eventDetail).toContainText(
    /A warehouse is on fire.*Det brinner.*General advice.*P4.*113 13.*112/s,
  );
});

test('an event is shared as plain text', async ({ app, page }) => {
  await app.openPath('/event/vma-5302', { scenario: 'vma-test' });
  await app.pressButton('Share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    /^TEST.*Source: Krisinformation\.se/s,
  );
});

test('markup from a source stays text', async ({ app, sources }) => {
  sources.updateData({ news: [createNews({ body: '<p>&lt;img src=x onerror=alert(1)&gt;</p>' })] });
  await app.openPath('/event/news-1', { scenario: 'live' });
  await expect(app.eventDetail).toContainText('<img src=x onerror=alert(1)>');
});

test('an open VMA follows its update and its end', async ({ app, page, sources }) => {
  sources.updateData({ vma: [createVma()] });
  await app.openPath('/event/vma-1', { scenario: 'live' });
  await expect(app.eventDetail).toContainText('In Swedish');

  async function pollUntilShown(vma, expectedText) {
    sources.updateData({ vma });
    await expect(async () => {
      await page.clock.fastForward(MINUTE_MS);
      await expect(app.eventDetail).toContainText(expectedText, { timeout: 1500 });
    }).toPass();
  }
  await pollUntilShown(
    [createVma({ body: 'Lämna området.' })],
    /Updated.*Lämna området.*Earlier wording.*Gå in/s,
  );
  await pollUntilShown([], 'No longer in force');
});

test('a link to an unknown event leads on to the feed', async ({ app }) => {
  await app.openPath('/event/vma-404');
  await expect(app.getText('Event not found')).toBeVisible();
  await app.pressButton('Go to the feed');
  await expect(app.eventRows.first()).toBeVisible();
});
