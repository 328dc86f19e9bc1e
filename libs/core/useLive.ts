import { useCallback, useState } from 'react';
import type { Freshness, LoadState } from '../components';
import { isRefusal } from '../ports/errors';
import { refreshRequested, selectOnline } from '../redux/statusSlice';
import type { LiveQuery } from '../redux/store';
import { useAppDispatch, useAppSelector } from './store';
import { useWhileOnScreen } from './useOnScreen';

/** A server this slow is shown as offline until it answers. */
const PATIENCE_MS = 6_000;

/**
 * Runs a query while the screen is in view, and afresh on resume, reconnect and refresh.
 * `query` must keep its identity between renders.
 */
export function useLive(query: LiveQuery): LoadState {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const [outcome, setOutcome] = useState<{ query: LiveQuery; status: Freshness }>();
  const [pulled, setPulled] = useState(false);

  const listen = useCallback(() => {
    let current = true;
    function settle(status: Freshness) {
      clearTimeout(patience);
      if (current) {
        setOutcome(last =>
          last?.query === query && last.status === status ? last : { query, status },
        );
        setPulled(false);
      }
    }
    const patience = setTimeout(() => settle('offline'), PATIENCE_MS);
    const stop = dispatch(
      query({
        next: () => settle('ready'),
        error: error => settle(isRefusal(error) ? 'failed' : 'offline'),
      }),
    );
    return () => {
      current = false;
      clearTimeout(patience);
      stop();
    };
  }, [dispatch, query]);
  useWhileOnScreen(listen);

  const status = outcome?.query === query ? outcome.status : 'loading';
  return {
    status: online ? status : 'offline',
    refreshing: pulled,
    refresh() {
      setPulled(true);
      dispatch(refreshRequested());
    },
  };
}
