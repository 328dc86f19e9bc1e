import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { MOVING_LAYER } from '../../../../libs/common/metrics';
import type { Vector } from '../../../../libs/domain/globe/sphere';
import { locate, toPoints, type Camera } from './frame';

const BOX = 96;
const FADING_DEPTH = 0.04;

export interface GlobeView {
  camera: DerivedValue<Camera>;
  /** The earth's, in points. */
  radius: number;
}

interface Props extends PropsWithChildren {
  /** With none, the pin is hidden. */
  camera: { get(): Camera | null };
  radius: number;
  vector: Vector;
  /** The depth at which it has faded away: 0 is the horizon, 1 the middle of the disc. */
  goneAt: number;
  testID: string;
}

/** Holds a view over a point of the earth. Unlike SVG text, a view moves without being laid out again. */
export function Pin({ camera, radius, vector, goneAt, testID, children }: Props) {
  const point = useMemo(() => toPoints([vector]), [vector]);
  const placed = useAnimatedStyle(() => {
    const from = camera.get();
    const place = from && locate(point, from);
    if (!place || place.depth <= goneAt) {
      // The same answer on every frame, so a hidden pin costs no update and no layer.
      return { display: 'none' };
    }
    const { right, down, depth } = place;
    const opacity = Math.min(1, (depth - goneAt) / FADING_DEPTH);
    return {
      display: 'flex',
      opacity,
      transform: [{ translateX: right * radius }, { translateY: down * radius }],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.pin, placed]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    ...MOVING_LAYER,
    start: '50%',
    top: '50%',
    width: BOX,
    height: BOX,
    margin: -BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
