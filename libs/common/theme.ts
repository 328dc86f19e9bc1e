import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Direction } from '../domain/direction';
import { DEFAULT_APPEARANCE, TEXT_SCALES, type Appearance } from './appearance';
import { typeScale, type TextVariant } from './metrics';
import { colorsFor, type Scheme } from './palette';

/** Arabic letters join, so spacing breaks them. They have no capitals, and reach higher and lower. */
const joinedUp = ({ fontSize, fontWeight, lineHeight }: (typeof typeScale)[TextVariant]) => ({
  fontSize,
  fontWeight,
  lineHeight: lineHeight * 1.15,
});

export function themeFor(scheme: Scheme, { accent, textSize }: Appearance, direction: Direction) {
  const scale = TEXT_SCALES[textSize];
  return {
    scheme,
    colors: colorsFor(scheme, accent),
    /** The one place where the member's text size is applied. */
    font(variant: TextVariant) {
      const font = direction === 'rtl' ? joinedUp(typeScale[variant]) : typeScale[variant];
      return {
        ...font,
        fontSize: font.fontSize * scale,
        lineHeight: Math.round(font.lineHeight * scale),
      };
    },
  };
}

type Theme = ReturnType<typeof themeFor>;

export const ThemeContext = createContext(themeFor('light', DEFAULT_APPEARANCE, 'ltr'));

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
