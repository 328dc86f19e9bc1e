import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { useDirection } from '../Layout/Directed';
import { Touchable } from '../Touchable/Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Inside a card the track takes the field colour; on the page, the card's. */
  inCard?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  inCard,
}: Props<Value>) {
  const styles = useStyles();
  const share = 100 / options.length;
  const step = useDirection() === 'rtl' ? -100 : 100;
  const offset = step * options.findIndex(option => option.value === value);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${offset}%` as const, { duration: 200 }) }],
  }));
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, inCard && styles.trackInCard]}>
      <View style={styles.options}>
        <Animated.View style={[styles.thumb, { width: `${share}%` }, sliding]} />
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <AppText variant="label" tone={option.value === value ? 'onAccent' : 'muted'} centered>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { backgroundColor: colors.card, borderRadius: radius.hero, padding: space.xs },
  trackInCard: { backgroundColor: colors.field },
  options: { flexDirection: 'row' },
  option: { flex: 1 },
  thumb: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
}));
