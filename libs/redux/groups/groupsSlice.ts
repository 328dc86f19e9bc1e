import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Group } from '../../domain/groups/group';

const initialState: { byId: Record<string, Group> } = { byId: {} };

/** The member's groups as last seen. The limit of 20 groups of 200 is its cap. */
export const groupsSlice = createSlice({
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

export const { groupReceived, groupDropped } = groupsSlice.actions;
