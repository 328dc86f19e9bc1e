import { Platform } from 'react-native';
import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import { onCompass } from '../../../libs/domain/times/angles';
import { headingOf } from '../../../libs/domain/times/heading';
import type { Compass } from '../../../libs/ports/times';

const READING_INTERVAL_MS = 50;

export const compass: Compass = {
  watchHeading({ next, error }) {
    // North is the world's Y axis on Android, and its X axis on iOS.
    const frameTurn = Platform.OS === 'ios' ? -90 : 0;
    setUpdateIntervalForType('orientation', READING_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: attitude => next(onCompass(headingOf(attitude) + frameTurn)),
      error,
    });
    return () => subscription.unsubscribe();
  },
};
