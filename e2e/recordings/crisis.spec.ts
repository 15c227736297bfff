import { readRecording } from '../../test/support/recordings';
import { expect, test } from '../support/fixtures';

async function openRecording({ app, sources }, fileName, home) {
  sources.updateData({ news: JSON.parse(readRecording(`crisis/${fileName}`)) });
  await app.openPath('/feed', { scenario: 'live', home });
}

test('the current format shows its text, area and links', async ({ app, sources }) => {
  await openRecording({ app, sources }, 'news-2026-11-17-national.json', '0380');
  await expect(app.eventRows).toHaveText([/Test av nytt varningssystem 7 december.*All of Sweden/]);
  await app.eventRows.click();

  await expect(app.eventDetail).toContainText('testas SE-Alert i hela landet');
  await expect(app.eventDetail).toContainText('en skarp signal');
  await expect(app.eventDetail).not.toContainText('TEST');
  await expect(app.eventDetail.getByRole('link')).toHaveCount(3);
});

test('the old format shows plain text with its link slot filled', async ({ app, sources }) => {
  await openRecording({ app, sources }, 'news-2023-03-legacy-pascalcase.json', '1290');
  await expect(app.eventRows).toHaveText([/All of Sweden/, /Åhus.*Near you/, /Jämtlands län/]);
  await app.eventRows.nth(1).click();

  await expect(app.eventDetail).toContainText('Sveriges Radio P4 Kristianstad.');
  await expect(app.eventDetail).not.toContainText(/<p>|&nbsp;|\{0\}/);
});

test('county news is near the user only in its county', async ({ app, sources }) => {
  await openRecording({ app, sources }, 'FIXTURE-news-2026-county.json', '1280');
  await expect(app.eventRows).toHaveCount(3);
  await expect(app.eventRows.filter({ hasNotText: /Near you|All of Sweden/ })).toHaveText([
    /Uddevalla/,
  ]);
});
