import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { expect, test } from './support/fixtures';
import { SERVER_ERROR } from '../dev/sources/sourceServer';
import { createVma, createWarning, START_TIME } from '../test/support/items';

const CALM_TEXT = 'No active warnings for your area';
const CANNOT_CHECK_TEXT = "Can't check for warnings right now";

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 2: a test VMA is labelled as a test on the banner and its row', async ({
  app,
}) => {
  await app.openPath('/', { scenario: 'vma-test' });
  await expect(app.banner).toContainText('VMA (test)');
  await expect(app.banner.getByText('TEST', { exact: true })).toBeVisible();
  await app.selectTab('Feed');
  await expect(app.eventRows.getByText('TEST', { exact: true })).toBeVisible();
});

test('acceptance 3: an orange wind warning for Uppsala comes first on Home', async ({ app }) => {
  await app.openPath('/', { scenario: 'storm' });
  await expect(app.banner).toContainText(/Weather warning – orange.*\+\d more/);
  await expect(app.eventRows.first()).toContainText(/Weather warning – orange.*Wind/);
});

test('the calm banner names the area, the sources and the time, and a VMA elsewhere', async ({
  app,
}) => {
  await app.openPath('/', { scenario: 'vma', home: '1480' });
  await expect(app.banner).toContainText(
    /No active warnings.*Göteborg.*\d\d:\d\d with Krisinformation\.se and SMHI/,
  );
  await expect(app.getText('VMA elsewhere: Uppsala kommun')).toBeVisible();
});

test('a new VMA appears within one 60 s poll', async ({ app, page, sources }) => {
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(CALM_TEXT);
  sources.updateData({ vma: [createVma()] });
  // Paused, so that no later poll can bring it.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await expect(app.banner).toContainText('Gå in och stäng dörrar och fönster.');
});

test('the VMA request is sent first', async ({ app, sources }) => {
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(CALM_TEXT);
  expect(sources.requests[0].url).toContain('/v3/vmas');
});

test('a hanging portal gives "Checking…" and then the radio advice', async ({
  app,
  page,
  sources,
}) => {
  sources.setFault('vma', 'hang');
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText('Checking…');
  await expect(app.getText('No weather warnings')).toBeVisible();
  await page.clock.fastForward(10_000);

  await expect(app.banner).toContainText(CANNOT_CHECK_TEXT);
  await expect(app.banner).not.toContainText('P4');
  await expect(app.getText('No VMA or crisis news')).toHaveCount(0);
  await page.clock.runFor('03:10');
  await expect(app.banner).toContainText('Listen to Sveriges Radio P4');
});

