import { shallowEqual } from 'react-redux';
import { withUnsent, type Change } from '../../domain/journal/change';
import { isWorthKeeping } from '../../domain/journal/draft';
import { coversDate, reaches } from '../../domain/journal/paging';
import type { PhotoRef } from '../../domain/journal/photo';
import {
  FREE_REFLECTIONS,
  newestFirst,
  storedPhotoOf,
  type Reflection,
} from '../../domain/journal/reflection';
import { anniversariesOf, EMPTY_SUMMARY, summaryAfter } from '../../domain/journal/summary';
import type { LocalDate } from '../../domain/localDate';
import { createSelector } from '../core/memoize';
import { selectIsPremium, selectToday } from '../member/selectors';
import type { RootState } from '../core/types';
import { changesLane, photosLane } from './lanes';

export const selectJournalKnown = (state: RootState) => state.journal.recentVersion !== null;

export const selectLoaded = (state: RootState) =>
  state.journalBrowsing.paged ?? state.journal.recent;

export const selectHasDay = (state: RootState, date: LocalDate) =>
  coversDate(selectLoaded(state), date) ||
  state.journalBrowsing.days.includes(date) ||
  date in state.journal.anniversaries;

/** Today's anniversaries that lie beyond the page which reads offline. */
export const selectOldAnniversaries = createSelector(
  [
    (state: RootState) => state.journal.summary ?? EMPTY_SUMMARY,
    (state: RootState) => state.journal.recent,
    selectToday,
  ],
  (summary, recent, today) =>
    anniversariesOf(summary, today).filter(date => !coversDate(recent, date)),
);

export const selectLacksAnniversary = (state: RootState) =>
  selectOldAnniversaries(state).some(date => !(date in state.journal.anniversaries));

const selectOnSingleDays = createSelector(
  [
    (state: RootState) => state.journalBrowsing.visited,
    (state: RootState) => state.journal.anniversaries,
  ],
  (visited, anniversaries) => [
    ...visited.filter(({ localDate }) => !(localDate in anniversaries)),
    ...Object.values(anniversaries).flat(),
  ],
);

const selectConfirmed = createSelector([selectLoaded, selectOnSingleDays], (loaded, visited) => [
  ...loaded.reflections,
  ...visited.filter(reflection => !reaches(loaded, reflection)).sort(newestFirst),
]);

/** As the server has it, without any unsent change. */
export const selectConfirmedReflection = (state: RootState, id: string) =>
  selectConfirmed(state).find(reflection => reflection.id === id);

const selectReflections = createSelector([selectConfirmed, changesLane.selectWaiting], withUnsent);

function findReflection(confirmed: Reflection[], changes: Change[], id: string) {
  const change = changes.find(({ reflection }) => reflection.id === id);
  return change?.kind === 'delete'
    ? undefined
    : (change?.reflection ?? confirmed.find(reflection => reflection.id === id));
}

export const selectReflection = (state: RootState, id: string) =>
  findReflection(selectConfirmed(state), changesLane.selectWaiting(state), id);

export const selectReflectionsOn = createSelector(
  [selectReflections, (_state: RootState, date: LocalDate) => date],
  (reflections, date) => reflections.filter(({ localDate }) => localDate === date),
);

export const selectJournal = createSelector(
  [selectLoaded, changesLane.selectWaiting],
  (loaded, changes) => withUnsent(loaded.reflections, changes),
);

/** The server's summary, as it will be once unsent changes have arrived. */
export const selectSummary = createSelector(
  [
    (state: RootState) => state.journal.summary ?? EMPTY_SUMMARY,
    selectLoaded,
    selectConfirmed,
    selectReflections,
    changesLane.selectWaiting,
  ],
  (summary, loaded, confirmed, reflections, changes) => {
    if (changes.length === 0) {
      return summary;
    }
    const confirmedIds = new Set(confirmed.map(({ id }) => id));
    const writtenDates = new Set(reflections.map(({ localDate }) => localDate));
    return changes.reduce((shown, { kind, wasSaved, reflection }) => {
      const isCounted =
        confirmedIds.has(reflection.id) || (wasSaved && !reaches(loaded, reflection));
      return summaryAfter(shown, {
        id: reflection.id,
        date: reflection.localDate,
        gained: Number(kind !== 'delete') - Number(isCounted),
        written: writtenDates.has(reflection.localDate),
      });
    }, summary);
  },
);

/** How many more the member may save. */
export const selectReflectionsLeft = (state: RootState) =>
  selectIsPremium(state) ? Infinity : Math.max(0, FREE_REFLECTIONS - selectSummary(state).count);

export const selectUnsentChange = (state: RootState, id: string) =>
  changesLane.selectWaiting(state).find(({ reflection }) => reflection.id === id);

/** Unshared here, but still on the feed until the server hears of it. */
export function selectIsLeavingFeed(state: RootState, id: string) {
  const change = selectUnsentChange(state, id);
  return !!change?.wasShared && !change.reflection.shared;
}

export const selectDraft = (state: RootState, id: string) => state.drafts.entries[id];

export const selectEveryDraft = createSelector(
  [(state: RootState) => state.drafts.entries],
  entries => Object.values(entries),
);

/** The drafts that hold something, latest date first. */
export const selectDrafts = createSelector(
  [selectEveryDraft, selectConfirmed, changesLane.selectWaiting],
  (drafts, confirmed, changes) =>
    drafts
      .filter(draft =>
        isWorthKeeping(draft, findReflection(confirmed, changes, draft.reflectionId)),
      )
      .sort((a, b) => b.localDate.localeCompare(a.localDate)),
);

const selectWithNewPhoto = createSelector([changesLane.selectWaiting], changes =>
  changes.filter(change => change.newPhoto).map(change => change.reflection),
);

/** The photos that exist only on this phone. */
export const selectUnsentPhotoKeys = createSelector(
  [selectEveryDraft, selectWithNewPhoto, photosLane.selectWaiting],
  (drafts, reflections, uploads) =>
    [...drafts.filter(draft => draft.newPhoto), ...reflections, ...uploads].flatMap(
      ({ photoKey }) => photoKey ?? [],
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectIsPhotoUnsent = (state: RootState, photoKey: string | null) =>
  photoKey !== null && selectUnsentPhotoKeys(state).includes(photoKey);

/** The photo that can be seen now. While another device is still uploading, it is the earlier one, or none. */
export function selectViewablePhotoKey(state: RootState, { reflectionId, photoKey }: PhotoRef) {
  const saved = selectConfirmedReflection(state, reflectionId);
  return saved?.photoKey === photoKey && !selectIsPhotoUnsent(state, photoKey)
    ? storedPhotoOf(saved)
    : photoKey;
}
