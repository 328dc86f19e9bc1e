import { weakMapMemoize, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../ports/services';
import type { Feature } from '../core/feature';
import { openDevice } from '../device/openDevice';
import { signedIn, signInRevoked } from '../device/revocationSlice';
import { deviceStoreOn } from '../device/store';
import { watchAccounts, type SessionState } from './watchAccounts';

/**
 * The one session of this run of the app. Screens and wake-ups share it, and Android can build the
 * screens afresh while JavaScript lives on. A second would send the same outbox and write over the first.
 */
export const accountsOf = weakMapMemoize((features: Feature[], services: Services) => {
  let current: SessionState = 'opening';
  const listeners = new Set<() => void>();
  async function tellDevice(action: UnknownAction) {
    const device = await deviceStoreOn(services.storage);
    device.dispatch(action);
    await device.saveNow();
  }
  const stop = watchAccounts(features, services, {
    onChange(state) {
      current = state;
      listeners.forEach(listener => listener());
      if (typeof state === 'object') {
        tellDevice(signedIn());
      }
    },
    onRevoked: revocation => tellDevice(signInRevoked(revocation)),
  });
  return {
    stop,
    read: () => current,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

/** A session needs the app's language, which the phone's store holds. */
export async function openAccounts(features: Feature[], services: Services) {
  await openDevice(services);
  return accountsOf(features, services);
}

/** Answers a background wake-up, with or without screens. */
export async function wakeUp(features: Feature[], services: Services) {
  const { read, subscribe } = await openAccounts(features, services);
  while (read() === 'opening') {
    await new Promise(resolve => {
      const unsubscribe = subscribe(() => resolve(unsubscribe()));
    });
  }
  const session = read();
  if (typeof session === 'object') {
    await session.wake();
  }
}
