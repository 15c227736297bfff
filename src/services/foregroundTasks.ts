import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { SOURCE_IDS } from '@/domain/events/event';
import { HIGH_PRIORITY_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import { getSourceHealth } from '@/domain/status/sourceHealth';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { createScreenReaderAlerts } from './alerts/screenReaderAlerts';
import { subscribeToValue } from './async/observable';
import { createErrorLogger } from './diagnostics/errorLog';
import { getPermissionQuery } from './permissions';
import { createReminderScheduler } from './prepare/reminderScheduler';
import type { Runtime } from './runtime';

const CLOCK_TICK_INTERVAL_MS = 10 * SECOND_MS;
const POSITION_REFRESH_INTERVAL_MS = 3 * MINUTE_MS;
const SHELTER_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

type StopTask = () => void;

function repeatTask(task: () => unknown, intervalMs: number): StopTask {
  task();
  const timer = setInterval(task, intervalMs);
  return () => clearInterval(timer);
}

function startPolling({ repository, clock, store, getLanguage }: Runtime): StopTask[] {
  /** A clock jump makes fresh data stale at once, which must not wait for the next interval. */
  function advanceClockAndPollStale(): void {
    clock.advanceClock();
    const statuses = repository.statuses.get();
    void repository.pollSources(
      SOURCE_IDS.filter((id) => getSourceHealth(id, statuses[id], clock.get()) === 'checking'),
    );
  }

  repository.setPollingEnabled(true);
  return [
    () => repository.setPollingEnabled(false),
    repeatTask(advanceClockAndPollStale, CLOCK_TICK_INTERVAL_MS),
    subscribeToValue(store, getLanguage, () => SOURCE_IDS.forEach(repository.translateSource)),
  ];
}

function startShelterRefresh({ repository, shelterStore, connectivity }: Runtime): StopTask[] {
  async function refreshShelters(): Promise<void> {
    await repository.waitForAttempts(SOURCE_IDS);
    if (connectivity.get().isOnline) await shelterStore.refreshIfDue();
  }
  return [
    repeatTask(refreshShelters, SHELTER_CHECK_INTERVAL_MS),
    connectivity.subscribe(refreshShelters),
  ];
}

function startNotifications(runtime: Runtime, syncReminders: () => unknown): StopTask[] {
  const { services, store, repository, notifier, areaContext, queryClient } = runtime;
  const { syncNotifications } = notifier;
  const permission = new QueryObserver(queryClient, getPermissionQuery(services, 'notifications'));

  async function updateSystemSetup(): Promise<void> {
    await runtime.whenFirstFrameDrawn;
    // A refusal shows in the self-check, as a missing background check.
    services.background.setEnabled(true).catch(createErrorLogger('Enable background checks'));
    // After an update, this puts the new channels in the system's settings before they are needed.
    notifier.configureChannels().catch(createErrorLogger('Configure channels'));
    await repository.waitForAttempts(HIGH_PRIORITY_SOURCE_IDS);
    // Retries a failure, follows a new time zone and refills the capped schedule.
    syncReminders();
  }

  void updateSystemSetup();
  return [
    areaContext.subscribe(syncNotifications),
    subscribeToValue(store, () => store.getState().settings, syncNotifications),
    subscribeToValue(store, () => store.getState().prepare, syncReminders),
    subscribeToValue(store, runtime.getLanguage, syncReminders),
    subscribeToValue(
      permission,
      // Granted is assumed until the first read, so that launch alone is not a change.
      () => permission.getCurrentResult().data ?? 'granted',
      () => {
        syncNotifications();
        syncReminders();
      },
    ),
  ];
}

/** Runs the app's continuous work while it is in the foreground and onboarding is done. */
export function superviseForegroundTasks(runtime: Runtime): void {
  const { services, store, userData, repository, positionTracker, connectivity } = runtime;
  const announceToScreenReader = createScreenReaderAlerts(runtime);
  const { syncReminders } = createReminderScheduler(runtime);
  let isInForeground = false;
  let runningTasks: StopTask[] | null = null;

  function startTasks(): StopTask[] {
    positionTracker.discardOldPosition();
    return [
      ...startPolling(runtime),
      repeatTask(positionTracker.refreshPosition, POSITION_REFRESH_INTERVAL_MS),
      ...startShelterRefresh(runtime),
      ...startNotifications(runtime, syncReminders),
      runtime.feed.subscribe(announceToScreenReader),
      repository.statuses.subscribe(announceToScreenReader),
    ];
  }

  function updateTasks(): void {
    const shouldRun = isInForeground && store.getState().settings.isOnboarded;
    if (shouldRun === (runningTasks !== null)) return;
    runningTasks?.forEach((stopTask) => stopTask());
    runningTasks = shouldRun ? startTasks() : null;
  }

  runtime.queryClient.mount();
  services.subscribeToConnectivity((state) => {
    repository.setOnline(state.isOnline);
    onlineManager.setOnline(state.isOnline);
    connectivity.set(state);
  });
  subscribeToValue(store, () => store.getState().settings.isOnboarded, updateTasks);
  services.subscribeToForeground((value) => {
    isInForeground = value;
    if (isInForeground) void userData.retryRead();
    focusManager.setFocused(isInForeground);
    updateTasks();
  });
}
