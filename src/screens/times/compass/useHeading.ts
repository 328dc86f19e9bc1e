import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../../../libs/core/services';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import { turnBetween } from '../../../../libs/domain/times/angles';
import { declinationAt, guidanceFor, type Guidance } from '../../../../libs/domain/times/heading';
import type { Position } from '../../../../libs/domain/times/place';

// Each reading starts a new animation from the dial's current angle, which also smooths sensor noise.
const TIMING = { duration: 300, easing: Easing.out(Easing.quad) };

/** Reads the compass while the screen is visible. Readings set a shared value; only a new `status` re-renders. */
export function useHeading(position: Position, bearing: number) {
  const { compass, clock, haptics } = useServices();
  const onScreen = useOnScreen();
  /** Degrees from true north. Not wrapped at 360, so that the dial always turns the short way. */
  const heading = useSharedValue(0);
  const [status, setStatus] = useState<Guidance | 'waiting' | 'noSensor'>('waiting');

  useEffect(() => {
    if (!onScreen) {
      return;
    }
    const declination = declinationAt(position, clock.now());
    let unwrapped = heading.get();
    let guidance: Guidance | null = null;
    return compass.watchHeading({
      next(magnetic) {
        unwrapped += turnBetween(unwrapped, magnetic + declination);
        heading.set(withTiming(unwrapped, TIMING));
        guidance = guidanceFor(turnBetween(unwrapped, bearing), guidance);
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
