import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../../../libs/core/services';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import { turnBetween } from '../../../../libs/domain/times/angles';
import { declinationAt, guidanceFor, type Guidance } from '../../../../libs/domain/times/heading';
import type { Position } from '../../../../libs/domain/times/place';

// Each reading starts a new glide from wherever the dial is, which also evens out the sensor's noise.
const GLIDE = { duration: 300, easing: Easing.out(Easing.quad) };

/** Follows the sensor while the screen is in view. Readings go to the UI thread; only a change of words renders. */
export function useHeading(position: Position, bearing: number) {
  const { compass, clock, haptics } = useServices();
  const onScreen = useOnScreen();
  /** From true north. It counts on past 360, so that the dial never takes the long way round. */
  const heading = useSharedValue(0);
  const [status, setStatus] = useState<Guidance | 'waiting' | 'noSensor'>('waiting');

  useEffect(() => {
    if (!onScreen) {
      return;
    }
    const declination = declinationAt(position, clock.now());
    let wound = heading.get();
    let guidance: Guidance | null = null;
    return compass.watchHeading({
      next(magnetic) {
        wound += turnBetween(wound, magnetic + declination);
        heading.set(withTiming(wound, GLIDE));
        guidance = guidanceFor(turnBetween(wound, bearing), guidance);
        setStatus(guidance);
      },
      error: () => setStatus('noSensor'),
    });
  }, [compass, clock, heading, onScreen, position, bearing]);

  useEffect(() => {
    if (status === 'facing') {
      haptics.success();
    }
  }, [haptics, status]);

  return { heading, status };
}
