import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  AppText,
  Button,
  Card,
  DayMark,
  MonthPicker,
  Row,
  WrittenDot,
} from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { lastDateOf, logOn } from '../../../../libs/domain/history';
import { datesOfMonth, monthOf, type Month } from '../../../../libs/domain/localDate';
import { selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectJoinedOn, selectToday } from '../../../../libs/redux/member/selectors';
import { selectHistory } from '../../../../libs/redux/streak/selectors';
import { GRID_MIN_WIDTH, MonthGrid } from './MonthGrid';

const LEGEND = ['prayed', 'graced', 'missed'] as const;

const earliest = (...months: Month[]) => months.reduce((a, b) => (a < b ? a : b));
const latest = (...months: Month[]) => months.reduce((a, b) => (a > b ? a : b));

export function MonthCard() {
  const { t } = useTranslation();
  const history = useDeferredSelector(selectHistory);
  const today = useAppSelector(selectToday);
  const joinedOn = useAppSelector(selectJoinedOn);
  const writtenMonths = Object.keys(useAppSelector(selectSummary).months);
  const [chosen, setChosen] = useState<Month | null>(null);
  const months = [today, joinedOn, history.start ?? today, lastDateOf(history) ?? today].map(
    monthOf,
  );
  const [first, last] = [earliest(...months, ...writtenMonths), latest(...months)];
  const month = earliest(last, latest(first, chosen ?? monthOf(today)));
  const prayed = datesOfMonth(month).filter(date => logOn(history, date) === 'prayed').length;
  // On the narrowest phones the card extends into the page's padding, so that each day stays a full touch target.
  const spare = (useWindowDimensions().width - 2 * space.lg - GRID_MIN_WIDTH) / 2;
  const fit = {
    marginHorizontal: Math.min(0, spare),
    paddingHorizontal: Math.max(0, Math.min(space.sm, spare)),
  };
  return (
    <Card style={[styles.card, fit]}>
      <MonthPicker month={month} first={first} last={last} onChange={setChosen} />
      <MonthGrid month={month} />
      <AppText variant="label" tone="accent" centered>
        {t('calendar.prayedInMonth', { count: prayed })}
      </AppText>
      <Row gap="md" centered wrap aria-hidden>
        {LEGEND.map(status => (
          <Row key={status} gap="xs">
            <DayMark status={status} />
            <AppText variant="caption" tone="muted">
              {t(`calendar.status.${status}`)}
            </AppText>
          </Row>
        ))}
        <Row gap="xs">
          <WrittenDot tone="accent" />
          <AppText variant="caption" tone="muted">
            {t('calendar.written')}
          </AppText>
        </Row>
      </Row>
      {month !== monthOf(today) && (
        <Row centered>
          <Button
            compact
            kind="secondary"
            label={t('calendar.thisMonth')}
            onPress={() => setChosen(null)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.lg } });
