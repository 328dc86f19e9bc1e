import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../libs/ports/views';
import { control } from '../controls';

const DIRECTIONS = { down: 'to bottom', diagonal: 'to bottom right' };

const drawing = control('drawing', 'Drawing a gradient', ['works', 'crashes the screen']);

export function CssGradient({ colors, direction, style, children }: GradientProps) {
  if (drawing.get() !== 'works') {
    throw new Error('A dev control crashed this screen');
  }
  const gradient = {
    backgroundImage: `linear-gradient(${DIRECTIONS[direction]}, ${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, gradient]}>{children}</View>;
}
