import { utcOffsetMinutesAt } from '../../domain/localDate';
import { createLatestSelector } from '../core/memoize';
import { selectNow, selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState, Task } from '../core/types';
import { confirmPlace, selectPlace, selectPlaceSource } from './place';

const selectClocksAgree = createLatestSelector(
  [selectNow, selectPlace, selectPhoneTimeZone],
  (now, place, phoneZone) =>
    place !== null &&
    (place.timeZone === phoneZone ||
      utcOffsetMinutesAt(now, place.timeZone) === utcOffsetMinutesAt(now, phoneZone)),
);

/** The phone's zone when the place was last known to be right. */
function selectConfirmedZone(state: RootState) {
  const { confirmed } = state.times;
  return confirmed?.placeZone === selectPlace(state)?.timeZone ? confirmed?.phoneZone : undefined;
}

/** The place in use, if the phone has gone to another zone without it. */
export function selectPlaceLeftBehind(state: RootState) {
  const place = selectPlace(state);
  const confirmedZone = selectConfirmedZone(state);
  const rightZones = [place?.timeZone, confirmedZone, state.times.fix?.phoneZone];
  const isRight =
    selectPlaceSource(state) === 'fromPhone' ||
    rightZones.includes(selectPhoneTimeZone(state)) ||
    (!confirmedZone && selectClocksAgree(state));
  return isRight ? null : place;
}

/** Once a place is confirmed, even a zone with the same time, as Lisbon's has London's, is a journey. */
export const confirmLikelyPlace: Task = ({ dispatch, observe }) =>
  observe(
    state => !selectConfirmedZone(state) && selectClocksAgree(state),
    isLikely => isLikely && dispatch(confirmPlace()),
  );
