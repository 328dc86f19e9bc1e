import { startTransition, useEffect, useState } from 'react';
import { observerOf } from '../redux/session/observe';
import type { RootState } from '../redux/store';
import { useSession } from './store';

/**
 * Like `useAppSelector`, but a change is drawn after whatever answers the member's touch,
 * instead of holding it up. `select` must keep its identity.
 */
export function useUnhurriedSelector<Value>(select: (state: RootState) => Value) {
  const { store } = useSession();
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(
    () => observerOf(store)(select, next => startTransition(() => setValue(next))),
    [store, select],
  );
  return value;
}
