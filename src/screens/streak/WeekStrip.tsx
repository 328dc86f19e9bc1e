import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../libs/common/metrics';
import { withOpacity } from '../../../libs/common/palette';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, Column, DayMark } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { addDays } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectToday } from '../../../libs/redux/member/selectors';
import { selectHistoryKnown } from '../../../libs/redux/streak/selectors';
import { useDescribeDay } from '../shared/useDescribeDay';

/** The last seven days. They are blank until the history is known, so the ring below never moves. */
export function WeekStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const known = useDeferredSelector(selectHistoryKnown);
  const describeDay = useDescribeDay();
  const days = Array.from({ length: 7 }, (_, index) => describeDay(addDays(today, index - 6)));
  return (
    <View
      role="group"
      aria-label={t('today.lastSevenDays')}
      aria-hidden={!known}
      style={styles.week}
    >
      {days.map(({ date, status, spoken }) => (
        <Column key={date} gap="xs" centered accessible role="img" aria-label={spoken}>
          <View style={[styles.disc, status === 'beforeJoining' && styles.faint]}>
            <DayMark status={known ? status : 'future'} outlined={date === today} />
          </View>
          <AppText variant="tiny" maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'shortWeekday')}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
  disc: { borderRadius: radius.round, backgroundColor: colors.card },
  faint: { backgroundColor: withOpacity(colors.text, 0.08) },
}));
