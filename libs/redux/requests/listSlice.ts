import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MINUTE_MS } from '../../domain/localDate';
import { prayerRequests, type PrayerRequest } from '../../domain/requests/request';
import { readTime } from '../core/clock';
import { reporting } from '../core/liveQuery';
import { cached } from '../core/storage/persist';
import type { LiveQuery } from '../core/types';

/** The longest that a change can take between being stamped and being committed. */
const COMMIT_SLACK_MS = 2 * MINUTE_MS;

const schema = v.object({
  byId: v.record(v.string(), prayerRequests.schema),
  /** Every change up to here has been heard. Null until the server first answers. */
  heardUpTo: v.nullable(v.number()),
});

const initialState: v.InferOutput<typeof schema> = { byId: {}, heardUpTo: null };

const slice = createSlice({
  name: 'prayerList',
  initialState,
  reducers: {
    requestsReceived({ byId }, { payload }: PayloadAction<PrayerRequest[]>) {
      for (const request of payload) {
        if (request.revision > (byId[request.id]?.revision ?? 0)) {
          byId[request.id] = request;
        }
      }
    },
    listHeard(state, { payload }: PayloadAction<number>) {
      state.heardUpTo = payload;
    },
  },
});

export const listSlice = cached(slice, { schema });

export const { requestsReceived } = slice.actions;

/** Asks only for what has changed, so a list of any length is usually one read. */
export const watchPrayerList: LiveQuery =
  progress =>
  (dispatch, getState, { backend, account }) => {
    const since = getState().prayerList.heardUpTo ?? 0;
    return backend.watchList(
      prayerRequests,
      {
        where: [
          ['authorId', '==', account.uid],
          ['changedAt', '>', since],
        ],
      },
      reporting(progress, changed => {
        const newest = Math.max(since, ...changed.map(request => request.changedAt));
        const settled = dispatch(readTime()) - COMMIT_SLACK_MS;
        dispatch(requestsReceived(changed));
        dispatch(slice.actions.listHeard(Math.round(Math.min(newest, settled))));
      }),
    );
  };
