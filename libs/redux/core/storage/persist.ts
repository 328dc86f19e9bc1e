import type { Reducer, Store, UnknownAction } from '@reduxjs/toolkit';
import {
  FLUSH,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../../ports/device';
import { entriesEngine, guardedEngine, type Layout, type StorageEvents } from './engines';
import { migrate, versionOf, type Format } from './format';

interface CacheFormat<State> extends Format<State> {
  /** The slice that held this data before it had its own. */
  formerName?: string;
  /** For a slice that saves less than it holds. */
  transforms?: PersistConfig<unknown>['transforms'];
}

interface Slice<Name extends string, State> {
  name: Name;
  reducer: Reducer<State>;
}

/** A slice, and how it is stored. One that is neither cached nor kept lives in memory only. */
export interface StoredSlice {
  name: string;
  reducer(state: never, action: UnknownAction): unknown;
  cacheFormat?: CacheFormat<unknown>;
  entryFormat?: Format<unknown>;
  layout?: Layout;
}

/** A copy of what the server holds. It is removed at sign-out, and dropped if it does not fit its schema. */
export const cached = <Name extends string, State>(
  { name, reducer }: Slice<Name, State>,
  cacheFormat: CacheFormat<NoInfer<State>>,
) => ({ name, reducer, cacheFormat });

/** What exists nowhere else. It stays for its owner through sign-out, and is migrated entry by entry. */
export const kept = <Name extends string, State extends { entries: object }>(
  { name, reducer }: Slice<Name, State>,
  entryFormat: Format<NonNullable<State['entries'][keyof State['entries']]>>,
) => ({ name, reducer, entryFormat });

// With a timeout, redux-persist would count a slow read as an empty one.
const NO_TIMEOUT = { timeout: 0 };

/** redux-persist copies a slice at each flush, which would have its selectors and screens run again. */
function persisted<State>(config: PersistConfig<State>, reducer: Reducer<State>): Reducer<State> {
  const stored = persistReducer(config, reducer) as Reducer<State>;
  return (state, action) => {
    const next = stored(state, action);
    return action.type === FLUSH ? (state ?? next) : next;
  };
}

/** Stores a whole slice under one key. */
export function persistWhole<State>(
  storage: KeyValueStorage,
  keyPrefix: string,
  { name, reducer }: Slice<string, State>,
  format: CacheFormat<NoInfer<State>>,
) {
  async function read(stored: PersistedState) {
    try {
      const saved = stored && migrate(format, stored._persist?.version ?? 1, stored);
      const initial = reducer(undefined, { type: '' });
      return (saved && v.parse(format.schema, { ...initial, ...saved })) as PersistedState;
    } catch {
      return undefined;
    }
  }
  const engine = guardedEngine(storage, format.formerName && keyPrefix + format.formerName);
  return persisted(
    {
      ...NO_TIMEOUT,
      key: name,
      keyPrefix,
      storage: engine,
      version: versionOf(format),
      migrate: read,
      transforms: format.transforms as PersistConfig<State>['transforms'],
    },
    reducer,
  );
}

/** Stores a slice's entries under a key each. */
export function persistEntries<State>(
  storage: KeyValueStorage,
  keyPrefix: string,
  { name, reducer }: Slice<string, State>,
  format: Format<unknown>,
  events: StorageEvents,
  layout?: Layout,
) {
  const engine = entriesEngine(storage, `${keyPrefix}${name}:`, format, events, layout);
  // The engine compares entries by identity, so it takes them as objects.
  const unserialized = { serialize: false, deserialize: false, whitelist: ['entries'] };
  const config = { ...NO_TIMEOUT, ...unserialized, key: name, storage: engine };
  return { reducer: persisted(config, reducer), flush: engine.flush };
}

/** Resolves once the store holds what was saved. */
export function restore(store: Store) {
  return new Promise<Persistor>(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
