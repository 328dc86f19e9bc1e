import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../common/metrics';
import { isSecondTap } from './secondTap';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** Every quick tap counts, as on a stepper. Otherwise a double tap acts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: labelled, big enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  repeats,
  onPress,
  style,
  ...pressable
}: Props) {
  const id = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={event => isSecondTap(event, repeats ? id : undefined) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75 },
});
