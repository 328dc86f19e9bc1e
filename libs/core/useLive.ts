import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { LoadState, LoadStatus } from '../components';
import { reconnected, retryRequested } from '../redux/core/events';
import { loadOnce } from '../redux/core/liveQuery';
import { selectOnline } from '../redux/core/statusSlice';
import { retryOnReconnect, stopAll } from '../redux/core/tasks';
import type { LiveQuery } from '../redux/core/types';
import { useAppSelector, useSession } from './store';
import { useWhileOnScreen } from './useOnScreen';

/**
 * Runs a query while the screen is in view. It starts afresh on resume and on a pull to refresh,
 * and on reconnect if it had failed. `query` must keep its identity between renders.
 * One that is dear to restart can pass `useOnceOnScreen`.
 */
export function useLive(query: LiveQuery, useWhile = useWhileOnScreen): LoadState {
  const { store, on } = useSession();
  const online = useAppSelector(selectOnline);
  const [pulled, setPulled] = useState(false);
  const [outcome, setOutcome] = useState<{ query: LiveQuery; status: LoadStatus }>();

  useWhile(
    useCallback(() => {
      function start() {
        let stopped = false;
        function report(status: LoadStatus) {
          if (!stopped) {
            setOutcome(last => (shallowEqual(last, { query, status }) ? last : { query, status }));
            setPulled(false);
          }
        }
        const progress = { next: () => report('ready'), error: () => report('failed') };
        const task = retryOnReconnect(query, progress, [reconnected]);
        return stopAll(task({ ...store, on }), () => (stopped = true));
      }
      let stop = start();
      const stopRefreshing = on([retryRequested], () => {
        stop();
        stop = start();
      });
      return stopAll(stopRefreshing, () => stop());
    }, [store, on, query]),
  );

  const status = outcome?.query === query ? outcome.status : 'loading';
  return {
    status: online ? status : 'offline',
    refreshing: online && pulled,
    refresh() {
      setPulled(true);
      store.dispatch(retryRequested());
    },
  };
}

/** The same for the result of an RTK Query hook. */
export function useLiveResult(
  { refetch }: { refetch(): { unwrap(): Promise<unknown> } },
  arg: string,
) {
  // The hook's `refetch` keeps its identity when its argument changes.
  const { query } = useMemo(
    () => ({ arg, query: loadOnce(() => refetch().unwrap()) }),
    [refetch, arg],
  );
  return useLive(query);
}
