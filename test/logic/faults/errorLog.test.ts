import { clearErrorLog, getErrorLogLines, logError } from '@/services/diagnostics/errorLog';
import { USER_DATA_KEY } from '@/services/storage/userData';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { installFakeClock } from '../../support/clock';
import { launchTestApp, pollInSequence } from '../../support/testApp';

installFakeClock();
beforeEach(clearErrorLog);

test('a repeated poll error is one line with its technical message and count', async () => {
  const app = await launchTestApp();
  app.server.setFault('vma', SERVER_ERROR);
  await pollInSequence(app, 'vma', [[], []]);
  expect(getErrorLogLines()).toEqual([expect.stringMatching(/\(2×\).*sourceId=vma.*status=500/)]);
});

test('coordinates in a system error are redacted', async () => {
  const app = await launchTestApp();
  app.services.position.getPosition.mockRejectedValue(new Error('Stale fix 59.8601,17.6312'));
  await app.runtime.positionTracker.refreshPosition();
  expect(getErrorLogLines()).toEqual([
    expect.stringMatching(/Stale fix \[redacted\],\[redacted\]$/),
  ]);
});

test('a link with a phone number is redacted', () => {
  logError('Run action', new Error('Unable to open URL: sms:0701740605?body=Hej'));
  expect(getErrorLogLines()).toEqual([expect.stringMatching(/URL: \[redacted\]$/)]);
});

test('damaged user data leaves none of its text in the log', async () => {
  const app = await launchTestApp();
  app.services.storage.values.set(USER_DATA_KEY, '{"notes":Nyckeln ligger i boden}');
  await app.restartApp();
  expect(getErrorLogLines().join()).not.toContain('Nyckeln');
});

test('the log keeps the latest 50 errors', () => {
  for (let index = 0; index < 60; index++) logError('Run action', `index=${index}`);
  const lines = getErrorLogLines();
  expect([lines.length, lines[0]]).toEqual([50, expect.stringMatching(/index=10$/)]);
});
