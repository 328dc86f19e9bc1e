import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { groupViewSchema, type GroupView } from '../../domain/groups/group';
import { withoutProgressOf } from '../../domain/groups/roster';
import { appBackgrounded, retryRequested } from '../core/events';
import { cached, kept } from '../core/storage/persist';

const initialState: { byId: Record<string, GroupView> } = { byId: {} };

/** The member's groups as last seen. The limit of 20 groups of 200 is its cap. */
const slice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    groupReceived({ byId }, { payload: group }: PayloadAction<GroupView>) {
      // An unchanged copy should not redraw 200 rows.
      if (JSON.stringify(original(byId)?.[group.id]) !== JSON.stringify(group)) {
        byId[group.id] = group;
      }
    },
    groupDropped({ byId }, { payload: groupId }: PayloadAction<string>) {
      delete byId[groupId];
    },
    matesBlocked({ byId }, { payload: uids }: PayloadAction<string[]>) {
      const blocked = new Set(uids);
      for (const group of Object.values(byId)) {
        const { roster, firstPage } = group;
        group.roster = withoutProgressOf(blocked, roster);
        firstPage.requests = firstPage.requests.filter(({ authorId }) => !blocked.has(authorId));
      }
    },
  },
});

export const groupsSlice = cached(slice, {
  schema: v.object({ byId: v.record(v.string(), groupViewSchema) }),
});

export const { groupReceived, groupDropped, matesBlocked } = slice.actions;

/** By group: the signal that its saved view answers to. Without one, the view is fetched again. */
export const groupVersionsSlice = createSlice({
  name: 'groupVersions',
  initialState: {} as Record<string, number>,
  reducers: {
    versionsFetched: (state, { payload }: PayloadAction<Record<string, number>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(groupDropped, (state, { payload: groupId }) => {
        delete state[groupId];
      })
      .addMatcher(isAnyOf(appBackgrounded, retryRequested), () => ({})),
});

export const { versionsFetched } = groupVersionsSlice.actions;

/** By group: how far its requests have been read. It lives on the phone, so that looking costs no write. */
const seenSlice = createSlice({
  name: 'groupsSeen',
  initialState: { entries: {} as Record<string, number> },
  reducers: {
    groupSeen({ entries }, { payload }: PayloadAction<{ groupId: string; upTo: number }>) {
      entries[payload.groupId] = Math.max(entries[payload.groupId] ?? 0, payload.upTo);
    },
  },
});

export const groupsSeenSlice = kept(seenSlice, { schema: v.number() });

export const { groupSeen } = seenSlice.actions;
