import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { ChangeReceipt } from '../../domain/journal/endpoints';
import {
  firstPageOf,
  NOTHING_LOADED,
  withReflection,
  type LoadedReflections,
} from '../../domain/journal/paging';
import { reflections, type Reflection } from '../../domain/journal/reflection';
import { journals, type JournalSummary } from '../../domain/journal/summary';
import type { LocalDate } from '../../domain/localDate';
import { cached } from '../core/storage/persist';

const MAX_VISITED = 200;

export const changeConfirmed = createAction<ChangeReceipt & { id: string }>('journal/confirmed');

export const caughtUp = createAction<{ loaded: LoadedReflections; summary: JournalSummary }>(
  'journal/caughtUp',
);

export const pagesReceived = createAction<LoadedReflections>('journal/pagesReceived');

const schema = v.object({
  /** Null until the server has answered once. */
  summary: v.nullable(journals.schema),
  recent: v.object({ reflections: v.array(reflections.schema), complete: v.boolean() }),
  /** The version of the journal that `recent` was taken from. */
  recentVersion: v.nullable(v.number()),
});

const unknownJournal: v.InferOutput<typeof schema> = {
  summary: null,
  recent: NOTHING_LOADED,
  recentVersion: null,
};

/** What reads offline. */
const slice = createSlice({
  name: 'journal',
  initialState: unknownJournal,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(caughtUp, (_state, { payload: { loaded, summary } }) => ({
        summary,
        recent: loaded,
        recentVersion: summary.version,
      }))
      .addCase(pagesReceived, (state, { payload }) => {
        state.recent = firstPageOf(payload);
      })
      .addCase(changeConfirmed, (state, { payload }) => {
        state.summary = payload.summary;
        state.recent = firstPageOf(withReflection(state.recent, payload.id, payload.reflection));
        if (state.recentVersion === payload.previousVersion) {
          state.recentVersion = payload.summary.version;
        }
      }),
});

export const journalSlice = cached(slice, { schema });

interface BrowsingState {
  /** The newest summary heard of, which `journal` may not have caught up with. */
  latest: JournalSummary | null;
  /** The journal as far as it has been paged. */
  paged: LoadedReflections | null;
  /** Reflections met on days beyond that. */
  visited: Reflection[];
}

const nothingBrowsed: BrowsingState = { latest: null, paged: null, visited: [] };

// The listener and a call's answer can overtake each other.
const newer = (known: JournalSummary | null, heard: JournalSummary) =>
  known && known.version >= heard.version ? known : heard;

const visiting = (met: Reflection[], earlier: Reflection[]) => [
  ...met,
  ...earlier.slice(0, MAX_VISITED),
];

export const browsingSlice = createSlice({
  name: 'journalBrowsing',
  initialState: nothingBrowsed,
  reducers: {
    summaryReceived(state, { payload }: PayloadAction<JournalSummary>) {
      state.latest = newer(state.latest, payload);
    },
    dayReceived(state, { payload }: PayloadAction<{ date: LocalDate; reflections: Reflection[] }>) {
      const otherDays = state.visited.filter(({ localDate }) => localDate !== payload.date);
      state.visited = visiting(payload.reflections, otherDays);
    },
    pagesReleased(state) {
      state.paged = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(caughtUp, state => {
        state.paged = null;
      })
      .addCase(pagesReceived, (state, { payload }) => {
        state.paged = payload;
      })
      .addCase(changeConfirmed, (state, { payload: { id, reflection, summary } }) => {
        const others = state.visited.filter(visited => visited.id !== id);
        state.latest = newer(state.latest, summary);
        state.paged &&= withReflection(state.paged, id, reflection);
        state.visited = visiting(reflection ? [reflection] : [], others);
      }),
});

export const { summaryReceived, dayReceived, pagesReleased } = browsingSlice.actions;
