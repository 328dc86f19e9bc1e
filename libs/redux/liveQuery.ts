import type { Observer } from '../ports/listening';
import type { LiveQuery, Thunk } from './store';

/** Once `isStopped`, a later read may have overtaken this one. */
type Load = (...args: [...Parameters<Thunk>, isStopped: () => boolean]) => Promise<unknown>;

/** A one-off read in the shape of a live query, so that a screen treats both alike. */
export const loadOnce =
  (load: Load): LiveQuery =>
  progress =>
  (...tools) => {
    let stopped = false;
    load(...tools, () => stopped).then(() => progress.next(), progress.error);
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
