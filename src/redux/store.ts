import { configureStore } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer, persistStore } from 'redux-persist';

import { addActionTime } from './actionTime';
import { rootReducer, type RootState } from './rootReducer';

interface StateStorage {
  readState(): Promise<RootState | undefined>;
  /** Writes the store's current state. */
  writeState(): Promise<void>;
}

export function createStore({ readState, writeState }: StateStorage) {
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'user',
    storage: {
      getItem: readState,
      setItem: writeState,
      // Only `purge` calls this, and the app clears its data by resetting the state.
      removeItem: async () => {},
    },
    serialize: false,
    deserialize: false,
    // With a timeout, slow storage would start from the defaults and then overwrite the data.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // redux-persist's own actions carry functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false }).concat(addActionTime),
  });

  const whenLoaded = new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, resolve);
    // Writes start at once instead of on a timer, since the app can be closed right after a tap.
    store.subscribe(createFlushListener(store.getState, persistor.flush));
  });
  return { store, whenLoaded };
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

export type AppStore = ReturnType<typeof createStore>['store'];
