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
  app = await launchPrepareApp();
  notifications = app.services.notifications;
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

test('a date gives a quiet reminder a week ahead, across the change to summer time', async () => {
  expect(await getSchedule()).toEqual([
    {
      id: 'reminder-power-cut-2027-04-01',
      channel: 'quiet',
      title: 'Checklist reminder',
      body: 'Due in a week: Spare batteries',
      path: '/prepare/power-cut',
      date: new Date('2027-03-25T10:00:00+01:00'),
    },
  ]);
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
  ]);
});

test.each([null, '2027-01-15'])('changing the date to %s cancels the reminder', async (date) => {
  await syncReminders();
  app.setDetails('spare-batteries', { date });
  expect(await getSchedule()).toEqual([]);
});

test('an item that does not apply gives no reminder', async () => {
  app.setDetails('pet-supplies', { date: '2027-05-01' });
  expect(await getSchedule()).toHaveLength(1);
});

test('only the earliest 60 are scheduled', async () => {
  for (let day = 100; day > 0; day -= 1) {
    app.addOwnItem(`own-${day}`);
    app.setDetails(`own-${day}`, { date: toCalendarDate(new Date(2028, 0, day)) });
  }
  const schedule = await getSchedule();

  expect(schedule).toHaveLength(60);
  expect(schedule.at(-1).id).toBe('reminder-crisis-2028-02-28');
});

test('a change of language rewrites the reminders', async () => {
  await syncReminders();
  app.dispatchAction(updateSettings({ language: 'sv' }));
  expect((await getSchedule())[0].body).toContain('Extra batterier');
});

test('reminders are scheduled once permission is granted', async () => {
  notifications.getPermission.mockResolvedValueOnce('denied');
  expect(await getSchedule()).toHaveLength(0);
  expect(await getSchedule()).toHaveLength(1);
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
  expect(await nextSchedule).toHaveLength(2);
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
