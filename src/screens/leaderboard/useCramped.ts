import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../libs/common/theme';

/** In a narrower window, the avatar and the flame would leave a name a few letters a line. */
const ROOMY_EMS = 20;

/** Whether the text is so large for the window that the board should drop its ornaments. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width < useTheme().font('row').fontSize * fontScale * ROOMY_EMS;
}
