import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space } from '../../common/metrics';
import type { Colors, Tone } from '../../common/palette';
import { themedStyles, useTheme } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentTint', tone: 'accent' },
  quiet: { fill: null, tone: 'accent' },
  danger: { fill: 'error', tone: 'onAccent' },
  quietDanger: { fill: null, tone: 'error' },
  monochrome: { fill: 'text', tone: 'onAccent' },
} as const satisfies Record<string, { fill: keyof Colors | null; tone: Tone }>;

interface Props {
  label: string;
  /** For screen readers, when `label` is unclear out of context. */
  accessibilityLabel?: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a button inside a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  repeats,
}: Props) {
  const { colors } = useTheme();
  const fills = useFills();
  const { tone } = KINDS[kind];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      repeats={repeats}
      aria-busy={busy}
      style={[styles.button, !compact && styles.full, fills[kind], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      {label ? (
        <AppText variant={compact ? 'label' : 'button'} tone={tone} centered>
          {label}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useFills = themedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(KINDS).map(([kind, { fill }]) => [
      kind,
      fill ? { backgroundColor: colors[fill] } : {},
    ]),
  ),
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  full: { minHeight: 52 },
  disabled: { opacity: 0.5 },
});
