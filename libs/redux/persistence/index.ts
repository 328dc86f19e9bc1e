import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../../ports/device';
import { entriesEngine, guardedEngine } from './engines';
import { cachePrefix, DEVICE_PREFIX, keptPrefix } from './keys';

/** Stamped on everything stored. Raise it, with a `migrate` step, when a stored shape changes. */
const STORED_FORMAT = 1;

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

function persisted<State>(
  { name, reducer }: Slice<State>,
  config: Omit<PersistConfig<State>, 'key'>,
) {
  // With a timeout, a slow read would count as an empty one.
  return persistReducer(
    { key: name, version: STORED_FORMAT, timeout: 0, ...config },
    reducer,
  ) as Reducer<State>;
}

export function onDevice<State>(storage: KeyValueStorage, slice: Slice<State>) {
  return persisted(slice, { keyPrefix: DEVICE_PREFIX, storage: guardedEngine(storage) });
}

/** The two ways to store an account's slice. One wrapped in neither lives in memory only. */
export function accountPersistence(
  storage: KeyValueStorage,
  uid: string,
  writeFailHandler: () => void,
) {
  const keepers: ReturnType<typeof entriesEngine>[] = [];
  return {
    cached: <State>(slice: Slice<State>) =>
      persisted(slice, { keyPrefix: cachePrefix(uid), storage: guardedEngine(storage) }),
    kept<State extends { entries: object }>(slice: Slice<State>) {
      const keeper = entriesEngine(storage, STORED_FORMAT);
      keepers.push(keeper);
      return persisted(slice, { keyPrefix: keptPrefix(uid), storage: keeper, writeFailHandler });
    },
    isAllKept: () =>
      Promise.all(keepers.map(keeper => keeper.catchUp())).then(
        () => true,
        () => false,
      ),
  };
}

export type Persistence = ReturnType<typeof accountPersistence>;

/** Resolves once the store holds what was saved. */
export function restore(store: Store) {
  return new Promise<Persistor>(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

export async function removeKeys(storage: KeyValueStorage, matches: (key: string) => boolean) {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(matches).map(key => storage.removeItem(key)));
}
