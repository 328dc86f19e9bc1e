import type { Store } from '@reduxjs/toolkit';
import type { RootState, ThunkTools } from './types';

export function observerOf(
  store: Pick<Store<RootState>, 'getState' | 'subscribe'>,
): ThunkTools['observe'] {
  return (select, listener) => {
    let heard: unknown = Symbol('nothing yet');
    let listening = false;

    // A listener may dispatch. It hears of that change after it returns, never in the middle of its own run.
    function check() {
      if (listening) {
        return;
      }
      listening = true;
      try {
        for (
          let value = select(store.getState());
          !Object.is(value, heard);
          value = select(store.getState())
        ) {
          heard = value;
          const before = store.getState();
          listener(value);
          if (store.getState() === before) {
            break;
          }
        }
      } finally {
        listening = false;
      }
    }

    let stopped = false;
    // Redux still calls a subscriber that left during the current dispatch.
    const unsubscribe = store.subscribe(() => stopped || check());
    check();
    return () => {
      stopped = true;
      unsubscribe();
    };
  };
}
