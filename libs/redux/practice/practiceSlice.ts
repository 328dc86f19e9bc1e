import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_HISTORY, logOn, type History } from '../../domain/history';
import type { Member } from '../../domain/member';
import type { Hold } from '../../domain/prayerLog';
import { draftChanged } from '../journal/draftsSlice';
import { workQueued } from '../outbox/outboxSlice';
import { clockRead } from '../statusSlice';

interface PracticeState {
  /** Undefined until the server has answered once; null before onboarding. */
  member: Member | null | undefined;
  history: History | undefined;
  /** Holds that the server has logged, but whose function has not yet updated the history. */
  loggedHolds: Hold[];
  lastServerTime: number;
  /** The phone's zone that the member chose not to switch to. */
  declinedZone: string | null;
  deletion: 'none' | 'requested' | 'done';
}

const initialState: PracticeState = {
  member: undefined,
  history: undefined,
  loggedHolds: [],
  lastServerTime: 0,
  declinedZone: null,
  deletion: 'none',
};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    memberReceived(state, { payload }: PayloadAction<Member | null>) {
      if (state.member && !payload) {
        // Deleted, perhaps from another phone.
        state.deletion = 'done';
      } else {
        state.member = payload;
      }
    },
    /** Bridges the moment between a confirmed write and its echo from the listener. */
    memberUpdated(state, { payload }: PayloadAction<Partial<Member>>) {
      state.member &&= { ...state.member, ...payload };
    },
    historyReceived(state, { payload }: PayloadAction<History>) {
      state.history = payload;
      state.loggedHolds = state.loggedHolds.filter(
        hold => logOn(payload, hold.localDate) !== 'prayed',
      );
    },
    holdLogged(state, { payload: hold }: PayloadAction<Hold>) {
      if (logOn(state.history ?? EMPTY_HISTORY, hold.localDate) !== 'prayed') {
        state.loggedHolds.push(hold);
      }
    },
    serverTimeSeen(state, { payload }: PayloadAction<number>) {
      state.lastServerTime = payload;
    },
    deletionReached(state, { payload }: PayloadAction<PracticeState['deletion']>) {
      state.deletion = state.deletion === 'done' ? 'done' : payload;
    },
    zoneDeclined(state, { payload }: PayloadAction<string | null>) {
      state.declinedZone = payload;
    },
  },
  extraReducers: builder =>
    builder
      // A no holds for one stay, so that coming back is offered afresh.
      .addCase(clockRead, (state, { payload }) => {
        if (state.declinedZone !== payload.phoneTimeZone) {
          state.declinedZone = null;
        }
      })
      // Someone who carries on after a kill cut their deletion off must not lose that work at a sign-out.
      .addMatcher(isAnyOf(workQueued, draftChanged), state => {
        if (state.deletion === 'requested') {
          state.deletion = 'none';
        }
      }),
});

export const {
  memberReceived,
  memberUpdated,
  historyReceived,
  holdLogged,
  serverTimeSeen,
  deletionReached,
  zoneDeclined,
} = practiceSlice.actions;
