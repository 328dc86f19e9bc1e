import { setListing } from '../../domain/leaderboard/endpoints';
import { notify } from '../noticesSlice';
import { sender } from '../outbox/sender';
import { selectIsPremium } from '../practice/member';
import { memberUpdated } from '../practice/practiceSlice';
import type { SessionTasks, Task } from '../session/tasks';
import { listingLane } from './listing';
import { fullAccessEnded } from './slices';

const sendListing = sender(listingLane, {
  async send(listed, { backend, dispatch }) {
    await backend.call(setListing, { listed });
    dispatch(memberUpdated({ publicOnLeaderboard: listed }));
  },
  onRefused(_listed, { dispatch }, { reason }) {
    const text =
      reason === 'premiumRequired' ? 'leaderboard.listing.refused' : 'common.changeRefused';
    dispatch(notify({ text, tone: 'error' }));
  },
});

const trimWithoutPremium: Task = ({ dispatch, observe }) =>
  observe(selectIsPremium, premium => premium || dispatch(fullAccessEnded()));

export const leaderboardTasks: SessionTasks = { always: [sendListing, trimWithoutPremium] };
