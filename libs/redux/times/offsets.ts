import { PRAYERS, type Offsets } from '../../domain/times/calculation';
import { kilometresBetween, NEARBY_KM, type Place } from '../../domain/times/place';
import type { RootState, Task, Thunk } from '../core/types';
import { SAME_PLACE_KM, selectPlace, selectPlaceSource } from './place';
import { selectCalculation } from './schedule';
import { changePrayerSettings, selectPrayerSettings } from './settings';
import { movedSinceAdjusting } from './timesSlice';

const hasAny = (offsets: Offsets) => PRAYERS.some(prayer => offsets[prayer] !== 0);

export const selectHasOffsets = (state: RootState) => hasAny(selectCalculation(state).offsets);

export const selectResetOfferDue = (state: RootState) =>
  state.times.hasMovedSinceAdjusting && selectPlace(state) !== null && selectHasOffsets(state);

export const keepOffsets = () => movedSinceAdjusting(false);

export const setOffsets =
  (offsets: Partial<Offsets>): Thunk =>
  dispatch => {
    dispatch(changePrayerSettings({ offsets, confirmedOffsets: offsets }));
    dispatch(keepOffsets());
  };

/** Offsets match one mosque, so another city is a reason to ask about them. A commute is not. */
export const noticeMoves: Task = ({ dispatch, getState, observe }) => {
  let before: Place | null = null;
  return observe(selectPlace, place => {
    const limit = selectPlaceSource(getState()) === 'chosen' ? SAME_PLACE_KM : NEARBY_KM;
    const hasLeft = before && (!place || kilometresBetween(before, place) > limit);
    before = place;
    if (hasLeft && hasAny(selectPrayerSettings(getState()).offsets)) {
      dispatch(movedSinceAdjusting(true));
    }
  });
};
