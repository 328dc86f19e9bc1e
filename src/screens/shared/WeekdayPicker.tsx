import { useWindowDimensions, View } from 'react-native';
import { radius, TOUCH_TARGET, typeScale } from '../../../libs/common/metrics';
import { themedStyles, useTheme } from '../../../libs/common/theme';
import { AppText, Icon, Touchable } from '../../../libs/components';
import { useWeekdays } from './useWeekdays';

/** The narrowest screen that fits seven touch targets inside a card. */
const ONE_ROW_WIDTH = 364;

interface Props {
  label: string;
  value: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ label, value, onChange }: Props) {
  const styles = useStyles();
  const { week } = useWeekdays();
  const { width, fontScale } = useWindowDimensions();
  const textScale = (fontScale * useTheme().font('label').fontSize) / typeScale.label.fontSize;
  const fitsOneRow = width >= ONE_ROW_WIDTH * Math.max(1, textScale);
  return (
    <View role="group" aria-label={label} style={styles.week}>
      {week.map(({ weekday, name, short }) => {
        const chosen = value.includes(weekday);
        const tone = chosen ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={chosen}
            label={name}
            onPress={() =>
              onChange(chosen ? value.filter(day => day !== weekday) : [...value, weekday].sort())
            }
            style={fitsOneRow ? styles.seventh : styles.quarter}
          >
            <View style={[styles.day, chosen && styles.chosen]}>
              <AppText variant="label" tone={chosen ? 'onAccent' : 'text'}>
                {short}
              </AppText>
              <Icon name={chosen ? 'check' : 'circle-small'} size={16} tone={tone} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  seventh: { flex: 1 },
  quarter: { width: '25%' },
  day: {
    minHeight: TOUCH_TARGET + 12,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.accent },
}));
