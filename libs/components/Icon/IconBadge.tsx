import { StyleSheet, View } from 'react-native';
import { radius } from '../../common/metrics';
import { BADGE_GRADIENTS, WHITE, type BadgeHue } from '../../common/palette';
import { useTheme } from '../../common/theme';
import { useServices } from '../../core/services';
import { Icon, type IconName } from './Icon';

/** The gradient square that leads a row. */
export function IconBadge({ icon, hue }: { icon: IconName; hue: BadgeHue }) {
  const { Gradient } = useServices();
  return (
    <Gradient
      colors={BADGE_GRADIENTS[hue]}
      direction="diagonal"
      style={[styles.centered, styles.badge]}
    >
      <Icon name={icon} size={22} color={WHITE} />
    </Gradient>
  );
}

/** An accent glyph on its own tint: a small square for tiles, a large circle for prompts. */
export function TintedIcon({ icon, large }: { icon: IconName; large?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.centered,
        large ? styles.large : styles.small,
        { backgroundColor: colors.accentTint },
      ]}
    >
      <Icon name={icon} size={large ? 28 : 20} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { width: 44, height: 44, borderRadius: radius.badge },
  small: { width: 32, height: 32, borderRadius: radius.badge },
  large: { width: 56, height: 56, borderRadius: radius.round },
});
