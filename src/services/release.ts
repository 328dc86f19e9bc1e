import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import type { Services } from '../../libs/ports/services';
import type { Configuration } from './configuration';
import { firebaseClients, firebaseCloud } from './firebase';
import { phoneDevice } from './phone';

export function releaseServices(configuration: Configuration): Services {
  const clients = firebaseClients(
    initializeApp(configuration.firebase),
    getReactNativePersistence(phoneDevice.storage),
  );
  return { ...phoneDevice, ...firebaseCloud(clients, phoneDevice) };
}
