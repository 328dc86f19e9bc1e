import { StyleSheet } from 'react-native';
import { radius, space } from '../../common/metrics';
import { useTheme } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  label: string;
  selected: boolean;
  /** `checkbox` where several may be chosen at once. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

/** One choice of several; put them in a view with the radiogroup role. */
export function Chip({ label, selected, role = 'radio', onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: selected ? colors.accent : colors.field }]}
    >
      {selected && <Icon name="check" size={16} tone="onAccent" />}
      <AppText variant="label" tone={selected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
});
