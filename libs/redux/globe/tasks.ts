import { shallowEqual } from 'react-redux';
import { coarsen } from '../../domain/globe/lights';
import { choiceToShare, sharedPositionOf } from '../../domain/globe/sharing';
import type { Position } from '../../domain/times/place';
import { choicesLane } from '../practice/member';
import { selectForegroundRun } from '../session/phoneTasks';
import { during, untilNextResume, type SessionTasks, type Task } from '../session/tasks';
import type { RootState } from '../store';
import { selectPlace } from '../times/place';
import { leaveGlobe, selectSharedPosition } from './sharing';

// An unsent choice to appear or leave goes first, or it would land on top of the move.
function selectPlaceToFollow(state: RootState) {
  const choosing = choicesLane.selectWaiting(state).some(choices => 'coarseLat' in choices);
  return !choosing && selectSharedPosition(state) && selectPlace(state);
}

// It answers to this phone's place, never to the shared position, so two phones do not tug at it.
// Nor does it use the outbox, where a move could outwait a choice to leave made on another phone.
const followPlace: Task = context => {
  const { backend, getState, observe } = context;
  let last: { to: Position; landed: boolean } | undefined;

  function moveTo(place: Position) {
    const isElsewhere = (shared: Position | null) =>
      !!shared && !shallowEqual(shared, coarsen(place));
    // The phone's copy lags behind a move, so its agreeing with the place may prove nothing.
    const copyMayLag = last && (!last.landed || isElsewhere(last.to));
    if (copyMayLag || isElsewhere(selectSharedPosition(getState()))) {
      const move = (last = { to: coarsen(place), landed: false });
      backend.practice
        .amendMember(saved => isElsewhere(sharedPositionOf(saved)) && choiceToShare(place))
        .then(() => Object.assign(move, { landed: true }))
        .catch(untilNextResume);
    }
  }

  return during(selectForegroundRun, () =>
    observe(selectPlaceToFollow, place => place && moveTo(place)),
  )(context);
};

// Having no place yet, as on a new phone, is not the same as asking for it to be forgotten.
const leaveWithPlace: Task = ({ dispatch, observe }) => {
  let hadPlace = false;
  return observe(selectPlace, place => {
    // Whatever this phone believes: the member may have joined on another.
    if (hadPlace && !place) {
      dispatch(leaveGlobe());
    }
    hadPlace = place !== null;
  });
};

export const globeTasks: SessionTasks = { always: [leaveWithPlace, followPlace] };
