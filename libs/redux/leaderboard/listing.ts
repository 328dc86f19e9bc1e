import * as v from 'valibot';
import { lastChosenAt } from '../../domain/choices';
import { setListing } from '../../domain/leaderboard/endpoints';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import { selectNow } from '../core/statusSlice';
import type { RootState, Thunk } from '../core/types';
import { selectMember } from '../member/selectors';

export const listingLane = outboxLane('listing', { schema: v.boolean() });

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export const chooseListing =
  (listed: boolean): Thunk =>
  (dispatch, getState) => {
    const seenAt = lastChosenAt(
      selectMember(getState()).chosenAt,
      ['publicOnLeaderboard'],
      selectNow(getState()),
    );
    dispatch(listingLane.queue('own', listed, seenAt));
  };

export const selectOptedIn = (state: RootState) =>
  listingLane.selectWaiting(state)[0] ?? selectMember(state).publicOnLeaderboard;

export const sendListing = sender(listingLane, {
  send: ({ payload, madeAt }, { backend }) =>
    backend.call(setListing, { listed: payload, chosenAt: madeAt }),
  isReflected: ({ madeAt }, state) =>
    (selectMember(state).chosenAt.publicOnLeaderboard ?? -1) >= madeAt,
  onRefused: (_listed, reason) => ({
    text: reason === 'premiumRequired' ? 'leaderboard.listing.refused' : 'common.changeRefused',
  }),
});
