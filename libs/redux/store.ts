import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Account } from '../ports/auth';
import type { Observer, Stop } from '../ports/listening';
import type { Backend, Services } from '../ports/services';
import { communityReducers } from './community/reducers';
import { contentReducers } from './content/reducers';
import { globeReducers } from './globe/reducers';
import { groupsReducers } from './groups/reducers';
import { journalReducers } from './journal/reducers';
import { leaderboardReducers } from './leaderboard/reducers';
import { noticesSlice, notify } from './noticesSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { accountPersistence, restore, type Persistence } from './persistence';
import { practiceSlice } from './practice/practiceSlice';
import { premiumReducers } from './premium/reducers';
import { statusSlice } from './statusSlice';
import { timesReducers } from './times/reducers';

function rootReducer(persistence: Persistence) {
  return combineReducers({
    status: statusSlice.reducer,
    notices: noticesSlice.reducer,
    outbox: persistence.kept(outboxSlice),
    practice: persistence.cached(practiceSlice),
    ...journalReducers(persistence),
    ...premiumReducers(persistence),
    ...timesReducers(persistence),
    ...contentReducers(persistence),
    ...communityReducers(persistence),
    ...groupsReducers(persistence),
    ...leaderboardReducers(persistence),
    ...globeReducers(persistence),
  });
}

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;

export interface ThunkTools {
  services: Services;
  backend: Backend;
  account: Account;
  /** Writes pending changes to the phone's storage at once. False if a draft or unsent work did not fit. */
  saveNow(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;

/** Keeps part of the store fresh for a screen, and tells `progress` each time the server answers. */
export type LiveQuery = (progress: Observer<void>) => Thunk<Stop>;

export async function openStore(services: Services, account: Account) {
  const tools: ThunkTools = {
    services,
    account,
    backend: services.backendFor(account.uid),
    saveNow: () => persistor.flush().then(persistence.isAllKept),
  };
  const reportFullStorage = (): void => {
    store.dispatch(notify({ text: 'common.storageFailed', tone: 'error' }));
  };
  const persistence = accountPersistence(services.storage, account.uid, reportFullStorage);
  const store = configureStore({
    reducer: rootReducer(persistence),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const persistor = await restore(store);
  return { store, persistor, tools };
}

export type AppStore = Awaited<ReturnType<typeof openStore>>['store'];
