import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: readonly string[];
  direction: 'down' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
