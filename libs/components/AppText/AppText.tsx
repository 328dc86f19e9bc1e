import { StyleSheet, Text, type TextProps } from 'react-native';
import type { TextVariant } from '../../common/metrics';
import type { Tone } from '../../common/palette';
import { useTheme } from '../../common/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({ variant = 'body', tone = 'text', centered, style, ...text }: Props) {
  const { colors, font } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        font(variant),
        { color: colors[tone] },
        centered && styles.centered,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
