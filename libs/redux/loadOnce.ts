import type { LiveQuery, Thunk } from './store';

/** A one-off read in the shape of a live query, so that a screen treats both alike. */
export const loadOnce =
  (load: Thunk<Promise<unknown>>): LiveQuery =>
  progress =>
  dispatch => {
    dispatch(load).then(() => progress.next(), progress.error);
    return () => {};
  };
