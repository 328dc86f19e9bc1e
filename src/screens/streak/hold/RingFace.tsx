import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { RingFlame } from './RingFlame';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In the ring's own 100 by 100 box.
const RING = { cx: 50, cy: 50, r: 44, strokeWidth: 4.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  size: number;
  progress: DerivedValue<number>;
}

/** The progress ring and the flame, animated on the UI thread without re-rendering. */
export const RingFace = memo(({ size, progress }: Props) => {
  const { colors, scheme } = useTheme();
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: Math.sign(progress.get()),
  }));
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.fromTheTop}>
        <Circle
          {...RING}
          stroke={withOpacity(colors.accentBright, scheme === 'dark' ? 0.42 : 0.28)}
        />
        <AnimatedCircle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arc}
        />
      </Svg>
      <RingFlame size={size} progress={progress} />
    </>
  );
});

const styles = StyleSheet.create({ fromTheTop: { transform: [{ rotate: '-90deg' }] } });
