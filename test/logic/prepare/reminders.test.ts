import { toCalendarDate } from '@/domain/prepare/calendarDate';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { createReminderScheduler } from '@/services/prepare/reminderScheduler';

import { launchPrepareApp } from './prepareApp';
import { installFakeClock } from '../../support/clock';
import { waitForPendingTasks } from '../../support/testApp';

installFakeClock();

let app;
let notifications;
let syncReminders;
beforeEach(async () => {
  app = await launchPrepareApp({ settings: { notifyReview: false } });
  notifications = app.services.notifications;
  notifications.replaceScheduled.mockClear();
  syncReminders = createReminderScheduler(app.runtime).syncReminders;
  app.setDetails('spare-batteries', { date: '2027-04-01' });
});

async function getSchedule() {
  await syncReminders();
  return notifications.replaceScheduled.mock.lastCall[0];
}

/** Starts a sync whose `replaceScheduled` call stays pending until the returned function runs. */
async function startSlowSync() {
  let finishCall;
  notifications.replaceScheduled.mockImplementationOnce(
    () => new Promise((resolve) => (finishCall = resolve)),
  );
  void syncReminders();
  await waitForPendingTasks();
  return finishCall;
}

test('a date gives quiet reminders a week ahead and on the day, across the change to summer time', async () => {
  expect(await getSchedule()).toEqual([
    {
      id: 'reminder-power-cut-2027-04-01-weekAhead',
      channel: 'quiet',
      title: 'Checklist reminder',
      body: 'Due in a week: Spare batteries',
      path: '/prepare/power-cut?itemId=spare-batteries',
      date: new Date('2027-03-25T10:00:00+01:00'),
    },
    expect.objectContaining({
      body: 'Due today: Spare batteries',
      date: new Date('2027-04-01T10:00:00+02:00'),
    }),
  ]);
});

test.each([
  ['2027-01-15', 'Due today', '2027-01-15T10:00:00+01:00'],
  ['2027-01-12', 'Past its date', '2027-01-13T10:00:00+01:00'],
])('the near date %s still reminds, with "%s"', async (date, text, expectedTime) => {
  app.setDetails('spare-batteries', { date });
  expect(await getSchedule()).toMatchObject([
    { body: `${text}: Spare batteries`, date: new Date(expectedTime) },
  ]);
});

test('the reminder of a food line opens the food store', async () => {
  app.setDetails('food-soup', { date: '2027-02-01' });
  expect((await getSchedule())[0].path).toBe('/prepare/bundle/food-store?itemId=food-soup');
});

describe('the review', () => {
  const getReviews = async () =>
    (await getSchedule()).filter(({ path }) => path === '/prepare/review');
  beforeEach(() => app.dispatchAction(updateSettings({ notifyReview: true })));

  test('is offered quietly on each siren test day of the coming year', async () => {
    expect(
      (await getReviews()).map(({ date, channel }) => `${toCalendarDate(date)} ${channel}`),
    ).toEqual(['2027-03-01 quiet', '2027-06-07 quiet', '2027-09-06 quiet', '2027-12-06 quiet']);
  });

  test('is not offered before a checklist is begun', async () => {
    app.setDetails('spare-batteries', { date: null });
    expect(await getReviews()).toEqual([]);
  });

  test('is cancelled as soon as it is switched off', async () => {
    await syncReminders();
    app.dispatchAction(updateSettings({ notifyReview: false }));
    await waitForPendingTasks();
    expect(notifications.replaceScheduled.mock.lastCall[0]).toHaveLength(2);
  });
});

test('the channels are configured first', async () => {
  await syncReminders();
  expect(notifications.configureChannels.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.replaceScheduled.mock.invocationCallOrder[0],
  );
});

test('items of one guide and date share a reminder', async () => {
  app.setDetails('torch', { date: '2027-04-01' });
  expect(await getSchedule()).toMatchObject([
    { body: 'Due in a week: Torch and head torch, Spare batteries' },
    { body: 'Due today: Torch and head torch, Spare batteries' },
  ]);
});

test('removing the date cancels the reminders', async () => {
  await syncReminders();
  app.setDetails('spare-batteries', { date: null });
  expect(await getSchedule()).toEqual([]);
});

test('an item that does not apply gives no reminder', async () => {
  app.setDetails('pet-supplies', { date: '2027-05-01' });
  expect(await getSchedule()).toHaveLength(2);
});

test('only the earliest 56 are scheduled', async () => {
  for (let day = 100; day > 0; day -= 1) {
    app.addOwnItem(`own-${day}`);
    app.setDetails(`own-${day}`, { date: toCalendarDate(new Date(2028, 0, day)) });
  }
  const schedule = await getSchedule();

  expect(schedule).toHaveLength(56);
  expect(toCalendarDate(schedule.at(-1).date)).toBe('2028-01-24');
});

test('a change of language rewrites the reminders', async () => {
  await syncReminders();
  app.dispatchAction(updateSettings({ language: 'sv' }));
  expect((await getSchedule())[0].body).toContain('Extra batterier');
});

test('reminders are scheduled once permission is granted', async () => {
  notifications.getPermission.mockResolvedValueOnce('denied');
  expect(await getSchedule()).toHaveLength(0);
  expect(await getSchedule()).toHaveLength(2);
});

test('an unchanged schedule is not replaced', async () => {
  await syncReminders();
  await syncReminders();
  expect(notifications.replaceScheduled).toHaveBeenCalledTimes(1);
});

test('a failed call is retried by the next sync', async () => {
  notifications.replaceScheduled.mockRejectedValueOnce(new Error('Scheduling failed'));
  await syncReminders();
  await syncReminders();
  expect(notifications.replaceScheduled).toHaveBeenCalledTimes(2);
});

test('calls to replaceScheduled do not overlap', async () => {
  const finishCall = await startSlowSync();
  app.setDetails('torch', { date: '2027-05-01' });
  const nextSchedule = getSchedule();
  await waitForPendingTasks();
  expect(notifications.replaceScheduled).toHaveBeenCalledTimes(1);

  finishCall();
  expect(await nextSchedule).toHaveLength(4);
});

test('a call that outlasts "Clear local data" is followed by a cancellation', async () => {
  const finishCall = await startSlowSync();
  const clearing = app.runtime.clearLocalData();
  await waitForPendingTasks();
  notifications.replaceScheduled.mockClear();
  finishCall();
  await clearing;
  await waitForPendingTasks();

  expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([]);
});
