import type { AudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { PrayDevice } from '../../../libs/ports/pray';
import { timerAlarm } from './timerAlarm';

// The notification's own sound file. On Android, a bare name means a raw resource.
const bellUri = () => (Platform.OS === 'ios' ? new File(Paths.bundle, 'bell.wav').uri : 'bell');

let player: AudioPlayer | undefined;

async function ring() {
  // Required here, so that no audio code runs at launch.
  const audio: typeof import('expo-audio') = require('expo-audio');
  await audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  player?.release();
  player = audio.createAudioPlayer({ uri: bellUri() });
  player.play();
}

// Android rejects both calls when the app has no activity, and then there is no screen to keep on.
function keepAwake() {
  activateKeepAwakeAsync('pray').catch(() => {});
  return () => {
    deactivateKeepAwake('pray').catch(() => {});
  };
}

export const prayDevice: PrayDevice = { timerAlarm, bell: { ring }, display: { keepAwake } };
