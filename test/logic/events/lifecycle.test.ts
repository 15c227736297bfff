import { buildTimeline } from '@/domain/events/timeline';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock } from '../../support/clock';
import { createNews, createVma } from '../../support/items';
import { launchAndPoll, pollInSequence } from '../../support/testApp';

installFakeClock();

async function getVmaAfter(...responses) {
  const app = await launchAndPoll({ vma: [createVma()] });
  await pollInSequence(app, 'vma', responses);
  return app.getItems('vma')[0];
}

describe('ending', () => {
  test('one empty response does not end a VMA', async () => {
    expect((await getVmaAfter([])).isEnded).toBe(false);
  });

  test('two empty responses end it, also when the second is a 304', async () => {
    expect((await getVmaAfter([], [])).isEnded).toBe(true);
  });

  test('the two empty responses must be consecutive', async () => {
    expect((await getVmaAfter([], [createVma()], [])).isEnded).toBe(false);
  });

  test('empty responses less than 50 s apart do not end it', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    for (const seconds of [0, 2, 47]) {
      advanceClock(seconds * SECOND_MS);
      await app.pollSource('vma', []);
    }
    expect(app.getItems('vma')).toMatchObject([{ isEnded: false }]);
  });

  test('errors end nothing', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    await app.pollSource('vma', []);
    app.server.setFault('vma', SERVER_ERROR);
    await pollInSequence(app, 'vma', [[], [], []]);
    expect(app.getItems('vma')).toMatchObject([{ isEnded: false }]);
  });

  test('a response with a skipped item keeps the good items and ends nothing', async () => {
    const app = await launchAndPoll({ news: [createNews()] });
    const response = [null, createNews({ id: '2' })];
    await pollInSequence(app, 'news', [response, response, response]);

    expect(app.getItems('news')).toMatchObject([{ isEnded: false }, { isEnded: false }]);
    expect(app.getErrorCode('news')).toBe('incomplete');
  });

  test('an ended event is hidden after 24 hours', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    await pollInSequence(app, 'vma', [[], []]);
    advanceClock(DAY_MS - 1);
    expect(app.getItems('vma')).toHaveLength(1);
    advanceClock(1);
    expect(app.getItems('vma')).toHaveLength(0);
  });

  test.each([1, 2])(
    'an event that returns after %d absences is as it was',
    async (absenceCount) => {
      const original = await getVmaAfter();
      const returned = await getVmaAfter(...Array(absenceCount).fill([]), [createVma()]);
      expect(returned.event).toEqual(original.event);
    },
  );
});

describe('updates', () => {
  test('an edit with the same id and time is an update', async () => {
    const { event } = await getVmaAfter([createVma({ body: 'Ny text.' })]);
    expect(event).toMatchObject({
      status: 'updated',
      body: 'Ny text.',
      updatedAt: new Date(Date.now()).toISOString(),
    });
  });

  test('an id listed twice is one event', async () => {
    expect((await launchAndPoll({ vma: [createVma(), createVma()] })).getItems('vma')).toHaveLength(
      1,
    );
  });

  test('a VMA without id or time is unchanged by later polls', async () => {
    const app = await launchAndPoll({ vma: [{ headline: 'Brand' }] });
    const [firstSighting] = app.getEvents('vma');
    await app.restartApp();
    await pollInSequence(app, 'vma', [[{ headline: 'Brand', language: 'sv' }]]);
    expect(app.getEvents('vma')).toEqual([firstSighting]);
  });

  test('the timeline has the issue, each earlier wording and the end', async () => {
    const item = await getVmaAfter(
      [createVma({ body: 'Andra.' })],
      [createVma({ body: 'Tredje.' })],
      [],
      [],
    );
    expect(buildTimeline(item)).toMatchObject([
      { type: 'issued' },
      { type: 'earlierWording', text: expect.stringContaining('Gå in') },
      { type: 'earlierWording', text: expect.stringContaining('Andra.') },
      { type: 'updated' },
      { type: 'ended' },
    ]);
  });
});

describe('a poll that changes nothing', () => {
  // An ignored field changes the ETag, so the response is a 200 with the same content.
  const sameContent = [{ ...createVma(), imageLink: 'changed' }];

  test('keeps the identity of the feed', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    const feed = app.getFeed();
    await pollInSequence(app, 'vma', [sameContent]);
    expect(app.getFeed()).toBe(feed);
  });

  test('writes no events', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    app.services.storage.writtenKeys.length = 0;
    advanceClock(MINUTE_MS);
    await app.pollSource('vma');
    expect(app.services.storage.writtenKeys).toEqual(['varsko/sources/vma/fetched-at']);
  });
});
