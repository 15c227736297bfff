import { expect, test } from './support/fixtures';

test.use({ hasShelters: true });

const POSITION = { latitude: 59.86713, longitude: 17.61927 };

async function readDistances(app) {
  await expect(app.shelterRows.nth(4)).toBeVisible({ timeout: 45_000 });
  const texts = await app.shelterRows.allInnerTexts();
  return texts.map((text) => {
    const [, amount, unit] = /([\d.]+) (k?m)$/.exec(text);
    return Number(amount) * (unit === 'km' ? 1000 : 1);
  });
}

const sortAscending = (numbers) => [...numbers].sort((a, b) => a - b);

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: POSITION });

  test('acceptance 4: shelters are sorted by distance, and Directions passes the coordinates', async ({
    app,
    context,
  }) => {
    await app.openPath('/shelters', { scenario: 'quiet', home: '1280' });
    const distances = await readDistances(app);
    expect(distances).toEqual(sortAscending(distances));
    await expect(app.shelterRows.filter({ hasNotText: /Uppsala · \d+ places/ })).toHaveCount(0);

    await app.shelterRows.first().click();
    const coordinates = await app.getText(/^59\.\d+, 17\.\d+$/).innerText();
    const mapsRequest = context.waitForEvent('request', (request) =>
      request.url().includes('/maps/dir/'),
    );
    await app.pressButton('Directions');
    expect((await mapsRequest).url()).toContain(
      `destination=${coordinates.replace(' ', '')}&travelmode=walking`,
    );
  });

  test('acceptance 12: no request from any of the six tabs holds a coordinate', async ({
    app,
    sources,
  }) => {
    await app.openPath('/', { scenario: 'live', home: 'none' });
    await expect(app.banner).toContainText('Uppsala');
    await expect(app.shelterRows).toHaveCount(1, { timeout: 60_000 });
    for (const tab of ['Feed', 'Shelters', 'Prepare', 'Settings', 'Map']) await app.selectTab(tab);
    await app.pressButton('My location');

    expect(new Set(sources.requests.map(({ url }) => new URL(url).host)).size).toBe(6);
    expect(JSON.stringify(sources.requests)).not.toMatch(/59[.,]8|17[.,]6|0380|Uppsala/i);
  });
});

test("acceptance 5: without location, shelters are sorted from the municipality's centre", async ({
  app,
}) => {
  await app.openPath('/shelters', { scenario: 'quiet', home: '1280' });
  const distances = await readDistances(app);

  expect(distances).toEqual(sortAscending(distances));
  await expect(app.shelterRows.first()).toContainText('Malmö');
  await expect(app.getText('distances are from the centre of Malmö')).toBeVisible();
});

test('acceptance 9: offline, cached items show under the Offline bar and shelters still list', async ({
  app,
  context,
}) => {
  await app.openPath('/', { scenario: 'vma' });
  await expect(app.shelterRows).toHaveCount(1, { timeout: 45_000 });
  await context.setOffline(true);

  await expect(app.getText(/^Offline – updated \d\d:\d\d$/)).toBeVisible();
  await expect(app.banner).toContainText(/VMA.*Last checked/s);
  await app.selectTab('Feed');
  await expect(app.eventRows.first()).toContainText('VMA');
  await app.selectTab('Shelters');
  await expect(app.shelterRows.nth(3)).toBeVisible();
});

test('with no area, the list is alphabetical and keeps loading as it scrolls', async ({
  app,
  page,
}) => {
  await app.openPath('/shelters', { scenario: 'quiet', home: 'none' });
  await expect(app.shelterRows.first()).toContainText('Ale ·', { timeout: 45_000 });
  await app.shelterRows.first().hover();
  await expect(async () => {
    // At the very end a wheel sends no scroll event, which the browser's list needs to draw more.
    await page.mouse.wheel(0, -100);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.mouse.wheel(0, 4000);
    await expect(app.shelterRows.filter({ hasNotText: 'Ale ·' }).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
