import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { JournalDevice } from '../../../libs/ports/journal';
import { PhoneViewfinder } from './PhoneViewfinder';
import { unsentPhotos } from './photoFiles';
import { createPictures } from './pictures';
import { pictureSteps } from './pictureSteps';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const journalDevice: JournalDevice = {
  camera: {
    async requestAccess() {
      const status = await request(CAMERA);
      return status === 'limited' ? 'granted' : status;
    },
    hasAccess: async () => (await check(CAMERA)) === 'granted',
    openSettings: () => Linking.openSettings(),
  },
  Viewfinder: PhoneViewfinder,
  pictures: createPictures(pictureSteps),
  unsentPhotos,
};
