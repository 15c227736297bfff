import { getPushTopics } from '@/domain/alerts/topics';
import type { RootState } from '@/redux/rootReducer';
import type { AppStore } from '@/redux/store';

import { createObservable } from '../async/observable';
import { createSerialQueue } from '../async/serialQueue';
import { logError } from '../diagnostics/errorLog';
import type { EventRepository } from '../events/eventRepository';
import type { Services } from '../services';
import { readPushMessage } from './pushMessage';

type PushState = 'unavailable' | 'pending' | 'registered' | 'unregistered' | 'failed';

/** Reads only what the user chose. `lastKnownCodes` derives from position and is never sent. */
function getSubscription({ settings, places }: RootState) {
  const municipality = settings.homeMunicipality;
  const chosenCodes = [
    ...(municipality ? [municipality] : []),
    ...places.followedPlaces.filter(({ notify }) => notify).map((place) => place.municipalityCode),
  ];
  return { municipality, topics: settings.isOnboarded ? getPushTopics(settings, chosenCodes) : [] };
}

/** Keeps the push registration in step with the settings, and feeds messages into the feed. */
export function createPushCoordinator(
  services: Services,
  store: AppStore,
  repository: EventRepository,
) {
  const { push } = services;
  const state = createObservable<PushState>(push ? 'pending' : 'unavailable');
  const enqueueSync = createSerialQueue();
  let subscriptionKey: string | undefined;
  let token: string | undefined;

  function syncRegistration(): Promise<void> {
    return enqueueSync(async () => {
      const { municipality, topics } = getSubscription(store.getState());
      if (topics.length === 0) {
        await push?.unregister();
        return state.set('unregistered');
      }
      token ??= await services.notifications.getPushToken();
      await push?.register(token, municipality, topics);
      state.set('registered');
    }).catch((error: unknown) => {
      logError('Register for push', error);
      state.set('failed');
    });
  }

  function syncIfChanged(): void {
    const key = JSON.stringify(getSubscription(store.getState()));
    if (key === subscriptionKey) return;
    subscriptionKey = key;
    void syncRegistration();
  }

  return {
    state,
    /** Runs at every launch, which is also what retries a failed registration. */
    startPush(): void {
      if (!push) return;
      push.onMessage(async (message) => {
        const event = readPushMessage(message);
        if (event) await repository.addPushedEvent(event);
      });
      services.notifications.subscribeToPushToken((newToken) => {
        token = newToken;
        void syncRegistration();
      });
      store.subscribe(syncIfChanged);
      syncIfChanged();
    },
  };
}
