import { weakMapMemoize, type Dispatch } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import type { Services } from '../ports/services';
import { emailForgotten } from '../redux/device/emailsSlice';
import { followAccounts, type SessionState } from '../redux/session/followAccounts';
import { useDeviceDispatch } from './deviceStore';
import { useServices } from './services';

// Android can build the screens afresh while JavaScript lives on, which must not open a second session.
const accountsOf = weakMapMemoize((services: Services, dispatch: Dispatch) => {
  let current: SessionState = 'opening';
  const listeners = new Set<() => void>();
  followAccounts(
    services,
    state => {
      current = state;
      listeners.forEach(listener => listener());
    },
    deleted => dispatch(emailForgotten(deleted.email)),
  );
  return {
    read: () => current,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

/** The session of whoever is signed in. */
export function useAccount() {
  const { subscribe, read } = accountsOf(useServices(), useDeviceDispatch());
  return useSyncExternalStore(subscribe, read);
}
