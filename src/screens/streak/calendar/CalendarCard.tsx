import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Button, Card, MonthPicker, Row, Segments } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { calendarRange, daysPrayedIn, monthsOfYear } from '../../../../libs/domain/calendar';
import { monthOf, type LocalDate, type Month } from '../../../../libs/domain/localDate';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { selectHistory } from '../../../../libs/redux/streak/selectors';
import { Legend } from './Legend';
import { GRID_MIN_WIDTH, MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

const VIEWS = ['month', 'year'] as const;

interface Props extends PropsWithChildren {
  /** The dates of a month to star, with the name to speak for each. */
  marksOf?(month: Month): Record<LocalDate, string>;
  /** What ends a month's page, after `children`. */
  footer?(month: Month): ReactNode;
}

/** The member's history, a month or a year at a time. */
export function CalendarCard({ marksOf, footer, children }: Props) {
  const { t } = useTranslation();
  const history = useDeferredSelector(selectHistory);
  const today = useAppSelector(selectToday);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [chosen, setChosen] = useState<Month | null>(null);
  const options = VIEWS.map(value => ({ value, label: t(`calendar.views.${value}`) }));
  const month = chosen ?? monthOf(today);
  const shown = view === 'month' ? [month] : monthsOfYear(month);
  // On the narrowest phones the card extends into the page's padding, so that each day stays a full touch target.
  const spare = (useWindowDimensions().width - 2 * space.lg - GRID_MIN_WIDTH) / 2;
  const fit = {
    marginHorizontal: Math.min(0, spare),
    paddingHorizontal: Math.max(0, Math.min(space.sm, spare)),
  };

  function openMonth(picked: Month) {
    setChosen(picked);
    setView('month');
  }

  return (
    <>
      <Segments
        label={t('calendar.view')}
        options={options}
        value={view}
        onChange={next => setView(next)}
      />
      <Card style={[styles.card, fit]}>
        <MonthPicker {...calendarRange(today)} step={view} month={month} onChange={setChosen} />
        {view === 'month' ? (
          <MonthGrid month={month} occasions={marksOf?.(month)} />
        ) : (
          <YearGrid month={month} onOpen={openMonth} />
        )}
        <AppText variant="label" tone="accent" centered>
          {t('calendar.prayedInMonth', { count: daysPrayedIn(history, shown) })}
        </AppText>
        <Legend withReflections={view === 'month'} />
        {!shown.includes(monthOf(today)) && (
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
      {children}
      {view === 'month' && footer?.(month)}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.lg } });
