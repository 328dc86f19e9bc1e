import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../../libs/common/metrics';
import { AppText } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import {
  addDays,
  datesOfMonth,
  formatDate,
  monthOf,
  weekdayOf,
  type Month,
} from '../../../libs/domain/localDate';
import { DayMark } from './DayMark';
import { useDescribeDay } from './useDescribeDay';

export const GRID_MIN_WIDTH = 7 * TOUCH_TARGET;

function weeksOf(month: Month, firstWeekday: number) {
  const first = `${month}-01`;
  const lead = (weekdayOf(first) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + datesOfMonth(month).length) / 7) }, (_week, week) =>
    Array.from({ length: 7 }, (_day, day) => addDays(first, week * 7 + day - lead)),
  );
}

export function MonthGrid({ month }: { month: Month }) {
  const weeks = weeksOf(month, useServices().clock.firstWeekday());
  const describeDay = useDescribeDay();
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="tiny"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, 'ddd')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(describeDay).map(({ date, status, spoken }) =>
            monthOf(date) === month ? (
              <View key={date} accessible role="img" aria-label={spoken} style={styles.cell}>
                <DayMark status={status} day={formatDate(date, 'D')} />
              </View>
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.sm },
  cell: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
