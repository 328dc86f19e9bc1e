import pTimeout from 'p-timeout';
import type { Account } from '../../ports/auth';
import type { Services } from '../../ports/services';
import { api } from '../core/api';
import type { Feature } from '../core/feature';
import { removeUntrueNotices } from '../core/notices';
import { markSlowEntries } from '../core/outbox/lane';
import { selectUnsentCount, sentEntriesDropped } from '../core/outbox/outboxSlice';
import { selectCutOff, selectForeground, selectLanguage } from '../core/statusSlice';
import { during, startAll, waitUntil } from '../core/tasks';
import type { RootState, SessionContext } from '../core/types';
import { selectHasRecord, selectMembership, selectOnboardingUnsent } from '../member/selectors';
import { phoneTasks } from './phoneTasks';
import { openStore } from './store';
import { wakeSession } from './wakeSession';

const SIGN_OUT_WAIT_MS = 4_000;

// The server refuses any other work until it has the member's record.
const selectMaySend = (state: RootState) =>
  selectMembership(state) !== 'newcomer' && !selectOnboardingUnsent(state);

/** One account's store and background work. Each account gets its own, so a late reply cannot reach the next. */
export async function openSession(features: Feature[], services: Services, account: Account) {
  const { store, persistor, tools, watchConnection } = await openStore(features, services, account);
  const { dispatch, getState } = store;
  const context: SessionContext = { ...tools, dispatch, getState };
  let closed = false;
  const stopTasks = startAll(
    [
      ...phoneTasks,
      watchConnection,
      markSlowEntries,
      removeUntrueNotices,
      ...features.flatMap(feature => feature.tasks ?? []),
      ...features
        .flatMap(feature => feature.senders ?? [])
        .map(({ createsMember, task }) => (createsMember ? task : during(selectMaySend, task))),
      during(
        state => selectHasRecord(state) && selectForeground(state) && selectLanguage(state),
        ...features.flatMap(feature => feature.foregroundTasks ?? []),
      ),
    ],
    context,
  );

  return {
    account,
    store,
    on: tools.on,
    wake: () => wakeSession(features, context, () => closed),

    /** Gives unsent work a moment to leave. What does not is kept for this account's return. */
    async signOut() {
      const milliseconds = selectCutOff(getState()) ? 1 : SIGN_OUT_WAIT_MS;
      const lastWork = [
        ...features.map(feature => feature.beforeSignOut?.(context)),
        dispatch(waitUntil(state => selectUnsentCount(state) === 0, milliseconds)),
      ];
      await pTimeout(Promise.allSettled(lastWork), { milliseconds, message: false });
      await services.auth.signOut();
    },

    /** Ends the session once its account has signed out, or been signed out. */
    async close() {
      closed = true;
      stopTasks();
      dispatch(api.util.resetApiState());
      dispatch(sentEntriesDropped());
      persistor.pause();
      await persistor.flush();
      return { deleted: getState().member.deleted };
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
