import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActivityEntry } from '../../domain/community/activity';
import { reporting } from '../liveQuery';
import type { LiveQuery, RootState } from '../store';

export const activitySlice = createSlice({
  name: 'activity',
  initialState: { entries: null as ActivityEntry[] | null },
  reducers: {
    activityReceived(state, { payload }: PayloadAction<ActivityEntry[]>) {
      state.entries = payload.filter(entry => !entry.withdrawn);
    },
  },
});

/** How far the member has read. It lives on the phone, so that looking costs no write. */
export const activitySeenSlice = createSlice({
  name: 'activitySeen',
  initialState: { entries: {} as { upTo?: number } },
  reducers: {
    activitySeen({ entries }, { payload }: PayloadAction<number>) {
      entries.upTo = Math.max(entries.upTo ?? 0, payload);
    },
  },
});

export const { activityReceived } = activitySlice.actions;
export const { activitySeen } = activitySeenSlice.actions;

export const selectActivity = (state: RootState) => state.activity.entries;

export const selectSeenUpTo = (state: RootState) => state.activitySeen.entries.upTo ?? 0;

export const selectUnreadActivity = (state: RootState) =>
  selectActivity(state)?.filter(entry => entry.createdAt > selectSeenUpTo(state)).length ?? 0;

export const watchActivity: LiveQuery =
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.community.watchActivity(
      reporting(progress, entries => dispatch(activityReceived(entries))),
    );
