import { StyleSheet } from 'react-native';
import { radius } from '../../common/metrics';
import type { Tone } from '../../common/palette';
import { useTheme } from '../../common/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  tinted?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  tinted,
  disabled,
  repeats,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeats={repeats}
      style={[
        styles.button,
        tinted && { backgroundColor: colors.accentTint },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={tinted ? 22 : 24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.35 },
});
