import type { LocalDate } from '../../domain/localDate';
import { completedBy, placeAfter } from '../../domain/pray/beads';
import { roundOf } from '../../domain/pray/strands';
import { createLatestSelector, createSelector } from '../core/memoize';
import type { RootState, Thunk } from '../core/types';
import { selectToday } from '../member/selectors';
import { selectStrand } from './choices';
import { selectSitting, sittingChanged } from './praySlice';

export const selectAnyCount = (state: RootState) => selectSitting(state).anyCount;

export const selectRound = createSelector([selectStrand, selectAnyCount], roundOf);

const selectTally = (state: RootState) => selectSitting(state).counts[selectStrand(state)];

export const selectCount = (state: RootState) => selectTally(state)?.count ?? 0;

export const selectBeadPlace = createLatestSelector([selectRound, selectCount], placeAfter);

/** A round keeps the date of its first bead, so a rosary's mysteries do not change at midnight. */
export function selectRoundDate(state: RootState) {
  const tally = selectTally(state);
  const underWay = tally && selectBeadPlace(state).inRound > 0;
  return underWay ? tally.roundBegunOn : selectToday(state);
}

const setCount =
  (count: number, roundBegunOn: LocalDate): Thunk =>
  (dispatch, getState) => {
    const { counts } = selectSitting(getState());
    const strand = selectStrand(getState());
    dispatch(sittingChanged({ counts: { ...counts, [strand]: { count, roundBegunOn } } }));
  };

export const countBead: Thunk = (dispatch, getState, { services }) => {
  const count = selectCount(getState()) + 1;
  services.haptics.counted(completedBy(selectRound(getState()), count));
  dispatch(setCount(count, selectRoundDate(getState())));
};

export const undoBead: Thunk = (dispatch, getState, { services }) => {
  const tally = selectTally(getState());
  if (tally?.count) {
    services.haptics.tick();
    dispatch(setCount(tally.count - 1, tally.roundBegunOn));
  }
};

export const clearCount: Thunk = (dispatch, getState) =>
  dispatch(setCount(0, selectToday(getState())));
