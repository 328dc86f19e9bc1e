import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOVING_LAYER, radius, shadow } from '../../../../libs/common/metrics';
import { useTheme } from '../../../../libs/common/theme';
import { useAppDispatch } from '../../../../libs/core/store';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { HOLD_DURATION_MS } from '../../../../libs/domain/prayerLog';
import { markToday } from '../../../../libs/redux/streak/holds';
import { selectPrayedToday } from '../../../../libs/redux/streak/selectors';
import { RingFace } from './RingFace';

/** A press with no finger or mouse behind it comes from a keyboard, a switch or a screen reader. */
function isAssistive({ nativeEvent }: GestureResponderEvent) {
  const event: object = nativeEvent;
  return !('changedTouches' in event) && !('detail' in event && event.detail);
}

export function HoldRing({ size }: { size: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const done = useDeferredSelector(selectPrayedToday);
  // It must keep its identity, or a render in mid-hold would restart the gesture.
  const onComplete = useCallback(
    (heldForMs: number) => {
      dispatch(markToday(heldForMs));
    },
    [dispatch],
  );
  const still = useReducedMotion();
  const held = useSharedValue(0);
  const lit = useSharedValue(Number(done));
  useEffect(() => lit.set(Number(done)), [lit, done]);

  const hold = useMemo(
    () =>
      Gesture.LongPress()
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
        .onStart(() => scheduleOnRN(onComplete, HOLD_DURATION_MS))
        .onFinalize(() => held.set(withTiming(0, { duration: 250 }))),
    [held, onComplete],
  );

  const progress = useDerivedValue(() => Math.max(held.get(), lit.get()));
  const scale = useDerivedValue(() => (still ? 1 : 1 - 0.04 * Math.min(1, held.get() * 10)));
  const pressing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <GestureDetector gesture={hold}>
      <Animated.View style={[styles.layer, pressing]}>
        <Pressable
          role="button"
          aria-label={t(done ? 'today.hold.doneLabel' : 'today.hold.label')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onComplete(0)}
          onAccessibilityTap={() => onComplete(0)}
          onPress={event => isAssistive(event) && onComplete(0)}
          style={[styles.disc, { width: size, height: size, backgroundColor: colors.card }]}
        >
          <RingFace size={size} progress={progress} />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { ...MOVING_LAYER, position: 'relative' },
  disc: {
    borderRadius: radius.round,
    boxShadow: shadow.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
