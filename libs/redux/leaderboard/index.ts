import type { Feature, StateOf } from '../core/feature';
import type { Task } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { sendListing } from './listing';
import { fullAccessEnded, laterRowsSlice, leaderboardSlice } from './slices';

const slices = [leaderboardSlice, laterRowsSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const trimWithoutPremium: Task = ({ dispatch, observe }) =>
  observe(selectIsPremium, premium => premium || dispatch(fullAccessEnded()));

export const leaderboardFeature: Feature = {
  slices,
  senders: [sendListing],
  tasks: [trimWithoutPremium],
};