test('one failed check ends calm, and says that there is no VMA', async ({ app, sources }) => {
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(CALM_TEXT);
  sources.setFault('weather', { status: 503, body: '' });
  await app.pressButton('Check now');

  await expect(app.banner).toContainText(/Can't check.*Last checked 13:00.*No VMA for your area/);
  await expect(app.getText('No weather warning')).toHaveCount(0);
});

test('a phone clock an hour ahead does not hide a red warning', async ({ app, sources }) => {
  const trueTime = START_TIME - HOUR_MS;
  const endTime = trueTime + 50 * MINUTE_MS;
  sources.setClock(() => trueTime);
  sources.updateData({ weather: [createWarning({ level: 'RED', time: trueTime, endTime })] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(/Weather warning – red.*Storm gusts/);
});

test('a widened VMA says that its area is uncertain, in the words of the issuer', async ({
  app,
  sources,
}) => {
  sources.updateData({ vma: [createVma({ areas: ['Malmö kommun', 'Norra hamnen'] })] });
  await app.openPath('/', { scenario: 'live', home: '1281' });
  await expect(app.banner).toContainText(
    'The area is uncertain. The issuer wrote: Malmö kommun, Norra hamnen',
  );
  await expect(app.getText(/Near you|All of Sweden|VMA: Lund/)).toHaveCount(0);
});

test('a withdrawn VMA is first marked, and then leaves a line below a calm banner', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ vma: [createVma()] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText('Gå in');
  sources.updateData({ vma: [] });
  await app.pressButton('Check now');
  await expect(app.banner).toContainText('No longer listed');

  await page.clock.fastForward('01:00');
  await expect(app.banner).toContainText(CALM_TEXT);
  await expect(app.getText('VMA no longer in force: Uppsala kommun')).toBeVisible();
});

test('"+2 more" opens all three alerts', async ({ app }) => {
  await app.openPath('/', { scenario: 'storm' });
  await app.pressButton('+2 more');
  await expect(app.eventRows).toHaveText([/Wind/, /Mycket besvärligt/, /Vägen avstängd/]);
});

test('a restart while the portal is down shows the last VMA and its age', async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({ vma: [createVma()] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.notifications).toHaveCount(1);
  sources.setFault('vma', SERVER_ERROR);
  await page.clock.fastForward('24:00:00');
  await page.reload();

  await expect(app.banner).toContainText('Giftig rök i Uppsala');
  await expect(app.banner).toContainText(
    `${CANNOT_CHECK_TEXT}. No contact: VMA. Last checked 12 Jan 13:00.`,
  );
});

test('an unreadable VMA points to the portal and P4', async ({ app, sources }) => {
  sources.updateData({ vma: [{ unexpected: true }] });
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(
    /VMA.*could not be read.*Krisinformation\.se or listen to Sveriges Radio P4/,
  );
});

test('polling stops in the background and resumes at once', async ({ app, page, sources }) => {
  const countVmaRequests = () => sources.requests.filter(({ url }) => url.includes('/vmas')).length;
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(CALM_TEXT);
  await setVisibility(page, 'hidden');
  sources.updateData({ vma: [createVma()] });
  await page.clock.runFor('02:10');
  expect(countVmaRequests()).toBe(1);

  await setVisibility(page, 'visible');
  await expect(app.banner).toContainText('Giftig rök i Uppsala');
});

test('reconnecting polls at once', async ({ app, context, sources }) => {
  await app.openPath('/', { scenario: 'live' });
  await expect(app.banner).toContainText(CALM_TEXT);
  await context.setOffline(true);
  await expect(app.getText('Offline – updated 13:00')).toBeVisible();
  await expect(app.banner).toContainText(CANNOT_CHECK_TEXT);
  sources.updateData({ vma: [createVma()] });
  await context.setOffline(false);
  await expect(app.banner).toContainText('Giftig rök i Uppsala');
});

test('a failing source is flagged alone', async ({ app, sources }) => {
  sources.setFault('traffic', SERVER_ERROR);
  await app.openPath('/', { scenario: 'live' });
  await expect(app.getText(/unavailable, retrying/)).toHaveText(['Traffic unavailable, retrying']);
  await expect(app.banner).toContainText(CALM_TEXT);
});

test('when every source fails, the feed says so in one line', async ({ app }) => {
  await app.openPath('/feed', { scenario: 'live' });
  await expect(app.getText(/unavailable, retrying/)).toHaveText([/^VMA, Weather, .* and Police/]);
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 55.605, longitude: 13.0 } });

  test('the position is refreshed on return to the foreground', async ({ app, page, context }) => {
    await app.openPath('/', { scenario: 'quiet', home: 'none' });
    await expect(app.banner).toContainText('Malmö');
    await setVisibility(page, 'hidden');
    await context.setGeolocation({ latitude: 67.856, longitude: 20.225 });
    await setVisibility(page, 'visible');
    await expect(app.banner).toContainText('Kiruna');
  });
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("a VMA has its true age and the phone's own time", async ({ app, sources }) => {
    sources.updateData({ vma: [createVma()] });
    await app.openPath('/', { scenario: 'live' });
    await expect(app.banner).toContainText('03:50');
    await expect(app.eventRows).toContainText('10 min ago');
  });
});
