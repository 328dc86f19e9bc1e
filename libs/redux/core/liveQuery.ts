import { reportOnce } from '../../common/reportOnce';
import { isRefusal } from '../../ports/errors';
import type { Observer } from '../../ports/listening';
import type { LiveQuery, Thunk } from './types';

/** For a screen that has nothing to ask just now. */
export const watchNothing: LiveQuery = () => () => () => {};

/**
 * A one-off read in the shape of a live query, so that a screen treats both alike.
 * `receive` is not called once the query has stopped, since a later read may have overtaken it.
 */
export const loadOnce =
  <Value>(load: Thunk<Promise<Value>>, receive?: (value: Value) => Thunk): LiveQuery =>
  progress =>
  (dispatch, getState, tools) => {
    let stopped = false;
    load(dispatch, getState, tools)
      .then(value => stopped || receive?.(value)(dispatch, getState, tools))
      .then(
        () => progress.next(),
        (error: unknown) => {
          reportOnce(tools.services.crashReports, error);
          progress.error?.(error);
        },
      );
    return () => {
      stopped = true;
    };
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

/** For a document whose rule denies it once it is gone or may no longer be seen. */
export const deniedAsMissing = <Value>(
  observer: Observer<Value | null>,
): Observer<Value | null> => ({
  next: observer.next,
  error: error => (isRefusal(error) ? observer.next(null) : observer.error?.(error)),
});
