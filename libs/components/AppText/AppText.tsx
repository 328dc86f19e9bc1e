import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, type TextVariant } from '../../common/metrics';
import { TONES, type Tone } from '../../common/palette';
import { themedStyles } from '../../common/theme';
import { directionOf, type Direction } from '../../domain/direction';
import { useDirection } from '../Layout/Directed';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** For a paragraph made of spans, whose direction cannot be read from one string. */
  direction?: Direction;
}

/** Paragraphs start at their own side. Anything else, such as a name, stays with its neighbours. */
const PARAGRAPHS: TextVariant[] = ['body', 'passage'];

function startOf(text: Direction, layout: Direction) {
  // In a right-to-left layout a phone swaps "left" and "right" for text. A browser does not.
  const startsLeft = Platform.OS === 'web' ? text === 'ltr' : text === layout;
  return startsLeft ? styles.fromLeft : styles.fromRight;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  direction,
  style,
  ...text
}: Props) {
  const fonts = useFonts();
  const tones = useTones();
  const layout = useDirection();
  const { children } = text;
  const isParagraph = typeof children === 'string' && PARAGRAPHS.includes(variant);
  const own = direction ?? (isParagraph ? directionOf(children, layout) : layout);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        fonts[variant],
        tones[tone],
        centered ? styles.centered : startOf(own, layout),
        style,
      ]}
      {...text}
    />
  );
}

const useFonts = themedStyles(({ font }) =>
  Object.fromEntries(
    Object.keys(typeScale).map(variant => [variant, font(variant as TextVariant)]),
  ),
);

const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(TONES.map(tone => [tone, { color: colors[tone] }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fromLeft: { textAlign: 'left' },
  fromRight: { textAlign: 'right' },
});
