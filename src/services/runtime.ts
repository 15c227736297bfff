import { QueryCache, QueryClient } from '@tanstack/react-query';

import { HIGH_PRIORITY_SOURCE_IDS, SOURCE_POLICIES } from '@/domain/events/sourcePolicies';
import { resolveLanguage } from '@/domain/text/language';
import { getTranslator } from '@/i18n/translator';

import { clearLastBackgroundCheck, runBackgroundCheck } from './alerts/backgroundCheck';
import { createNotifier } from './alerts/notifier';
import { createPushCoordinator } from './alerts/pushCoordinator';
import { createDeferred } from './async/deferred';
import { createObservable } from './async/observable';
import { clearErrorLog, logError } from './diagnostics/errorLog';
import { createEventRepository } from './events/eventRepository';
import { observeRankedFeed } from './events/rankedFeed';
import type { RoadShapeScope } from './events/source';
import { createSource } from './events/sourceRegistry';
import { superviseForegroundTasks } from './foregroundTasks';
import { observeAreaContext } from './places/areaContext';
import { createLocatorLoader } from './places/locatorLoader';
import { createPositionTracker } from './places/positionTracker';
import type { Connectivity, Services } from './services';
import { createShelterStore } from './shelters/shelterStore';
import { createUserData } from './storage/userData';
import { createSourceClock } from './time/sourceClock';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`Query ${String(queryKey[0])}`, error),
    }),
    defaultOptions: {
      // The phone's connection state can be wrong, so it never holds back a request.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

function assembleRuntime(services: Services) {
  const { storage, config } = services;
  const queryClient = createQueryClient();
  const userData = createUserData(storage);
  const { store } = userData;
  const getLanguage = () =>
    resolveLanguage(store.getState().settings.language, services.getLanguageTag());

  const firstFrame = createDeferred();
  const clock = createSourceClock(storage);
  const connectivity = createObservable<Connectivity>({ isOnline: true, isMetered: true });
  const getLocator = createLocatorLoader(services.files);
  const positionTracker = createPositionTracker({
    service: services.position,
    store,
    getLocator,
    getCurrentTime: clock.getCurrentTime,
  });
  const areaContext = observeAreaContext(store, positionTracker.state);

  let areAllRoadsNeeded = false;
  function getRoadShapeScope(): RoadShapeScope {
    if (areAllRoadsNeeded) return 'all';
    return connectivity.get().isMetered ? 'alerts' : 'listed';
  }

  const repository = createEventRepository({
    services,
    queryClient,
    clock,
    whenFirstFrameDrawn: firstFrame.promise,
    createSource: (sourceId) =>
      createSource(sourceId, {
        getLocator,
        getRoadShapeScope,
        trafficApiKey: config.trafficApiKey,
        appVersion: config.version,
      }),
    isEnglishSelected: () => getLanguage() === 'en',
    onSettled: (sourceId): unknown =>
      SOURCE_POLICIES[sourceId].canNotify && notifier.syncNotifications(),
  });

  const notifier = createNotifier({
    services,
    userData,
    repository,
    clock,
    getArea: () => areaContext.get().area,
    getTranslator: () => getTranslator(getLanguage()),
  });

  const shelterStore = createShelterStore({
    services,
    getLocator,
    isConnectionMetered: () => connectivity.get().isMetered,
    waitForTurn: () => repository.waitForAttempts(HIGH_PRIORITY_SOURCE_IDS),
  });

  return {
    services,
    queryClient,
    store,
    userData,
    getLanguage,
    clock,
    connectivity,
    positionTracker,
    areaContext,
    repository,
    feed: observeRankedFeed(repository.events, areaContext, clock),
    notifier,
    getLocator,
    shelterStore,
    pushCoordinator: createPushCoordinator(services, store, repository),

    /** Resolves when the first screen can be drawn from stored data. */
    whenReady: Promise.all([
      userData.whenLoaded,
      clock.loadOffset(),
      repository.restoreSources(HIGH_PRIORITY_SOURCE_IDS),
    ]),

    /** Work that the first screen does not need waits for this. A background check must not. */
    whenFirstFrameDrawn: firstFrame.promise,
    reportFirstFrame: firstFrame.resolve,

    /** Downloads the shapes of the roads that only the map shows. */
    async loadAllRoads(): Promise<void> {
      if (areAllRoadsNeeded) return;
      areAllRoadsNeeded = true;
      await repository.waitForAttempts(['roadCondition']);
      await repository.pollSources(['roadCondition']);
    },

    async clearLocalData(): Promise<void> {
      // The user's data goes first: with onboarding undone, polling stops and nothing notifies.
      await userData.clearUserData();
      clearErrorLog();
      await Promise.all([
        positionTracker.refreshPosition(),
        repository.clearEvents(),
        shelterStore.clearDownload(),
        notifier.clearNotifications(),
        clearLastBackgroundCheck(storage),
        services.clearBrowserData(),
        services.background.setEnabled(false),
        services.notifications.replaceScheduled([]),
      ]);
    },
  };
}

export type Runtime = ReturnType<typeof assembleRuntime>;

/**
 * Wires and starts the app's long-lived parts, without React. An entry point calls it once when
 * the bundle loads, so the screens and the background task share the same state.
 */
export function createRuntime(services: Services): Runtime {
  const runtime = assembleRuntime(services);
  void runtime.whenReady.then(() => {
    superviseForegroundTasks(runtime);
    runtime.pushCoordinator.startPush();
  });
  services.background.defineTask(() => runBackgroundCheck(runtime));
  return runtime;
}
