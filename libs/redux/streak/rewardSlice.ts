import { createSlice } from '@reduxjs/toolkit';
import { logOn } from '../../domain/history';
import { addDays, type LocalDate } from '../../domain/localDate';
import { milestonesOn } from '../../domain/milestones';
import type { Hold } from '../../domain/prayerLog';
import { dayChanged } from '../core/events';
import { createSelector } from '../core/memoize';
import { entryQueued } from '../core/outbox/outboxSlice';
import type { RootState } from '../core/types';
import { holdsLane, selectHistory } from './selectors';

/** `heldOn` is the date just marked on this phone. It is never stored, so a hold is rewarded once. */
const initialState = { heldOn: null as LocalDate | null, milestonesClosed: false };

export const rewardSlice = createSlice({
  name: 'reward',
  initialState,
  reducers: { milestonesClosed: state => ({ ...state, milestonesClosed: true }) },
  extraReducers: builder =>
    builder
      .addCase(dayChanged, () => initialState)
      .addCase(entryQueued, (state, { payload: entry }) =>
        entry.kind === holdsLane.kind
          ? { ...initialState, heldOn: (entry.payload as Hold).localDate }
          : state,
      ),
  selectors: { selectHeldOn: state => state.heldOn },
});

export const { milestonesClosed } = rewardSlice.actions;
export const { selectHeldOn } = rewardSlice.selectors;

/** A member whose record has not reached the server has no days there to hear of. */
const selectHeardOn = (state: RootState) =>
  state.member.record === null ? selectHeldOn(state) : state.history.receivedOn;

/** None while another device may have marked a date that this one has not heard of. */
export const selectMilestones = createSelector(
  [selectHistory, (state: RootState) => state.reward, selectHeardOn],
  (history, reward, heardOn) => {
    if (!reward.heldOn || reward.milestonesClosed || !heardOn) {
      return [];
    }
    let date = heardOn;
    while (date < reward.heldOn && logOn(history, date) === 'prayed') {
      date = addDays(date, 1);
    }
    return date < reward.heldOn ? [] : milestonesOn(history, reward.heldOn);
  },
);

export const selectHasMilestone = (state: RootState) => selectMilestones(state).length > 0;
