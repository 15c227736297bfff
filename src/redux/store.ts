import { configureStore } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer, persistStore } from 'redux-persist';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { resetUserData, rootReducer, type RootState } from './rootReducer';
import { createUserDataStorage, USER_DATA_KEY } from './userDataStorage';

export function createUserData(storage: KeyValueStorage) {
  const { engine, problem, retryWrite } = createUserDataStorage(storage);
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: USER_DATA_KEY,
    storage: engine,
    serialize: false,
    deserialize: false,
    // With a timeout, slow storage would start from the defaults and then overwrite the data.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // redux-persist's own actions carry functions.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false }),
  });

  const whenLoaded = new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, resolve);
    // Writes start at once instead of on a timer, since the app can be closed right after a tap.
    store.subscribe(createFlushListener(store.getState, persistor.flush));
  });

  return {
    store,
    whenLoaded,
    problem,
    retryWrite,
    async clearUserData(): Promise<void> {
      await engine.removeItem();
      store.dispatch(resetUserData());
    },
  };
}

/** A flush is itself an action, so the listener compares slices to avoid calling itself. */
function createFlushListener(getState: () => RootState, flush: () => Promise<unknown>) {
  let flushedSlices = Object.values(getState());
  return () => {
    const slices = Object.values(getState());
    if (slices.every((slice, index) => slice === flushedSlices[index])) return;
    flushedSlices = slices;
    void flush();
  };
}

export type AppStore = ReturnType<typeof createUserData>['store'];
