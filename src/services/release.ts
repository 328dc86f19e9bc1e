import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import type { Services } from '../../libs/ports/services';
import type { Configuration } from './configuration';
import { startCrashReports } from './crashReports';
import { firebaseClients, firebaseCloud } from './firebase';
import { phoneDevice } from './phone';

export function releaseServices({
  firebase,
  sentryDsn,
  contactEmail,
  invitationAddresses,
}: Configuration): Services {
  const crashReports = startCrashReports(sentryDsn);
  const clients = firebaseClients(
    initializeApp(firebase),
    getReactNativePersistence(phoneDevice.storage),
  );
  return {
    ...phoneDevice,
    ...firebaseCloud(clients, phoneDevice),
    crashReports,
    contactEmail,
    invitationAddresses,
  };
}
