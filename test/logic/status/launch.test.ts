import { installFakeTimers } from '../../support/clock';
import { createSituation, createVma } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await launchAndPoll({ traffic: [createSituation()] });
  await app.restartApp({ drawsFirstFrame: false });
  app.server.setFault('traffic', 'hang');
});

describe('before the first frame', () => {
  test('the warning sources confirm the banner', async () => {
    await app.openApp();
    expect(app.getBanner().type).toBe('calm');
  });

  test('a VMA notifies', async () => {
    app.server.updateData({ vma: [createVma()] });
    await app.openApp();
    expect(app.notifications).toMatchObject([{ id: 'vma-1', channel: 'vma' }]);
  });

  test('a background check finishes', async () => {
    expect(await app.runBackgroundTask()).toEqual({ isSuccess: true });
  });

  test('stored traffic is not parsed', async () => {
    await app.openApp();
    expect(app.getEvents('traffic')).toEqual([]);
  });

  test('traffic is reported as being checked, not as empty', async () => {
    await app.openApp();
    expect(app.getCoverage().healthBySource.traffic).toBe('checking');
  });
});

describe('after the first frame, while the warning sources hang', () => {
  beforeEach(async () => {
    app.server.setFault('vma', 'hang');
    await app.openApp();
    app.runtime.reportFirstFrame();
    await jest.advanceTimersByTimeAsync(100);
  });

  test('stored traffic is shown', () => {
    expect(app.getEvents('traffic')).toMatchObject([{ kind: 'accident' }]);
  });

  test('the background check is registered', () => {
    expect(app.services.background.setEnabled).toHaveBeenCalledWith(true);
  });
});
