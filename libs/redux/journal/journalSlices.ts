import { createAction, createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  firstPageOf,
  NOTHING_LOADED,
  PAGE_SIZE,
  reaches,
  type LoadedReflections,
} from '../../domain/journal/paging';
import { reflections, type Reflection } from '../../domain/journal/reflection';
import { journals, type JournalSummary } from '../../domain/journal/summary';
import type { LocalDate } from '../../domain/localDate';
import { cached } from '../core/storage/persist';

/** Reflections by id, as the server now has them. A deleted one is null. */
export type Changed = Record<string, Reflection | null>;

interface Update {
  summary: JournalSummary;
  /** The version up to which the phone has missed nothing. */
  version: number | null;
  loaded: LoadedReflections;
  /** Null when the journal was read afresh, so that anything else may be stale. */
  changed: Changed | null;
}

export const journalUpdated = createAction<Update>('journal/updated');

export const pagesReceived = createAction<LoadedReflections>('journal/pagesReceived');

const schema = v.object({
  /** Null until the server has answered once. */
  summary: v.nullable(journals.schema),
  recent: v.object({ reflections: v.array(reflections.schema), complete: v.boolean() }),
  /** The days that "On this day" shows, each in full. */
  anniversaries: v.record(v.string(), v.array(reflections.schema)),
  /** The version of the journal that both were taken from. */
  recentVersion: v.nullable(v.number()),
});

const unknownJournal: v.InferOutput<typeof schema> = {
  summary: null,
  recent: NOTHING_LOADED,
  anniversaries: {},
  recentVersion: null,
};

type Days = Record<LocalDate, Reflection[]>;

const daysWith = (days: Days, changed: Changed): Days =>
  Object.fromEntries(
    Object.entries(days).map(([date, day]) => [
      date,
      [
        ...Object.values(changed).flatMap(saved => (saved?.localDate === date ? saved : [])),
        ...day.filter(({ id }) => !(id in changed)),
      ],
    ]),
  );

/** What reads offline. */
const slice = createSlice({
  name: 'journal',
  initialState: unknownJournal,
  reducers: {
    anniversariesReceived(state, { payload }: PayloadAction<Days>) {
      state.anniversaries = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(journalUpdated, (state, { payload: { loaded, summary, version, changed } }) => ({
        summary,
        recent: firstPageOf(loaded),
        anniversaries: changed ? daysWith(current(state.anniversaries), changed) : {},
        recentVersion: version,
      }))
      .addCase(pagesReceived, (state, { payload }) => {
        // Later pages leave it as it is, and must not rewrite it on disk.
        if (state.recent.reflections.length < PAGE_SIZE || payload.complete) {
          state.recent = firstPageOf(payload);
        }
      }),
});

export const journalSlice = cached(slice, { schema });

export const { anniversariesReceived } = slice.actions;

interface BrowsingState {
  /** The newest summary heard of, which `journal` may not have caught up with. */
  latest: JournalSummary | null;
  /** The journal as far as it has been paged. It is frozen first, or immer would visit every reflection. */
  paged: LoadedReflections | null;
  /** Reflections met on days beyond that. */
  visited: Reflection[];
  /** The days that `visited` holds in full. */
  days: LocalDate[];
}

const nothingBrowsed: BrowsingState = { latest: null, paged: null, visited: [], days: [] };

// The listener and a call's answer can overtake each other.
const newer = (known: JournalSummary | null, heard: JournalSummary) =>
  known && known.version >= heard.version ? known : heard;

export const browsingSlice = createSlice({
  name: 'journalBrowsing',
  initialState: nothingBrowsed,
  reducers: {
    summaryReceived(state, { payload }: PayloadAction<JournalSummary>) {
      state.latest = newer(state.latest, payload);
    },
    dayReceived(state, { payload }: PayloadAction<{ date: LocalDate; reflections: Reflection[] }>) {
      const otherDays = state.visited.filter(({ localDate }) => localDate !== payload.date);
      state.visited = [...payload.reflections, ...otherDays];
      state.days.push(payload.date);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(pagesReceived, (state, { payload }) => {
        state.paged = freeze(payload);
      })
      .addCase(journalUpdated, (state, { payload: { summary, loaded, changed } }) => {
        state.latest = newer(state.latest, summary);
        state.paged = freeze(loaded);
        if (changed) {
          state.visited = [
            ...Object.values(changed).flatMap(saved =>
              saved && !reaches(loaded, saved) ? saved : [],
            ),
            ...state.visited.filter(({ id }) => !(id in changed)),
          ];
        } else {
          state.days = [];
        }
      }),
});

export const { summaryReceived, dayReceived } = browsingSlice.actions;
