import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../../../libs/common/metrics';
import { AppText } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { isWrittenOn } from '../../../../libs/domain/journal/summary';
import {
  addDays,
  datesOfMonth,
  monthOf,
  weekdayOf,
  type Month,
} from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';
import { selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { useDescribeDay } from '../../shared/useDescribeDay';
import { DayCell } from './DayCell';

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
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(selectSummary);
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
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            monthOf(date) === month ? (
              <DayCell
                key={date}
                {...describeDay(date)}
                written={isWrittenOn(summary, date)}
                onOpen={date <= today ? () => navigate('DayDetail', { date }) : undefined}
              />
            ) : (
              <View key={date} style={styles.blank} />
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
  blank: { flex: 1 },
});
