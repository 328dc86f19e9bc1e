import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { Tone } from '../../common/palette';
import { useTheme } from '../../common/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a glyph on a fixed colour, where no theme tone applies. */
  color?: string;
}

/** Always decoration: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
