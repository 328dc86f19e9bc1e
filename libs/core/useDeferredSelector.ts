import { startTransition, useEffect, useState } from 'react';
import { observerOf } from '../redux/core/observe';
import type { RootState } from '../redux/core/types';
import { useSession } from './store';

/**
 * Like `useAppSelector`, but a change is drawn after whatever answers the member's touch,
 * instead of holding it up. `select` must keep its identity.
 */
export function useDeferredSelector<Value>(select: (state: RootState) => Value) {
  const { store } = useSession();
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(
    () => observerOf(store)(select, next => startTransition(() => setValue(next))),
    [store, select],
  );
  return value;
}
