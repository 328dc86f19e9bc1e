import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { reportOnce } from '../../common/reportOnce';
import type { Account } from '../../ports/auth';
import { failed } from '../../ports/errors';
import type { Services } from '../../ports/services';
import { api } from '../core/api';
import { clockSlice } from '../core/clock';
import type { Feature, StateOf } from '../core/feature';
import { noticeRemoved, noticesSlice, notify, type Notice } from '../core/notices';
import { observerOf } from '../core/observe';
import { BY_LANE } from '../core/outbox/byLane';
import { entryFormat } from '../core/outbox/entryFormat';
import { outboxSlice, type WithOutbox } from '../core/outbox/outboxSlice';
import { statusSlice } from '../core/statusSlice';
import { cachePrefix, keptPrefix } from '../core/storage/keys';
import { persistEntries, persistWhole, restore, type StoredSlice } from '../core/storage/persist';
import type { AppDispatch, RootState, ThunkTools } from '../core/types';
import { monitorConnection } from './connection';

const coreSlices = [
  statusSlice,
  noticesSlice,
  clockSlice,
  { name: api.reducerPath, reducer: api.reducer },
];

declare module '../core/types' {
  interface RootState extends StateOf<typeof coreSlices>, WithOutbox {}
}

const STORAGE_FAILED: Notice = { text: 'common.storageFailed', tone: 'error' };
const UNREADABLE_WORK: Notice = { text: 'common.unreadableWork', tone: 'error' };

type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** One account's store, holding what was saved on the phone. */
export async function openStore(features: Feature[], services: Services, account: Account) {
  const flushes: (() => Promise<boolean>)[] = [];
  const unsaved = new Set<string>();

  const eventsFor = (name: string) => ({
    onUnreadable() {
      reportOnce(services.crashReports, failed(`unreadable ${name}`));
      store.dispatch(notify(UNREADABLE_WORK));
    },
    onWrite(succeeded: boolean) {
      if (!succeeded) {
        unsaved.add(name);
        store.dispatch(notify(STORAGE_FAILED));
      } else if (unsaved.delete(name) && unsaved.size === 0) {
        store.dispatch(noticeRemoved(STORAGE_FAILED));
      }
    },
  });

  function reducerOf({ name, reducer, cacheFormat, entryFormat: format, layout }: StoredSlice) {
    const slice = { name, reducer: reducer as Reducer<unknown> };
    if (format) {
      const stored = persistEntries(
        services.storage,
        keptPrefix(account.uid),
        slice,
        format,
        eventsFor(name),
        layout,
      );
      flushes.push(stored.flush);
      return stored.reducer;
    }
    return cacheFormat
      ? persistWhole(services.storage, cachePrefix(account.uid), slice, cacheFormat)
      : slice.reducer;
  }

  const slices: StoredSlice[] = [
    ...coreSlices,
    {
      ...outboxSlice,
      entryFormat: entryFormat(features.flatMap(feature => feature.senders ?? [])),
      layout: BY_LANE,
    },
    ...features.flatMap(feature => feature.slices ?? []),
  ];
  const events = createListenerMiddleware();
  const connection = monitorConnection(
    services,
    services.backendFor(account.uid),
    () => store.dispatch,
  );
  const tools: ThunkTools = {
    services,
    account,
    backend: connection.backend,
    async saveNow() {
      await persistor.flush();
      return !(await Promise.all(flushes.map(flush => flush()))).includes(false);
    },
    observe: (select, listener) => observerOf(store)(select, listener),
    on: (names, listener) =>
      events.startListening({ matcher: isAnyOf(...names), effect: () => listener() }),
    async exportFeatures() {
      const context = { ...tools, dispatch: store.dispatch, getState: store.getState };
      const parts = await Promise.all(features.map(feature => feature.exportData?.(context)));
      return Object.assign({}, ...parts);
    },
  };
  const reducer: Reducer = combineReducers(
    Object.fromEntries(slices.map(slice => [slice.name, reducerOf(slice)])),
  );
  const store: AppStore = configureStore({
    reducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: tools }, serializableCheck: false, immutableCheck: false })
        .prepend(events.middleware)
        .concat(api.middleware),
  });
  const persistor = await restore(store);
  return { store, persistor, tools, watchConnection: connection.task };
}
