import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { WHITE, withOpacity } from '../../common/palette';
import { useTheme } from '../../common/theme';
import { isSecondTap } from '../Touchable/secondTap';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'hue' | 'pending'> {
  value: boolean;
  onChange(value: boolean): void;
}

// React Native for Web takes the thumb's "on" colour from a prop of its own.
const THUMB = { thumbColor: WHITE, activeThumbColor: WHITE };

/** A tap anywhere on the row toggles it. Screen readers and keyboards focus only the switch. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  return (
    <View>
      <ListRow
        {...row}
        trailing={
          <Switch
            // The native switch ignores `aria-label`.
            accessibilityLabel={row.title}
            accessibilityHint={row.description}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.outline, true: colors.accent }}
            {...THUMB}
          />
        }
      />
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        testID={`switch:${row.title}`}
        onPress={event => isSecondTap(event) || onChange(!value)}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: withOpacity(colors.accent, 0.12) },
        ]}
      />
    </View>
  );
}
