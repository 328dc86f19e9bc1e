import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { FLAME_COLORS, withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { Flame } from '../../../../libs/components';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In the ring's own 100 by 100 box.
const RING = { cx: 50, cy: 50, r: 43, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  size: number;
  progress: DerivedValue<number>;
}

/** The progress ring and the flame, animated on the UI thread without re-rendering. */
export const RingFace = memo(({ size, progress }: Props) => {
  const { colors } = useTheme();
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: Math.sign(progress.get()),
  }));
  const fadeIn = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const box = { width: size, height: size };
  return (
    <>
      <Flame size={size * 0.44} color={withOpacity(colors.accent, 0.35)} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, fadeIn]}>
        <Svg {...box} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset="0" stopColor={FLAME_COLORS.tip} stopOpacity={0.55} />
              <Stop offset="1" stopColor={FLAME_COLORS.tip} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={52} r={40} fill={`url(#${glowId})`} />
        </Svg>
        <Flame size={size * 0.44} />
      </Animated.View>
      <Svg {...box} viewBox="0 0 100 100" style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        <Circle {...RING} stroke={withOpacity(colors.accentBright, 0.2)} />
        <AnimatedCircle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arc}
        />
      </Svg>
    </>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
