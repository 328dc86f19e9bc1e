import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column, MonthPicker, Screen, usePagePadding } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { addMonths, datesOfMonth, monthOf } from '../../../../libs/domain/localDate';
import { prayerTimesOn } from '../../../../libs/domain/prayerTimes';
import type { Place } from '../../../../libs/domain/times/place';
import { formatList } from '../../../../libs/localization/formats';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectCalculation, selectDateAtPlace } from '../../../../libs/redux/times/schedule';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { TimetableDay } from './TimetableDay';

function Timetable({ place }: { place: Place }) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const today = useAppSelector(selectDateAtPlace);
  const calculation = useAppSelector(selectCalculation);
  const [month, setMonth] = useState(monthOf(today));
  const days = useMemo(
    () => datesOfMonth(month).map(date => prayerTimesOn(date, place, calculation)),
    [month, place, calculation],
  );
  const methodName = t(`times.calculation.methods.${calculation.method}.name`);
  const january = `${today.slice(0, 4)}-01`;
  const todaysIndex = days.findIndex(day => day.date === today);
  return (
    <Screen fixed>
      <Column gap="xs" style={styles.header}>
        <MonthPicker
          month={month}
          first={addMonths(january, -12)}
          last={addMonths(january, 23)}
          onChange={setMonth}
        />
        <AppText variant="caption" tone="muted" centered>
          {formatList([place.name, methodName], 'dot')}
        </AppText>
      </Column>
      <FlashList
        key={month}
        tabIndex={0}
        data={days}
        initialScrollIndex={todaysIndex > 0 ? todaysIndex : undefined}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <TimetableDay day={item} isToday={item.date === today} />}
        contentContainerStyle={{ ...padding, paddingTop: space.xs }}
      />
    </Screen>
  );
}

export function TimetableScreen() {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  return place ? (
    <Timetable place={place} />
  ) : (
    <Screen>
      <PlacePrompt body={t('times.needsPlace')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.xs, paddingBottom: space.sm } });
