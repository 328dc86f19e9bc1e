import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../../libs/ports/views';

const START = { x: 0, y: 0 };
const ENDS = { down: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

export function PhoneGradient({ colors, direction, ...view }: GradientProps) {
  return <LinearGradient colors={[...colors]} start={START} end={ENDS[direction]} {...view} />;
}
