import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppDispatch, Thunk } from './types';

const runThunk: BaseQueryFn<Thunk<Promise<unknown>>> = (request, { dispatch }) =>
  (dispatch as AppDispatch)(request).then(
    data => ({ data }),
    (error: unknown) => ({ error }),
  );

/**
 * RTK Query, for answers that are shown but never saved. It owns their paging and late replies.
 * A feature adds its queries with `api.injectEndpoints`, and each `query` gives a thunk.
 */
export const api = createApi({
  baseQuery: runThunk,
  tagTypes: [] as string[],
  endpoints: () => ({}),
});
