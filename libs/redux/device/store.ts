import { combineReducers, configureStore, weakMapMemoize } from '@reduxjs/toolkit';
import { appearanceSchema } from '../../common/appearance';
import type { KeyValueStorage } from '../../ports/device';
import { DEVICE_PREFIX } from '../core/storage/keys';
import { persistWhole, restore } from '../core/storage/persist';
import { appearanceSlice } from './appearanceSlice';
import { emailsSchema, emailsSlice } from './emailsSlice';
import { invitationSlice, pendingInvitationSchema } from './invitationSlice';
import { chosenLanguageSchema, languageSlice } from './languageSlice';
import { readingSchema, readingSlice } from './readingSlice';
import { revocationSlice } from './revocationSlice';

/** What belongs to the phone, whoever is signed in. */
export async function openDeviceStore(storage: KeyValueStorage) {
  const store = configureStore({
    reducer: combineReducers({
      appearance: persistWhole(storage, DEVICE_PREFIX, appearanceSlice, {
        schema: appearanceSchema,
      }),
      emails: persistWhole(storage, DEVICE_PREFIX, emailsSlice, { schema: emailsSchema }),
      language: persistWhole(storage, DEVICE_PREFIX, languageSlice, {
        schema: chosenLanguageSchema,
      }),
      reading: persistWhole(storage, DEVICE_PREFIX, readingSlice, { schema: readingSchema }),
      invitation: persistWhole(storage, DEVICE_PREFIX, invitationSlice, {
        schema: pendingInvitationSchema,
      }),
      revocation: revocationSlice.reducer,
    }),
    middleware: defaults => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  const { flush } = await restore(store);
  return { ...store, saveNow: flush };
}

/** Screens and wake-ups share one. */
export const deviceStoreOn = weakMapMemoize(openDeviceStore);

export type DeviceStore = Awaited<ReturnType<typeof openDeviceStore>>;
export type DeviceState = ReturnType<DeviceStore['getState']>;
