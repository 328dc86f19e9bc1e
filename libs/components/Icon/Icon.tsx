import { createIconSet } from '@react-native-vector-icons/common';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../common/palette';
import { useTheme } from '../../common/theme';
import { useDirection } from '../Layout/Directed';
import glyphs from './glyphs.generated.json';

/** To use another Material Design icon, write its name and run `npm run generate:glyphs`. */
export type IconName = keyof typeof glyphs;

const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/** These point the way that one reads. */
const MIRRORED: IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'exit-to-app',
  'logout',
  'playlist-check',
];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a glyph on a fixed colour, where no theme tone applies. */
  color?: string;
}

/** Always decoration: the text or label beside it carries the meaning. */
export const Icon = memo(({ name, size = 20, tone = 'text', color }: Props) => {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && MIRRORED.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
