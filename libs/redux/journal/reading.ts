import { NOTHING_LOADED, withPage } from '../../domain/journal/paging';
import type { LocalDate } from '../../domain/localDate';
import { reporting } from '../liveQuery';
import { during, type Task } from '../session/tasks';
import type { LiveQuery, RootState, Thunk } from '../store';
import { caughtUp, dayReceived, pagesReceived, summaryHeard } from './journalSlices';
import { changesLane } from './lanes';
import { selectJournalKnown, selectLoaded } from './selectors';

export const liveSummary: LiveQuery =
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.journal.watchSummary(reporting(progress, summary => dispatch(summaryHeard(summary))));

/** Tells a screen how the first page is faring. Firestore shares the listener with `catchUp`. */
export const liveFirstPage: LiveQuery =
  progress =>
  (_dispatch, _getState, { backend }) =>
    backend.journal.watchFirstPage({ ...progress, next: () => {} });

export const liveDay =
  (date: LocalDate): LiveQuery =>
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.journal.watchDay(
      date,
      reporting(progress, reflections => dispatch(dayReceived({ date, reflections }))),
    );

export const followSummary: Task = ({ dispatch }) => dispatch(liveSummary({ next: () => {} }));

// While a change is on its way, a new version is most likely its own, which its answer will bring.
function selectMissedVersion(state: RootState) {
  const version = state.journalBrowsing.latest?.version ?? null;
  const answerIsDue = selectJournalKnown(state) && changesLane.selectEntries(state).length > 0;
  return answerIsDue || version === state.journal.recentVersion ? null : version;
}

/** Reads the first page only when the journal has changed somewhere else. */
export const catchUp = during(selectMissedVersion, ({ backend, dispatch, getState }) =>
  backend.journal.watchFirstPage({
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
  async (dispatch, getState, { backend }) => {
    for (let read = 0; read < pages;) {
      const before = selectLoaded(getState());
      const { summary } = getState().journal;
      if (before.complete || !summary) {
        return;
      }
      const page = await backend.journal.readPage(before.reflections.at(-1));
      // A page read across a change could bring back what was just edited or deleted.
      if (selectLoaded(getState()) === before) {
        dispatch(pagesReceived(withPage(before, page, summary.count)));
        read++;
      }
    }
  };
