import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { FREE_ROWS, type BoardRow, type OwnRank } from '../../domain/leaderboard/ranking';
import { BOARDS, type Board } from '../../domain/leaderboard/scores';
import { cached } from '../core/storage/persist';

/** The first page of a full board, which is also as much of it as the phone saves. */
export const FIRST_PAGE = 50;

type ByBoard<Value> = Partial<Record<Board, Value>>;

export const rowsReceived = createAction<{ board: Board; rows: BoardRow[] }>(
  'leaderboard/rowsReceived',
);
export const fullAccessEnded = createAction('leaderboard/fullAccessEnded');

const byBoard = <Schema extends v.GenericSchema>(value: Schema) =>
  v.record(v.picklist(BOARDS), value);

const schema = v.object({
  rows: byBoard(v.array(v.object({ uid: v.string(), displayName: v.string(), score: v.number() }))),
  /** The member's own rank on each board. */
  places: byBoard(v.object({ score: v.number(), rank: v.nullable(v.number()) })),
});

const initialState: v.InferOutput<typeof schema> = {
  rows: {},
  places: {},
};

const slice = createSlice({
  name: 'leaderboard',
  initialState,
  reducers: {
    ownRankReceived({ places }, { payload }: PayloadAction<{ board: Board; own: OwnRank }>) {
      places[payload.board] = payload.own;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(rowsReceived, ({ rows }, { payload }) => {
        rows[payload.board] = payload.rows.slice(0, FIRST_PAGE);
      })
      .addCase(fullAccessEnded, ({ rows }) => {
        BOARDS.forEach(board => rows[board]?.splice(FREE_ROWS));
      }),
});

export const leaderboardSlice = cached(slice, { schema });

/** The rows past each board's first page, in memory only. */
export const laterRowsSlice = createSlice({
  name: 'leaderboardLaterRows',
  initialState: {} as ByBoard<BoardRow[]>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(rowsReceived, (state, { payload }) => {
        state[payload.board] = payload.rows.slice(FIRST_PAGE);
      })
      .addCase(fullAccessEnded, () => ({})),
});

export const { ownRankReceived } = slice.actions;
