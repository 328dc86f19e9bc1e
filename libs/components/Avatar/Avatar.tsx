import { StyleSheet, View } from 'react-native';
import { radius } from '../../common/metrics';
import { ACCENTS } from '../../common/palette';
import { useTheme } from '../../common/theme';
import { firstGrapheme } from '../../domain/text';
import { AppText } from '../AppText/AppText';

const HUES = Object.values(ACCENTS);

/** A person's initial, on a colour that their name always gets. */
export function Avatar({ name, large }: { name: string; large?: boolean }) {
  const { scheme } = useTheme();
  const letters = Array.from(name);
  const hue = HUES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % HUES.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, large && styles.large, { backgroundColor: hue?.[scheme].solid }]}
    >
      <AppText variant={large ? 'hero' : 'heading'} tone="onAccent" allowFontScaling={false}>
        {firstGrapheme(name).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  large: { width: 80, height: 80 },
});
