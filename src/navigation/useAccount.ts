import { weakMapMemoize, type Dispatch } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { useDeviceDispatch } from '../../libs/core/deviceStore';
import { useServices } from '../../libs/core/services';
import type { Services } from '../../libs/ports/services';
import { signedIn, signInRevoked } from '../../libs/redux/device/revocationSlice';
import { watchAccounts, type SessionState } from '../../libs/redux/session/watchAccounts';
import { features } from '../features';

// Android can build the screens afresh while JavaScript lives on, which must not open a second session.
const accountsOf = weakMapMemoize((services: Services, dispatch: Dispatch) => {
  let current: SessionState = 'opening';
  const listeners = new Set<() => void>();
  watchAccounts(features, services, {
    onChange(state) {
      current = state;
      listeners.forEach(listener => listener());
      if (typeof state === 'object') {
        dispatch(signedIn());
      }
    },
    onRevoked: revocation => dispatch(signInRevoked(revocation)),
  });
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
