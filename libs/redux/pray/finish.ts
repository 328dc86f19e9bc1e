import type { Thunk } from '../core/types';
import { clearCount } from './beads';
import { selectWay } from './choices';
import { sittingChanged } from './praySlice';
import { clearTimer } from './timer';

/** Puts the way in view back at its start, and stops any timer. It marks nothing: only the hold does. */
export const finishSitting: Thunk = (dispatch, getState) => {
  const way = selectWay(getState());
  if (way === 'beads') {
    dispatch(clearCount);
  } else if (way === 'guide') {
    dispatch(sittingChanged({ guideStep: 0 }));
  }
  dispatch(clearTimer);
};
