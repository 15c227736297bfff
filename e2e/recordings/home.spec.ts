import { buildEverydayData } from '../../dev/scenarios/everyday';
import { readRecording } from '../../test/support/recordings';
import { expect, test } from '../support/fixtures';

const RECORDING_TIME = Date.parse('2026-08-22T18:00Z');

for (const [town, home] of Object.entries({ Uppsala: '0380', Stockholm: '0180', Malmö: '1280' })) {
  test(`an ordinary day in ${town} fits two screens, with readiness on the first`, async ({
    app,
    page,
    sources,
  }) => {
    await page.clock.setSystemTime(RECORDING_TIME);
    sources.updateData({
      ...buildEverydayData(RECORDING_TIME),
      weather: JSON.parse(readRecording('weather/2026-08-orange-flood-fire-full.json')),
      police: JSON.parse(readRecording('police/events-2026-08-22-full.json')),
    });
    await app.openPath('/', { scenario: 'live', home });
    for (const publisher of ['SMHI', 'Trafikverket', 'Polisen']) {
      await expect(app.eventRows.filter({ hasText: publisher }).first()).toBeVisible();
    }

    await expect(page.getByRole('heading', { name: 'Your readiness' })).toBeInViewport();
    const lastSection = page.getByRole('heading', { name: 'Nearest shelter' }).locator('../..');
    const { y, height } = await lastSection.boundingBox();
    expect(y + height).toBeLessThan(2 * page.viewportSize().height);
  });
}
