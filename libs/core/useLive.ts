import { useEffect, useState } from 'react';
import type { Freshness, LoadState } from '../components';
import { isRefusal } from '../ports/errors';
import { refreshRequested, selectOnline, selectRefreshCount } from '../redux/statusSlice';
import type { LiveQuery } from '../redux/store';
import { useAppDispatch, useAppSelector } from './store';
import { useOnScreen } from './useOnScreen';

/** A server this slow is shown as offline until it answers. */
const PATIENCE_MS = 6_000;

/**
 * Runs a query while the screen is in view, and afresh on resume, reconnect and refresh.
 * `query` must keep its identity between renders.
 */
export function useLive(query: LiveQuery): LoadState {
  const dispatch = useAppDispatch();
  const onScreen = useOnScreen();
  const online = useAppSelector(selectOnline);
  const refreshCount = useAppSelector(selectRefreshCount);
  const [outcome, setOutcome] = useState<{ query: LiveQuery; status: Freshness }>();
  const [pulled, setPulled] = useState(false);

  useEffect(() => {
    if (!onScreen) {
      return;
    }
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
  }, [dispatch, query, onScreen, refreshCount]);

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
