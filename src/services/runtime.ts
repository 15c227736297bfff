import { sortByCachePriority } from '@/domain/events/cachePriority';
import { isWarningSource, WARNING_SOURCE_IDS } from '@/domain/status/warningCoverage';
import { resolveLanguage } from '@/domain/text/language';
import { getTranslator } from '@/i18n/translator';
import { createUserData } from '@/redux/store';

import { clearLastBackgroundCheck, runBackgroundCheck } from './alerts/backgroundCheck';
import { createNotifier } from './alerts/notifier';
import { createPushCoordinator } from './alerts/pushCoordinator';
import { createObservable } from './async/observable';
import { createEventRepository } from './events/eventRepository';
import { observeRankedFeed } from './events/rankedFeed';
import { createSource } from './events/sourceRegistry';
import { observeAreaContext } from './places/areaContext';
import { createLocatorLoader } from './places/locatorLoader';
import { createPositionTracker } from './places/positionTracker';
import type { Services } from './services';
import { createShelterStore } from './shelters/shelterStore';

/**
 * Wires the app's long-lived parts, without React. An entry point calls it once when the bundle
 * loads, so the screens and the background task share the same state.
 */
export function createRuntime(services: Services) {
  const { storage, config } = services;
  const userData = createUserData(storage);
  const { store } = userData;
  const getLanguage = () =>
    resolveLanguage(store.getState().settings.language, services.getLanguageTag());

  const clock = createObservable(Date.now());
  const getLocator = createLocatorLoader(services.files);
  const positionTracker = createPositionTracker(services.position, store, getLocator);
  const areaContext = observeAreaContext(store, positionTracker.state);

  const notifier = createNotifier({
    services,
    store,
    getArea: () => areaContext.get().area,
    getTranslator: () => getTranslator(getLanguage()),
  });

  const repository = createEventRepository({
    storage,
    createSource: (sourceId) =>
      createSource(sourceId, {
        fetch: services.fetch,
        getLocator,
        trafficApiKey: config.trafficApiKey,
        appVersion: config.version,
      }),
    isEnglishSelected: () => getLanguage() === 'en',
    sortForCache: (events) =>
      sortByCachePriority(events, areaContext.get().rankEvents(events, Date.now())),
    async onStored(sourceId, events, status) {
      if (isWarningSource(sourceId)) await notifier.announceEvents(sourceId, events, status);
    },
  });

  const shelterStore = createShelterStore(services, getLocator);
  const pushCoordinator = createPushCoordinator(services, store, repository);

  const whenReady = Promise.all([userData.whenLoaded, repository.loadHeads()]).then(
    pushCoordinator.startPush,
  );

  services.background.defineTask(async () => {
    await whenReady;
    return runBackgroundCheck(repository, storage);
  });

  return {
    services,
    store,
    userData,
    getLanguage,
    clock,
    positionTracker,
    areaContext,
    repository,
    feed: observeRankedFeed(repository, areaContext, clock),
    notifier,
    getLocator,
    shelterStore,
    pushState: pushCoordinator.state,
    /** Resolves when the first screen can be drawn from stored data. */
    whenReady,

    /** Announces known events that became relevant through a change of area or settings. */
    announceKnownEvents: () => Promise.all(WARNING_SOURCE_IDS.map(repository.replayStored)),

    async clearLocalData(): Promise<void> {
      // The user's data goes first: with onboarding undone, push unregisters and nothing notifies.
      await userData.clearUserData();
      await Promise.all([
        positionTracker.refreshPosition(),
        repository.clearEvents(),
        shelterStore.clearDownload(),
        notifier.clearAnnouncements(),
        clearLastBackgroundCheck(storage),
        services.background.setEnabled(false),
        services.notifications.replaceScheduled([]),
        services.notifications.dismissAll(),
      ]);
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
