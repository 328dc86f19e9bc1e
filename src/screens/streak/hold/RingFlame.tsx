import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { MOVING_LAYER } from '../../../../libs/common/metrics';
import { FLAME_COLORS, withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { Flame } from '../../../../libs/components';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { sparksOf } from '../../../../libs/domain/milestones';
import type { RootState } from '../../../../libs/redux/core/types';
import { selectPrayedToday, selectStreak } from '../../../../libs/redux/streak/selectors';
import { useFlameMotion } from './flameMotion';

const selectSparks = (state: RootState) =>
  selectPrayedToday(state) ? sparksOf(selectStreak(state).current) : 0;

const spark = (x: number, y: number, r: number) =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

// In the ring's own 100 by 100 box, in the order in which they are earned.
const SPARKS = [spark(68, 32, 5), spark(29, 38, 4.2), spark(76, 50, 3.4), spark(24, 57, 3)];

const Glow = memo(({ size, sparks }: { size: number; sparks: number }) => {
  const id = `glow${useId().replace(/\W/g, '')}`;
  // Thin amber over a dark card turns khaki, and orange does not.
  const color = useTheme().scheme === 'dark' ? FLAME_COLORS.base : FLAME_COLORS.tip;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={id}>
          <Stop offset="0" stopColor={color} stopOpacity={0.9} />
          <Stop offset="0.55" stopColor={color} stopOpacity={0.32} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={52} r={39} fill={`url(#${id})`} />
      {SPARKS.slice(0, sparks).map(outline => (
        <Path key={outline} testID="spark" d={outline} fill={FLAME_COLORS.tip} />
      ))}
    </Svg>
  );
});

interface Props {
  size: number;
  progress: DerivedValue<number>;
}

/** The flame grows from its wick in full colour. Fading it in over the unlit one would muddy it. */
export function RingFlame({ size, progress }: Props) {
  const { colors, scheme } = useTheme();
  const sparks = useDeferredSelector(selectSparks);
  const lit = useDeferredSelector(selectPrayedToday);
  const motion = useFlameMotion(lit);
  const glowing = useAnimatedStyle(() => ({ opacity: progress.get() ** 2 }));
  const growing = useAnimatedStyle(() => ({
    opacity: Math.sign(progress.get()),
    transform: [{ scale: 0.2 + 0.8 * progress.get() }],
  }));
  const unlit = withOpacity(colors.outline, scheme === 'dark' ? 0.6 : 0.32);
  const flameSize = size * 0.48;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
      {!lit && <Flame size={flameSize} color={unlit} />}
      <Animated.View style={[MOVING_LAYER, glowing]}>
        <Animated.View style={[styles.glow, motion?.glow]}>
          <Glow size={size} sparks={sparks} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[MOVING_LAYER, styles.fromWick, growing]}>
        <Animated.View testID="flame" style={[styles.fromWick, motion?.flame]}>
          <Flame size={flameSize} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  glow: { opacity: 0.75 },
  fromWick: { transformOrigin: '50% 95%' },
});
