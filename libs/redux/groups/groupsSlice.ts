import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { groups, type Group } from '../../domain/groups/group';
import { cached } from '../core/storage/persist';

const initialState: { byId: Record<string, Group> } = { byId: {} };

/** The member's groups as last seen. The limit of 20 groups of 200 is its cap. */
const slice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    groupReceived({ byId }, { payload: group }: PayloadAction<Group>) {
      // Each screen's listener begins with the same copy, which should not redraw 200 rows.
      if (JSON.stringify(original(byId)?.[group.id]) !== JSON.stringify(group)) {
        byId[group.id] = group;
      }
    },
    groupDropped({ byId }, { payload: groupId }: PayloadAction<string>) {
      delete byId[groupId];
    },
  },
});

export const groupsSlice = cached(slice, {
  schema: v.object({ byId: v.record(v.string(), groups.schema) }),
});

export const { groupReceived, groupDropped } = slice.actions;
