import type { Persistence } from '../persistence';
import { activitySeenSlice, activitySlice } from './activitySlice';
import { encouragedSlice } from './encouragedSlice';
import { feedSlice } from './feedSlice';
import { peopleSlice } from './peopleSlice';
import { postsSlice } from './postsSlice';
import { pushSlice } from './pushSlice';

export const communityReducers = ({ cached, kept }: Persistence) => ({
  feed: cached(feedSlice),
  encouraged: cached(encouragedSlice),
  activity: cached(activitySlice),
  activitySeen: kept(activitySeenSlice),
  posts: postsSlice.reducer,
  people: peopleSlice.reducer,
  push: pushSlice.reducer,
});
