import { outboxLane } from '../outbox/outboxSlice';
import { selectMember } from '../practice/member';
import type { RootState } from '../store';

export const listingLane = outboxLane<boolean>('listing');

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export const chooseListing = (listed: boolean) => listingLane.queue('own', listed);

export const selectOptedIn = (state: RootState) =>
  listingLane.selectWaiting(state)[0] ?? selectMember(state).publicOnLeaderboard;
