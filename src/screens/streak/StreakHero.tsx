import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../../libs/common/metrics';
import { withOpacity } from '../../../libs/common/palette';
import { themedStyles, useTheme } from '../../../libs/common/theme';
import { AppText, Column, Flame, HeroCard, HeroFigure, Icon } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { addDays } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectToday } from '../../../libs/redux/member/selectors';
import { selectStreak } from '../../../libs/redux/streak/selectors';
import { useDescribeDay } from '../shared/useDescribeDay';

function LastSevenDays() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const describeDay = useDescribeDay();
  const days = Array.from({ length: 7 }, (_, index) => describeDay(addDays(today, index - 6)));
  return (
    <View role="group" aria-label={t('today.lastSevenDays')} style={styles.week}>
      {days.map(({ date, status, spoken }) => (
        <Column key={date} gap="xs" centered accessible role="img" aria-label={spoken}>
          <View
            style={[
              styles.day,
              status === 'prayed' && styles.prayed,
              date === today && styles.today,
            ]}
          >
            {status === 'prayed' && <Icon name="check-bold" size={16} tone="accent" />}
            {status === 'graced' && <Icon name="feather" size={16} tone="onAccent" />}
            {status === 'missed' && <Icon name="minus" size={14} tone="onAccent" />}
          </View>
          <AppText variant="tiny" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'shortWeekday')}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

export function StreakHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { current } = useDeferredSelector(selectStreak);
  return (
    <HeroCard>
      <HeroFigure
        icon={<Flame size={32} color={colors.onAccent} />}
        label={t('today.currentStreak')}
        figure={t('common.days', { count: current })}
      />
      <LastSevenDays />
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: withOpacity(colors.onAccent, 0.3),
  },
  prayed: { backgroundColor: colors.onAccent, borderColor: colors.onAccent },
  today: { borderColor: colors.onAccent },
}));
