import { useEffect, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, shadow } from '../../../libs/common/metrics';
import { FLAME_COLORS, withOpacity } from '../../../libs/common/palette';
import { useTheme } from '../../../libs/common/theme';
import { Flame } from '../../../libs/components';
import { HOLD_DURATION_MS } from '../../../libs/domain/prayerLog';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In the ring's own 100 by 100 box.
const RING = { cx: 50, cy: 50, r: 43, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A press with no finger or mouse behind it comes from a keyboard, a switch or a screen reader. */
function isAssistive({ nativeEvent }: GestureResponderEvent) {
  const event: object = nativeEvent;
  return !('changedTouches' in event) && !('detail' in event && event.detail);
}

interface Props {
  size: number;
  done: boolean;
  /** Must keep its identity, or a render in mid-hold would restart the gesture. */
  onComplete(): void;
}

export function HoldRing({ size, done, onComplete }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const still = useReducedMotion();
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const held = useSharedValue(0);
  const lit = useSharedValue(Number(done));
  useEffect(() => lit.set(Number(done)), [lit, done]);

  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(!done)
        .minDuration(HOLD_DURATION_MS)
        // A thumb drifts in a second and a half.
        .maxDistance(60)
        .onBegin(() => {
          // The ring tells how long is left, so it fills under reduced motion too.
          held.set(0);
          held.set(
            withTiming(1, {
              duration: HOLD_DURATION_MS,
              easing: Easing.linear,
              reduceMotion: ReduceMotion.Never,
            }),
          );
        })
        .onStart(() => scheduleOnRN(onComplete))
        .onFinalize(() => held.set(withTiming(0, { duration: 250 }))),
    [done, held, onComplete],
  );

  const arc = useAnimatedProps(() => {
    const progress = Math.max(held.get(), lit.get());
    return { strokeDashoffset: CIRCUMFERENCE * (1 - progress), strokeOpacity: Math.sign(progress) };
  });
  const pressing = useAnimatedStyle(() => ({
    transform: [{ scale: still ? 1 : 1 - 0.04 * Math.min(1, held.get() * 10) }],
  }));
  const kindling = useAnimatedStyle(() => ({ opacity: Math.max(held.get(), lit.get()) }));

  const box = { width: size, height: size };
  return (
    <GestureDetector gesture={hold}>
      <Animated.View style={pressing}>
        <Pressable
          role="button"
          aria-label={t(done ? 'today.hold.doneLabel' : 'today.hold.label')}
          disabled={done}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onComplete}
          onAccessibilityTap={onComplete}
          onPress={event => isAssistive(event) && onComplete()}
          style={[styles.disc, styles.centered, box, { backgroundColor: colors.card }]}
        >
          <Flame size={size * 0.44} color={withOpacity(colors.accent, 0.35)} />
          <Animated.View style={[StyleSheet.absoluteFill, styles.centered, kindling]}>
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
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, boxShadow: shadow.raised },
  centered: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
