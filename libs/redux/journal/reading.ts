import { NOTHING_LOADED, PAGE_SIZE, withPage } from '../../domain/journal/paging';
import { reflections, type Reflection } from '../../domain/journal/reflection';
import { EMPTY_SUMMARY, journals } from '../../domain/journal/summary';
import type { LocalDate } from '../../domain/localDate';
import type { Query } from '../../ports/backend';
import { reporting } from '../core/liveQuery';
import { during } from '../core/tasks';
import type { LiveQuery, RootState, Thunk } from '../core/types';
import { caughtUp, dayReceived, pagesReceived, summaryReceived } from './journalSlices';
import { changesLane } from './lanes';
import { selectJournalKnown, selectLoaded } from './selectors';

const journalOf = (uid: string): Query<Reflection> => ({
  where: [['userId', '==', uid]],
  orderBy: [
    ['localDate', 'desc'],
    ['createdAt', 'desc'],
    ['id', 'desc'],
  ],
});

const pageOf = (uid: string, after?: Reflection): Query<Reflection> => ({
  ...journalOf(uid),
  startAfter: after && [after.localDate, after.createdAt, after.id],
  limit: PAGE_SIZE,
});

export const liveSummary: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      journals,
      account.uid,
      reporting(progress, summary => dispatch(summaryReceived(summary ?? EMPTY_SUMMARY))),
    );

/** Tells a screen how the first page is faring. Firestore shares the listener with `catchUp`. */
export const liveFirstPage: LiveQuery =
  progress =>
  (_dispatch, _getState, { backend, account }) =>
    backend.watchList(reflections, pageOf(account.uid), { ...progress, next: () => {} });

export const liveDay =
  (date: LocalDate): LiveQuery =>
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watchList(
      reflections,
      { ...journalOf(account.uid), startAt: [date], endAt: [date] },
      reporting(progress, found => dispatch(dayReceived({ date, reflections: found }))),
    );

// While a change is on its way, a new version is most likely its own, which its answer will bring.
function selectMissedVersion(state: RootState) {
  const version = state.journalBrowsing.latest?.version ?? null;
  const answerIsDue =
    selectJournalKnown(state) &&
    changesLane.selectEntries(state).length > 0 &&
    !changesLane.selectIsPending(state);
  return answerIsDue || version === state.journal.recentVersion ? null : version;
}

/** Reads the first page only when the journal has changed somewhere else. */
export const catchUp = during(selectMissedVersion, ({ backend, account, dispatch, getState }) =>
  backend.watchList(reflections, pageOf(account.uid), {
    next(page) {
      const { latest } = getState().journalBrowsing;
      if (latest) {
        const loaded = withPage(NOTHING_LOADED, page, latest.count);
        // The page can be a moment ahead of the summary.
        const count = Math.max(latest.count, page.length);
        dispatch(caughtUp({ loaded, summary: { ...latest, count } }));
      }
    },
  }),
);

export const loadOlder =
  (pages: number): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, account }) => {
    for (let read = 0; read < pages;) {
      const before = selectLoaded(getState());
      const { summary } = getState().journal;
      if (before.complete || !summary) {
        return;
      }
      const page = await backend.list(reflections, pageOf(account.uid, before.reflections.at(-1)));
      // A page read across a change could bring back what was just edited or deleted.
      if (selectLoaded(getState()) === before) {
        dispatch(pagesReceived(withPage(before, page, summary.count)));
        read++;
      }
    }
  };
