import { DAY_MS } from '@/domain/time/durations';

import { advanceClock, installFakeClock } from '../../support/clock';
import { createVma, createWarning, MALMO_POSITION, START_TIME } from '../../support/items';
import { launchAndPoll, pollInSequence } from '../../support/testApp';

installFakeClock();

test('the end of a replaced VMA says that another still applies', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  await pollInSequence(app, 'vma', Array(2).fill([createVma({ id: '2' })]));
  expect(app.notifications.at(-1)).toMatchObject({
    channel: 'quiet',
    title: 'One warning has ended, but another still applies: Uppsala',
  });
});

test('a VMA that leaves the area and comes back rings again', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  await pollInSequence(app, 'vma', [[createVma({ areas: ['Malmö'] })], [createVma()]]);
  expect(app.notifications.map(({ channel }) => channel)).toEqual(['vma', 'vma']);
});

test.each([
  ['before the next response', []],
  ['after a response without it', [[]]],
])('travelling into a VMA cached days ago is silent %s', async (_name, responses) => {
  const app = await launchAndPoll({ vma: [createVma({ areas: ['Malmö'] })] });
  advanceClock(5 * DAY_MS);
  await pollInSequence(app, 'vma', responses);
  await app.moveDevice(MALMO_POSITION);
  await app.runtime.notifier.announceEvents('vma');
  expect(app.notifications).toEqual([]);
});

test('a clock that runs ahead announces no end', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  app.server.setFault('weather', {
    status: 304,
    body: '',
    headers: { Date: new Date(START_TIME).toUTCString() },
  });
  advanceClock(DAY_MS);
  await app.pollSource('weather');
  expect(app.notifications).toHaveLength(1);
});

test('a warning that expired unseen rings when it returns', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  advanceClock(3 * DAY_MS);
  await pollInSequence(app, 'weather', [[], [createWarning({ endTime: undefined })]]);
  expect(app.notifications.map(({ channel }) => channel)).toEqual(['weather', 'weather']);
});
