import { memo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { RingArc } from './RingArc';
import { RingFlame } from './RingFlame';

/** The progress ring and the flame, animated on the UI thread without re-rendering. */
export const RingFace = memo((face: { size: number; progress: DerivedValue<number> }) => (
  <>
    <RingArc {...face} />
    <RingFlame {...face} />
  </>
));
