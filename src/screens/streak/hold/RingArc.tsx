import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { MOVING_LAYER } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { Directed } from '../../../../libs/components';

// In the ring's own 100 by 100 box. Both paths end at the top.
const LINE = { strokeWidth: 4.5, strokeLinecap: 'round', fill: 'none' } as const;
const HALF = 'M50 94A44 44 0 0 1 50 6';
const TIP = 'M49.9 6H50';

function Stroke({ size, path }: { size: number; path: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path {...LINE} d={path} stroke={useTheme().colors.accent} />
    </Svg>
  );
}

/** The arc is made of fixed drawings that turn, since a drawing that changed would be repainted on the CPU at every frame. */
export function RingArc({ size, progress }: { size: number; progress: DerivedValue<number> }) {
  const { colors, scheme } = useTheme();
  const begun = useAnimatedStyle(() => ({ opacity: Math.sign(progress.get()) }));
  const pastHalf = useAnimatedStyle(() => ({ opacity: Number(progress.get() >= 0.5) }));
  const toHalf = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * Math.min(0.5, progress.get())}deg` }],
  }));
  const toEnd = useAnimatedStyle(() => ({ transform: [{ rotate: `${360 * progress.get()}deg` }] }));
  const track = withOpacity(colors.accentBright, scheme === 'dark' ? 0.42 : 0.28);
  return (
    <Directed aria-hidden direction="ltr" style={styles.ring}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...LINE} cx={50} cy={50} r={44} stroke={track} />
      </Svg>
      <Animated.View testID="ring-arc" style={[StyleSheet.absoluteFill, begun]}>
        <Stroke size={size} path={TIP} />
        <View style={styles.rightHalf}>
          <Animated.View style={[MOVING_LAYER, styles.atRight, toHalf]}>
            <Stroke size={size} path={HALF} />
          </Animated.View>
        </View>
        <Animated.View style={[MOVING_LAYER, toEnd]}>
          <Stroke size={size} path={TIP} />
          <Animated.View style={[MOVING_LAYER, pastHalf]}>
            <Stroke size={size} path={HALF} />
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  // A turning square's corners would reach past the ring.
  ring: { overflow: 'hidden', pointerEvents: 'none' },
  rightHalf: { position: 'absolute', top: 0, bottom: 0, end: 0, width: '50%', overflow: 'hidden' },
  atRight: { end: 0 },
});
