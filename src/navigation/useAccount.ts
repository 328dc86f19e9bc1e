import { useSyncExternalStore } from 'react';
import { useServices } from '../../libs/core/services';
import { accountsOf } from '../../libs/redux/session/accounts';
import { features } from '../features';

/** The session of whoever is signed in. */
export function useAccount() {
  const { subscribe, read } = accountsOf(features, useServices());
  return useSyncExternalStore(subscribe, read);
}
