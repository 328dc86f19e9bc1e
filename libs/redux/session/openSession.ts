import pTimeout from 'p-timeout';
import type { Account } from '../../ports/auth';
import type { Stop } from '../../ports/listening';
import type { Services } from '../../ports/services';
import { accountTasks } from '../account/tasks';
import { communityTasks } from '../community/tasks';
import { contentTasks } from '../content/tasks';
import { groupsTasks } from '../groups/tasks';
import { globeTasks } from '../globe/tasks';
import { journalTasks } from '../journal/tasks';
import { leaderboardTasks } from '../leaderboard/tasks';
import { selectUnsentCount } from '../outbox/outboxSlice';
import { removeKeys } from '../persistence';
import { keptPrefix } from '../persistence/keys';
import { selectMembership } from '../practice/member';
import { deletionReached } from '../practice/practiceSlice';
import { practiceTasks } from '../practice/tasks';
import { premiumTasks } from '../premium/tasks';
import { selectOnline } from '../statusSlice';
import { openStore, type RootState } from '../store';
import { timesTasks } from '../times/tasks';
import { observerOf } from './observe';
import { phoneTasks, selectForegroundRun } from './phoneTasks';
import { during, stopAll, type SessionContext } from './tasks';

const FEATURES = [
  phoneTasks,
  practiceTasks,
  journalTasks,
  premiumTasks,
  timesTasks,
  contentTasks,
  communityTasks,
  groupsTasks,
  leaderboardTasks,
  globeTasks,
  accountTasks,
];

const SIGN_OUT_WAIT_MS = 4_000;

const selectMemberRun = (state: RootState) =>
  selectMembership(state) === 'member' ? selectForegroundRun(state) : null;

/** One account's store and background work. Each account gets its own, so a late reply cannot reach the next. */
export async function openSession(services: Services, account: Account) {
  const { store, persistor, tools } = await openStore(services, account);
  const context: SessionContext = {
    ...tools,
    dispatch: store.dispatch,
    getState: store.getState,
    observe: observerOf(store),
  };
  const tasks = [
    ...FEATURES.flatMap(feature => feature.always ?? []),
    during(selectMemberRun, ...FEATURES.flatMap(feature => feature.inForeground ?? [])),
  ];
  const stops: Stop[] = tasks.map(task => task(context));

  const outboxEmptied = () =>
    new Promise<void>(resolve =>
      stops.push(context.observe(selectUnsentCount, count => count === 0 && resolve())),
    );

  return {
    account,
    store,

    /** Gives unsent work a moment to leave. What does not is kept for this account's return. */
    async signOut() {
      store.dispatch(deletionReached('none'));
      const lastWords = FEATURES.map(feature => feature.beforeSignOut?.(context));
      await pTimeout(Promise.allSettled([...lastWords, outboxEmptied()]), {
        milliseconds: selectOnline(store.getState()) ? SIGN_OUT_WAIT_MS : 1,
        message: false,
      });
      await services.auth.signOut();
    },

    /** Ends the session once its account has signed out, or been signed out. */
    async close() {
      stopAll(...stops)();
      persistor.pause();
      await persistor.flush();
      await Promise.allSettled(FEATURES.map(feature => feature.afterSignOut?.(context)));
      // Being signed out while a deletion is under way means that it went through.
      const deleted = store.getState().practice.deletion !== 'none';
      if (deleted) {
        await Promise.allSettled([
          ...FEATURES.map(feature => feature.afterDeletion?.(context)),
          removeKeys(services.storage, key => key.startsWith(keptPrefix(account.uid))),
        ]);
      }
      return { deleted };
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
