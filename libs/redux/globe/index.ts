import { shallowEqual } from 'react-redux';
import { coarsen } from '../../domain/globe/lights';
import { choiceToShare, sharedPositionOf } from '../../domain/globe/sharing';
import type { Position } from '../../domain/times/place';
import { reconnected } from '../core/events';
import type { Feature, StateOf } from '../core/feature';
import { selectForeground } from '../core/statusSlice';
import { during, stopAll } from '../core/tasks';
import type { RootState, Task } from '../core/types';
import { choicesLane } from '../member/choicesLane';
import { amendMember } from '../member/updateMember';
import { selectPlace, selectWantsNoPlace } from '../times/place';
import { globeSlice } from './globeSlice';
import { leaveGlobe, selectSharedPosition } from './sharing';

const slices = [globeSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

// An unsent choice to appear or leave goes first, or it would land on top of the move.
function selectPlaceToShare(state: RootState) {
  const choosing = choicesLane.selectWaiting(state).some(choices => 'coarseLat' in choices);
  return !choosing && selectSharedPosition(state) && selectPlace(state);
}

// Only a change of this phone's place moves the dot, so two phones do not keep moving it back.
// It is not a choice of the member's, so it must not override leaving the globe on another phone.
const moveWithPlace: Task = context => {
  const { dispatch, getState } = context;
  let last: { to: Position; landed: boolean } | undefined;

  async function moveTo(place: Position) {
    const isElsewhere = (shared: Position | null) =>
      !!shared && !shallowEqual(shared, coarsen(place));
    // The phone's copy lags behind a move, so its agreeing with the place may prove nothing.
    const copyMayLag = last && (!last.landed || isElsewhere(last.to));
    if (copyMayLag || isElsewhere(selectSharedPosition(getState()))) {
      const move = { to: coarsen(place), landed: false };
      last = move;
      await dispatch(
        amendMember(saved => isElsewhere(sharedPositionOf(saved)) && choiceToShare(place)),
      );
      move.landed = true;
    }
  }

  function moveIfSharing() {
    const place = selectPlaceToShare(getState());
    // A failure is made good at the next reconnect or resume.
    return place && moveTo(place).catch(() => {});
  }

  return during(selectForeground, ({ observe, on }) =>
    stopAll(observe(selectPlaceToShare, moveIfSharing), on([reconnected], moveIfSharing)),
  )(context);
};

// Having no place yet, as on a new phone, is not the same as asking for it to be forgotten.
const leaveWithPlace: Task = ({ dispatch, getState, observe }) => {
  let hadPlace = false;
  return observe(selectPlace, place => {
    // Whatever this phone believes: the member may have joined on another.
    if (hadPlace && selectWantsNoPlace(getState())) {
      dispatch(leaveGlobe());
    }
    hadPlace = place !== null;
  });
};

export const globeFeature: Feature = { slices, tasks: [leaveWithPlace, moveWithPlace] };
