import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { draftSchema, type Draft } from '../../domain/journal/draft';
import type { Reflection } from '../../domain/journal/reflection';
import { hasSeen } from '../../domain/journal/revisions';
import { kept } from '../core/storage/persist';

const initialState: { entries: Record<string, Draft> } = { entries: {} };

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStarted({ entries }, { payload }: PayloadAction<Draft>) {
      entries[payload.id] = payload;
    },
    draftChanged({ entries }, { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>) {
      const draft = entries[payload.id];
      if (draft) {
        Object.assign(draft, payload, { touched: true, savedAs: undefined });
        delete draft.awaitsRoom;
      }
    },
    draftOpened({ entries }, { payload: id }: PayloadAction<string>) {
      delete entries[id]?.awaitsRoom;
    },
    draftSaved({ entries }, { payload }: PayloadAction<{ draft: Draft; as: Reflection }>) {
      entries[payload.draft.id] = { ...payload.draft, savedAs: payload.as.revisions.at(-1) };
    },
    /** Not the member's own doing, so it does not count as touching the draft. */
    draftKeptPrivate({ entries }, { payload: id }: PayloadAction<string>) {
      if (entries[id]) {
        entries[id].shared = false;
      }
    },
    draftReturned({ entries }, { payload }: PayloadAction<Draft>) {
      entries[payload.id] ??= payload;
      // An edit begun meanwhile took this photo for one that the server would have.
      for (const draft of Object.values(entries)) {
        draft.newPhoto ||= payload.newPhoto && draft.photoKey === payload.photoKey;
      }
    },
    /** An edit left half done must not put the reflection back on the feed. */
    draftsUnshared({ entries }, { payload }: PayloadAction<Reflection>) {
      for (const draft of Object.values(entries)) {
        if (draft.reflectionId === payload.id) {
          draft.shared = false;
          if (hasSeen(draft.basedOn, payload.revisions.slice(0, -1))) {
            draft.basedOn = payload.revisions;
          }
        }
      }
    },
    draftsDiscarded({ entries }, { payload }: PayloadAction<Pick<Draft, 'id'>[]>) {
      payload.forEach(({ id }) => delete entries[id]);
    },
  },
});

export const draftsSlice = kept(slice, { schema: draftSchema });

export const {
  draftStarted,
  draftChanged,
  draftOpened,
  draftSaved,
  draftKeptPrivate,
  draftReturned,
  draftsUnshared,
  draftsDiscarded,
} = slice.actions;
