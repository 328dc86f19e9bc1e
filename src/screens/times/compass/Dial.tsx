import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, shadow, space } from '../../../../libs/common/metrics';
import { BLACK, FLAME_COLORS, WHITE } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { AppText, Column, Icon } from '../../../../libs/components';
import type { HolyPlace } from '../../../../libs/domain/qibla';
import { toRadians } from '../../../../libs/domain/times/place';

const LARGEST = 340;
const SHARE_OF_HEIGHT = 0.37;

/** One path of marks, `step` degrees apart, that reach in from the rim to `inner`. */
function ticks(step: number, inner: number) {
  return Array.from({ length: 360 / step }, (_, index) => {
    const angle = toRadians(index * step);
    const at = (reach: number) =>
      [Math.sin(angle), -Math.cos(angle)].map(part => (part * reach).toFixed(2));
    return `M${at(90)}L${at(inner)}`;
  }).join('');
}

const FINE_TICKS = ticks(5, 86);
const BOLD_TICKS = ticks(30, 82);

const EMBLEMS = {
  mecca: (
    <>
      <Rect x={-6} y={-56} width={12} height={12} rx={1.5} fill={BLACK} />
      <Rect x={-6} y={-53.2} width={12} height={2} fill={FLAME_COLORS.tip} />
    </>
  ),
  jerusalem: (
    <Path d="M0 -58L7 -46H-7ZM0 -42L7 -54H-7Z" fill="none" stroke={BLACK} strokeWidth={1.2} />
  ),
};

interface Props {
  toward: HolyPlace;
  heading: SharedValue<number>;
  bearing: number;
  facing: boolean;
}

/** A static SVG with its needle on the bearing. The whole view rotates opposite to the heading. */
export function Dial({ toward, heading, bearing, facing }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(LARGEST, width - 2 * space.xxl, height * SHARE_OF_HEIGHT));
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return (
    <Column centered aria-hidden style={styles.frame}>
      <Icon name="triangle-down" size={18} tone={facing ? 'accent' : 'muted'} />
      <View style={[styles.face, { backgroundColor: colors.card }]}>
        <Animated.View testID="dial" style={turning}>
          <Svg width={size} height={size} viewBox="-100 -100 200 200">
            <Circle
              r={97}
              fill={facing ? colors.accentTint : 'none'}
              stroke={facing ? colors.accent : colors.accentTint}
              strokeWidth={6}
            />
            <Path d={FINE_TICKS} stroke={colors.outline} strokeWidth={0.6} strokeLinecap="round" />
            <Path d={BOLD_TICKS} stroke={colors.muted} strokeWidth={1.4} strokeLinecap="round" />
            <G transform={`rotate(${bearing})`}>
              <Path d="M0 30L7 0H-7Z" fill={colors.outline} />
              <Path d="M0 -36L7 0H-7Z" fill={colors.accent} />
              <Circle cy={-50} r={12} fill={WHITE} stroke={colors.accent} strokeWidth={2} />
              {EMBLEMS[toward]}
            </G>
            <Circle r={6} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
          </Svg>
          {t('times.compass.points', { returnObjects: true }).map((point, quarter) => (
            <View
              key={point}
              style={[
                StyleSheet.absoluteFill,
                { paddingTop: size * 0.1, transform: [{ rotate: `${quarter * 90}deg` }] },
              ]}
            >
              <AppText
                variant="heading"
                tone={quarter === 0 ? 'error' : 'muted'}
                allowFontScaling={false}
                centered
              >
                {point}
              </AppText>
            </View>
          ))}
        </Animated.View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  face: { borderRadius: radius.round, overflow: 'hidden', boxShadow: shadow.raised },
});
