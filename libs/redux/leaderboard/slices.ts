import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ROWS, type BoardRow, type OwnRank } from '../../domain/leaderboard/ranking';
import { BOARDS, type Board } from '../../domain/leaderboard/scores';

/** The first page of a full board, which is also as much of it as the phone saves. */
export const FIRST_PAGE = 50;

type ByBoard<Value> = Partial<Record<Board, Value>>;

export const rowsReceived = createAction<{ board: Board; rows: BoardRow[] }>(
  'leaderboard/rowsReceived',
);
export const fullAccessEnded = createAction('leaderboard/fullAccessEnded');

const initialState: { rows: ByBoard<BoardRow[]>; places: ByBoard<OwnRank> } = {
  rows: {},
  places: {},
};

export const leaderboardSlice = createSlice({
  name: 'leaderboard',
  initialState,
  reducers: {
    ownRankReceived({ places }, { payload }: PayloadAction<{ board: Board; place: OwnRank }>) {
      places[payload.board] = payload.place;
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

export const { ownRankReceived } = leaderboardSlice.actions;
