import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import { DEGREE } from '../../../../libs/domain/globe/sphere';
import type { Position } from '../../../../libs/domain/times/place';
import { cameraOver } from './frame';

const MAX_TILT = 80;
/** Home sits a little off centre, towards its pole, as on the globes that people know. */
const HOME_TILT = 0.65;
const INTRO_SPIN_DEGREES = 40;
const TIMING = { duration: 1200, easing: Easing.out(Easing.cubic) };
const DECELERATION = 0.9996;
const RESTED_MS = 250;
/** A finger that went this far in one move, this long after its last, has outrun the screen. */
const LATE_MOVE = { points: 3, milliseconds: 20 };
const LATE_MOVES_BORNE = 2;

/**
 * The globe's rotation, with the gesture and functions that change it. None causes a re-render.
 * Under reduced motion Reanimated ends each animation at once. `isRough` asks for less detail for
 * the rest of a drag that the phone is not keeping up with.
 */
export function useRotation(home: Position, radius: number) {
  const homeLat = home.lat * HOME_TILT;
  const homeLon = home.lon;
  const lat = useSharedValue(homeLat);
  const lon = useSharedValue(homeLon + (useReducedMotion() ? 0 : INTRO_SPIN_DEGREES));
  const movedAt = useSharedValue(0);
  const lateMoves = useSharedValue(0);
  const isRough = useDerivedValue(() => lateMoves.get() > LATE_MOVES_BORNE);
  const camera = useDerivedValue(() => cameraOver(lat.get(), lon.get()));

  const stop = useCallback(() => {
    'worklet';
    cancelAnimation(lat);
    cancelAnimation(lon);
  }, [lat, lon]);

  const turnBy = (degrees: number) => lon.set(withTiming(lon.get() + degrees, TIMING));

  const turnHome = useCallback(() => {
    const wholeTurns = Math.round((lon.get() - homeLon) / 360);
    lat.set(withTiming(homeLat, TIMING));
    lon.set(withTiming(homeLon + 360 * wholeTurns, TIMING));
  }, [lat, lon, homeLat, homeLon]);

  const onScreen = useOnScreen();
  useEffect(() => (onScreen ? turnHome() : stop()), [onScreen, turnHome, stop]);

  const drag = useMemo(() => {
    const degreesPerPoint = 1 / (radius * DEGREE);
    const decay = { deceleration: DECELERATION, velocityFactor: degreesPerPoint };
    return (
      Gesture.Pan()
        // Scrolling and the back swipe wait for about ten points of travel, so this claims a touch first.
        .minDistance(0)
        .onBegin(stop)
        .onChange(({ changeX, changeY }) => {
          const isFar = Math.hypot(changeX, changeY) > LATE_MOVE.points;
          if (isFar && Date.now() - movedAt.get() > LATE_MOVE.milliseconds) {
            lateMoves.set(lateMoves.get() + 1);
          }
          movedAt.set(Date.now());
          lon.set(lon.get() - changeX * degreesPerPoint);
          lat.set(clamp(lat.get() + changeY * degreesPerPoint, -MAX_TILT, MAX_TILT));
        })
        .onEnd(({ velocityX, velocityY }) => {
          // The velocity may be that of the last movement, however long the finger has rested since.
          if (Date.now() - movedAt.get() > RESTED_MS) {
            return;
          }
          lon.set(withDecay({ ...decay, velocity: -velocityX }));
          lat.set(withDecay({ ...decay, velocity: velocityY, clamp: [-MAX_TILT, MAX_TILT] }));
        })
        .onFinalize(() => lateMoves.set(0))
    );
  }, [lat, lon, movedAt, lateMoves, radius, stop]);

  return { camera, isRough, drag, turnBy, turnHome };
}
