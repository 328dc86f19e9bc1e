import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row } from '../../../../libs/components';
import type { HolyDay } from '../../../../libs/domain/holyDays';
import { daysBetween, type LocalDate } from '../../../../libs/domain/localDate';
import { useHolyDayWords } from './useHolyDayWords';

function nearnessOf({ date, lastDate, begins }: HolyDay, daysAway: number) {
  if (daysAway > 0) {
    return daysAway === 1 ? 'tomorrow' : 'inDays';
  }
  if (date < lastDate) {
    return 'now';
  }
  return begins === 'night' ? 'tonight' : 'today';
}

export function HolyDayCard({ day, today }: { day: HolyDay; today: LocalDate }) {
  const { t } = useTranslation();
  const { name, about, dates, varies } = useHolyDayWords(day);
  const count = daysBetween(today, day.date);
  return (
    <Card tile accessible role="listitem">
      <Column>
        <Row wrap style={styles.heading}>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" tone="accent">
            {t(`holyDays.when.${nearnessOf(day, count)}`, { count })}
          </AppText>
        </Row>
        <AppText variant="caption" tone="muted">
          {dates}
        </AppText>
      </Column>
      <AppText>{about}</AppText>
      {varies && (
        <AppText variant="caption" tone="muted">
          {varies}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
