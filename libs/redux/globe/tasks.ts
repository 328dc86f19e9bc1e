import { shallowEqual } from 'react-redux';
import { coarsen } from '../../domain/globe/lights';
import { choiceToShare, sharedPositionOf } from '../../domain/globe/sharing';
import { untilNextResume, type SessionTasks, type Task } from '../session/tasks';
import type { RootState } from '../store';
import { selectPlace } from '../times/place';
import { leaveGlobe, selectSharedPosition } from './sharing';

// An unsent choice to appear has to reach the server before there is a dot to move.
function selectPlaceToFollow(state: RootState) {
  const saved = state.practice.member;
  return saved && sharedPositionOf(saved) && selectSharedPosition(state) && selectPlace(state);
}

// It answers to this phone's place, never to the shared position, so two phones do not tug at it.
// Nor does it use the outbox, where a move could outwait a choice to leave made on another phone.
const followPlace: Task = ({ backend, getState, observe }) =>
  observe(selectPlaceToFollow, place => {
    if (place && !shallowEqual(coarsen(place), selectSharedPosition(getState()))) {
      backend.globe.moveDot(choiceToShare(place)).catch(untilNextResume);
    }
  });

// Having no place yet, as on a new phone, is not the same as asking for it to be forgotten.
const leaveWithPlace: Task = ({ dispatch, getState, observe }) => {
  let hadPlace = false;
  return observe(selectPlace, place => {
    if (hadPlace && !place && selectSharedPosition(getState())) {
      dispatch(leaveGlobe());
    }
    hadPlace = place !== null;
  });
};

export const globeTasks: SessionTasks = { always: [leaveWithPlace], inForeground: [followPlace] };
