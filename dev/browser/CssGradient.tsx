import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../libs/ports/views';

const DIRECTIONS = { down: 'to bottom', diagonal: 'to bottom right' };

export function CssGradient({ colors, direction, style, children }: GradientProps) {
  const gradient = {
    backgroundImage: `linear-gradient(${DIRECTIONS[direction]}, ${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, gradient]}>{children}</View>;
}
