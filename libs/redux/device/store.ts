import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../ports/device';
import { onDevice, restore } from '../persistence';
import { appearanceSlice } from './appearanceSlice';
import { emailsSlice } from './emailsSlice';

/** What belongs to the phone, whoever is signed in. */
export async function openDeviceStore(storage: KeyValueStorage) {
  const store = configureStore({
    reducer: combineReducers({
      appearance: onDevice(storage, appearanceSlice),
      emails: onDevice(storage, emailsSlice),
    }),
    middleware: defaults => defaults({ serializableCheck: false }),
  });
  await restore(store);
  return store;
}

export type DeviceStore = Awaited<ReturnType<typeof openDeviceStore>>;
export type DeviceState = ReturnType<DeviceStore['getState']>;
