import { expect, test } from './support/fixtures';
import { createPoliceItem } from '../test/support/items';

const getMarker = (page, name) =>
  page.getByRole('region', { name: 'Map' }).getByRole('button', { name });

test('acceptance 6: minimum severity "severe" hides roadworks and police but not closures', async ({
  app,
  page,
}) => {
  await app.openPath('/map');
  await expect(getMarker(page, /^Roadworks/)).toBeVisible();
  await expect(getMarker(page, /^Police event, Info.*Uppsala/)).toBeVisible();
  await app.pressButton('Filters');
  await page.getByRole('radio', { name: 'Severe' }).click();
  await app.pressButton('Done');

  await expect(getMarker(page, /^Roadworks|^Police event/)).toHaveCount(0);
  await expect(getMarker(page, /^Road closed/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Filters (1)' })).toBeVisible();
});

test('acceptance 7: tapping a road-condition line opens a card that leads to its detail', async ({
  app,
  page,
}) => {
  await app.openPath('/map', { scenario: 'storm' });
  const { x, y } = await page
    .getByRole('img', { name: /E 4 Uppsala - Tierp/ })
    .evaluate((path) =>
      DOMPoint.fromPoint(path.getPointAtLength(60)).matrixTransform(path.getScreenCTM()).toJSON(),
    );
  await page.mouse.click(x, y);

  await expect(app.eventRows).toHaveText([/Severe.*Mycket besvärligt: E 4 Uppsala - Tierp/]);
  await app.eventRows.click();
  await expect(app.eventDetail).toContainText('Halka, Hård vind');
});

test('events on the very same point open as a list', async ({ app, page, sources }) => {
  sources.updateData({ police: [createPoliceItem(), createPoliceItem({ id: 2, type: 'Brand' })] });
  await app.openPath('/map', { scenario: 'live' });
  await getMarker(page, /^2 events/).click();
  await expect(app.eventRows).toHaveCount(2);
});

test("a card with a long list leaves room for the map provider's logo", async ({
  app,
  page,
  sources,
}) => {
  sources.updateData({
    police: Array.from({ length: 9 }, (_, id) => createPoliceItem({ id: id + 1 })),
  });
  await app.openPath('/map', { scenario: 'live' });
  await getMarker(page, /^9 events/).click();
  await expect(app.eventRows.first()).toBeVisible();

  const isLogoAreaUncovered = await page.getByRole('region', { name: 'Map' }).evaluate((map) => {
    const { left, bottom } = map.getBoundingClientRect();
    return map.contains(document.elementFromPoint(left + 40, bottom - 32));
  });
  expect(isLogoAreaUncovered).toBe(true);
});

test('both maps move to a new home municipality', async ({ app, page }) => {
  const getTownLabel = (name) =>
    page.getByRole('region', { name: 'Map' }).getByText(name, { exact: true });
  await app.openPath('/map', { scenario: 'quiet' });
  await app.selectTab('Shelters');
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(getTownLabel('Uppsala')).toBeInViewport();
  await app.selectTab('Settings');
  await app.pressButton(/^Home municipality/);
  await page.getByRole('textbox').fill('Malmö');
  await app.tapElement(app.getText(/^Malmö$/).first());

  for (const tab of ['Map', 'Shelters']) {
    await app.selectTab(tab);
    await expect(page.getByRole('heading', { name: tab })).toBeVisible();
    await expect(getTownLabel('Malmö')).toBeInViewport();
  }
});

test.describe('with the phone in Malmö and home in Uppsala', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 55.59, longitude: 13.02 } });

  test('the map opens on home and goes to the position only on request', async ({ app, page }) => {
    await app.openPath('/map');
    await expect(getMarker(page, 'You are here')).toBeAttached();
    await expect(getMarker(page, /Stöld, Uppsala/)).toBeInViewport();
    await app.pressButton('My location');
    await expect(getMarker(page, /Brand, Malmö/)).toBeInViewport();
  });
});

test.describe('with shelters', () => {
  test.use({ hasShelters: true });

  test('shelters follow their own switch and not the severity filter', async ({ app, page }) => {
    const shelterClusters = getMarker(page, /^\d+ shelters/);
    await app.openPath('/map', { scenario: 'quiet' });
    await app.pressButton('Filters');
    await page.getByRole('radio', { name: 'Extreme' }).click();
    await app.pressButton('Done');
    await expect(shelterClusters.first()).toBeAttached({ timeout: 45_000 });

    await app.pressButton('Filters');
    await page.getByRole('switch', { name: 'Shelters' }).uncheck();
    await app.pressButton('Done');
    await expect(shelterClusters).toHaveCount(0);
  });
});
