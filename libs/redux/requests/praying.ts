import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDateSchema } from '../../domain/localDate';
import { prayForRequest } from '../../domain/requests/endpoints';
import type { GroupRequest } from '../../domain/requests/page';
import { readTime } from '../core/clock';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import { cached } from '../core/storage/persist';
import type { RootState, Thunk } from '../core/types';
import { selectToday } from '../member/selectors';

const lane = outboxLane('requestPrayer', { schema: prayForRequest.input });

const countedSchema = v.object({ requestId: v.string(), date: localDateSchema, count: v.number() });

type Counted = v.InferOutput<typeof countedSchema>;

/** The latest day's prayers that the server has counted, which a saved page may not show yet. */
const slice = createSlice({
  name: 'requestPrayers',
  initialState: { counted: [] as Counted[] },
  reducers: {
    prayerCounted(state, { payload }: PayloadAction<Counted>) {
      state.counted = [payload, ...state.counted.filter(({ date }) => date >= payload.date)];
    },
  },
});

export const prayersSlice = cached(slice, {
  schema: v.object({ counted: v.array(countedSchema) }),
});

export const prayFor =
  (requestId: string): Thunk =>
  (dispatch, getState) => {
    dispatch(readTime());
    const date = selectToday(getState());
    dispatch(lane.queue(`${requestId}_${date}`, { requestId, date }));
  };

/** A request's count with the member's own taps in it, and whether one was today. */
export function selectPrayers(state: RootState, { id, prayedOn, prayerCount }: GroupRequest) {
  const isFor = ({ requestId }: { requestId: string }) => requestId === id;
  const counted = state.requestPrayers.counted.find(isFor);
  const countedOn = [prayedOn ?? '', counted?.date ?? ''];
  const uncountedOn = lane
    .selectWaiting(state)
    .filter(prayer => isFor(prayer) && countedOn.every(date => date < prayer.date))
    .map(prayer => prayer.date);
  return {
    count: Math.max(prayerCount, counted?.count ?? 0) + uncountedOn.length,
    prayedToday: [...countedOn, ...uncountedOn].some(date => date >= selectToday(state)),
    pending: lane.selectIsPending(state, isFor),
  };
}

export const sendPrayer = sender(lane, {
  async send({ payload }, { backend, dispatch }) {
    const count = await backend.call(prayForRequest, payload);
    dispatch(slice.actions.prayerCounted({ ...payload, count }));
  },
  onRefused: () => ({ text: 'requests.gone' }),
});
