import { PAGE_SIZE } from '../../domain/journal/paging';
import { EMPTY_SUMMARY, journals } from '../../domain/journal/summary';
import { loadOnce, reporting } from '../core/liveQuery';
import { during, retryOnReconnect, stopAll } from '../core/tasks';
import type { LiveQuery, RootState } from '../core/types';
import { summaryReceived } from './journalSlices';
import { changesLane } from './lanes';
import { catchUp, readAnniversaries, readUpTo, refreshJournal } from './reading';
import { selectJournalKnown, selectLacksAnniversary } from './selectors';

export const liveSummary: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      journals,
      account.uid,
      reporting(progress, summary => dispatch(summaryReceived(summary ?? EMPTY_SUMMARY))),
    );

export const liveFirstPage = loadOnce(refreshJournal());

/** Reads to the oldest reflection. What it has read when it is stopped stays loaded. */
export const liveWholeJournal: LiveQuery = progress => dispatch => {
  const reading = new AbortController();
  return stopAll(dispatch(loadOnce(readUpTo(Infinity, reading.signal))(progress)), () =>
    reading.abort(),
  );
};

// While a change is on its way, a new version is most likely its own, which its answer will bring.
function selectMissedVersion(state: RootState) {
  const version = state.journalBrowsing.latest?.version ?? null;
  const answerIsDue =
    selectJournalKnown(state) &&
    changesLane.selectEntries(state).length > 0 &&
    !changesLane.selectIsPending(state);
  return answerIsDue || version === state.journal.recentVersion ? null : version;
}

export const followChanges = during(selectMissedVersion, retryOnReconnect(loadOnce(catchUp())));

/** Deleting shortens the page that reads offline. */
export const fillFirstPage = during(
  state =>
    selectJournalKnown(state) &&
    !state.journal.recent.complete &&
    state.journal.recent.reflections.length < PAGE_SIZE,
  retryOnReconnect(loadOnce(readUpTo(PAGE_SIZE))),
);

/** Ahead of the Journal opening, so that it never waits for them. */
export const saveAnniversaries = during(
  selectLacksAnniversary,
  retryOnReconnect(loadOnce(readAnniversaries())),
);
