import NetInfo from '@react-native-community/netinfo';
import { Appearance, Share } from 'react-native';
import type { Device } from '../../../libs/ports/services';
import { accountDevice } from './account';
import { apple } from './apple';
import { basics } from './basics';
import { communityDevice } from './community';
import { haptics } from './haptics';
import { groupsDevice } from './groups';
import { journalDevice } from './journal';
import { languages } from './languages';
import { location } from './location';
import { lock } from './lock';
// Notifee needs its handlers from launch.
import './notificationEvents';
import { PhoneGradient } from './PhoneGradient';
import { prayDevice } from './pray';
import { premiumDevice } from './premium';
import { remindersDevice } from './remindersDevice';
import { timesDevice } from './times';

// By default NetInfo polls a Google address. Our own requests tell us all that we need.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneDevice: Device = {
  ...basics,
  ...journalDevice,
  ...prayDevice,
  ...premiumDevice,
  ...timesDevice,
  ...remindersDevice,
  ...communityDevice,
  ...groupsDevice,
  ...accountDevice,
  online: {
    watch: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
  haptics,
  share: {
    async shareText(message) {
      await Share.share({ message });
    },
  },
  languages,
  location,
  lock,
  apple,
  setNativeMode: mode => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  Gradient: PhoneGradient,
};
