import type { Observer } from '../ports/listening';
import type { LiveQuery, Thunk } from './store';

/** A one-off read in the shape of a live query, so that a screen treats both alike. */
export const loadOnce =
  (load: Thunk<Promise<unknown>>): LiveQuery =>
  progress =>
  dispatch => {
    dispatch(load).then(() => progress.next(), progress.error);
    return () => {};
  };

/** A live query's observer: it takes each answer, then tells the screen that the server was heard. */
export const reporting = <Value>(
  progress: Observer<void>,
  receive: (value: Value) => void,
): Observer<Value> => ({
  ...progress,
  next(value) {
    receive(value);
    progress.next();
  },
});
