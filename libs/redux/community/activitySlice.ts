import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  activities,
  activityEntrySchema,
  type ActivityEntry,
} from '../../domain/community/activity';
import { reporting } from '../core/liveQuery';
import { cached, kept } from '../core/storage/persist';
import type { LiveQuery, RootState } from '../core/types';

const slice = createSlice({
  name: 'activity',
  initialState: { entries: null as ActivityEntry[] | null },
  reducers: {
    activityReceived(state, { payload }: PayloadAction<ActivityEntry[]>) {
      state.entries = payload.filter(entry => !entry.withdrawn);
    },
  },
});

export const activitySlice = cached(slice, {
  schema: v.object({ entries: v.nullable(v.array(activityEntrySchema)) }),
});

/** How far the member has read. It lives on the phone, so that looking costs no write. */
const seenSlice = createSlice({
  name: 'activitySeen',
  initialState: { entries: {} as { upTo?: number } },
  reducers: {
    activitySeen({ entries }, { payload }: PayloadAction<number>) {
      entries.upTo = Math.max(entries.upTo ?? 0, payload);
    },
  },
});

export const activitySeenSlice = kept(seenSlice, { schema: v.number() });

export const { activityReceived } = slice.actions;
export const { activitySeen } = seenSlice.actions;

export const selectActivity = (state: RootState) => state.activity.entries;

export const selectSeenUpTo = (state: RootState) => state.activitySeen.entries.upTo ?? 0;

export const selectUnreadActivity = (state: RootState) =>
  selectActivity(state)?.filter(entry => entry.createdAt > selectSeenUpTo(state)).length ?? 0;

export const watchActivity: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      activities,
      account.uid,
      reporting(progress, saved => dispatch(activityReceived(saved?.entries ?? []))),
    );
