import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clockCheckSchema, likelyOffset, measureOffset, type ClockCheck } from '../../domain/clock';
import { MINUTE_MS } from '../../domain/localDate';
import { clockRead } from './statusSlice';
import { cached } from './storage/persist';
import type { Thunk } from './types';

interface ClockState extends ClockCheck {
  /** The phone's clock minus its uptime at the check. It is not restored, so each launch checks again. */
  uptimeGap?: number;
}

const JUMP_MS = 30_000;

const initialState: ClockState = { offset: 0, checkedAt: 0 };

const slice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockChecked: (_state, { payload }: PayloadAction<ClockState>) => payload,
    clockJumped: (_state, { payload }: PayloadAction<ClockCheck>) => payload,
  },
});

export const clockSlice = cached(slice, {
  schema: clockCheckSchema,
  formerName: 'practice',
  migrations: { 2: ({ lastServerTime }) => ({ checkedAt: lastServerTime }) },
});

export const { clockChecked } = slice.actions;

/** Whether the clock has been compared with the server's since launch, and has not jumped since. */
export const selectClockTrusted = (state: { clock: ClockState }) =>
  state.clock.uptimeGap !== undefined;

/** The time by the server's clock, as well as the phone can tell. Use it in place of `services.clock.now()`. */
export const readTime =
  (): Thunk<number> =>
  (dispatch, getState, { services }) => {
    const { clock, status } = getState();
    const phoneTime = services.clock.now();
    const { uptimeGap, checkedAt } = clock;
    const expected = uptimeGap === undefined ? phoneTime : performance.now() + uptimeGap;
    const hasJumped = Math.abs(phoneTime - expected) > JUMP_MS;
    // Uptime may stop while the phone sleeps, but never runs ahead: at least that much has passed.
    const earliest = hasJumped ? Math.round(expected) + clock.offset : checkedAt;
    const offset = likelyOffset(phoneTime, { offset: clock.offset, checkedAt: earliest });
    if (hasJumped || offset !== clock.offset) {
      const surelyPassed = Math.max(checkedAt, earliest - JUMP_MS);
      dispatch(slice.actions.clockJumped({ offset, checkedAt: surelyPassed }));
    }
    const now = phoneTime + offset;
    if (Math.floor(now / MINUTE_MS) !== Math.floor(status.now / MINUTE_MS)) {
      dispatch(clockRead({ now, phoneTimeZone: services.clock.timeZone() }));
    }
    return now;
  };

/** Measures how far the phone's clock is from the server's. */
export const checkClock =
  (askServer: () => Promise<number>): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const sentAt = services.clock.now();
    const checkedAt = await askServer();
    const receivedAt = services.clock.now();
    // The phone slept meanwhile, or its clock was changed, so the answer may be hours old.
    if (Math.abs(receivedAt - sentAt) > JUMP_MS) {
      return dispatch(checkClock(askServer));
    }
    const offset = measureOffset({ sentAt, receivedAt }, checkedAt, getState().clock.offset);
    dispatch(clockChecked({ offset, checkedAt, uptimeGap: receivedAt - performance.now() }));
    dispatch(readTime());
  };
