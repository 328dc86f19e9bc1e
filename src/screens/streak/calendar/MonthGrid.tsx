import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../../../libs/common/metrics';
import { AppText } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { isInRun, weeksOf } from '../../../../libs/domain/calendar';
import { isWrittenOn } from '../../../../libs/domain/journal/summary';
import { addDays, type LocalDate, type Month } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';
import { selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { useDayStatus, useDescribeDay } from '../../shared/useDescribeDay';
import { DayCell } from './DayCell';

export const GRID_MIN_WIDTH = 7 * TOUCH_TARGET;

interface Props {
  month: Month;
  occasions?: Record<LocalDate, string>;
}

export function MonthGrid({ month, occasions }: Props) {
  const weeks = weeksOf(month, useServices().clock.firstWeekday());
  const describeDay = useDescribeDay();
  const statusOn = useDayStatus();
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(selectSummary);
  const joins = (date: LocalDate, step: number) =>
    isInRun(statusOn(date)) && isInRun(statusOn(addDays(date, step)));
  const [, fullWeek] = weeks;
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {fullWeek?.map(date => (
          <AppText
            key={date}
            variant="tiny"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {date && formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <DayCell
                key={date}
                {...describeDay(date)}
                isToday={date === today}
                written={isWrittenOn(summary, date)}
                occasion={occasions?.[date]}
                joinsPrevious={joins(date, -1)}
                joinsNext={joins(date, 1)}
                onOpen={date <= today ? () => navigate('DayDetail', { date }) : undefined}
              />
            ) : (
              <View key={column} style={styles.blank} />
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
