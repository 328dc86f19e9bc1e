import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column, Icon, ListRow, Row, RowGroup } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { HolyDay } from '../../../../libs/domain/holyDays';
import { datesOfMonth, type LocalDate, type Month } from '../../../../libs/domain/localDate';
import { formatList } from '../../../../libs/localization/formats';
import { selectHolyDaysByMonth } from '../../../../libs/redux/times/holyDays';
import { useHolyDayWords } from './useHolyDayWords';

function HolyDayRow({ day }: { day: HolyDay }) {
  const { name, about, dates, varies } = useHolyDayWords(day);
  return (
    <Row gap="md" accessible style={styles.row}>
      <Icon name="star-four-points" tone="warning" />
      <Column fill>
        <AppText variant="row">{name}</AppText>
        <AppText variant="caption" tone="accent">
          {dates}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatList([about, varies], 'space')}
        </AppText>
      </Column>
    </Row>
  );
}

/** A season is marked on its first day alone, or Lent would star a whole month. */
const isMarkedOn = (date: LocalDate, day: HolyDay) =>
  day.date <= date && date <= (day.season ? day.date : day.lastDate);

/** The Calendar's stars, and the list that explains them. */
export function useCalendarHolyDays() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const daysOf = useAppSelector(selectHolyDaysByMonth);
  if (!daysOf) {
    return {};
  }
  const namesOn = (date: LocalDate, days: HolyDay[]) =>
    days.map(day => isMarkedOn(date, day) && t(`holyDays.days.${day.id}.name`));
  return {
    marksOf: (month: Month) =>
      Object.fromEntries(
        datesOfMonth(month).map(date => [date, formatList(namesOn(date, daysOf(month)), 'comma')]),
      ),
    footer: (month: Month) => (
      <RowGroup title={t('holyDays.show')}>
        {daysOf(month).map(day => (
          <HolyDayRow key={day.id + day.date} day={day} />
        ))}
        <ListRow title={t('holyDays.all')} tone="accent" onPress={() => navigate('HolyDays')} />
      </RowGroup>
    ),
  };
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.md },
});
