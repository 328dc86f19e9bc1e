import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column, MonthPicker, Screen, usePagePadding } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { addMonths, datesOfMonth, monthOf } from '../../../../libs/domain/localDate';
import type { Tradition } from '../../../../libs/domain/member';
import { isByCustom } from '../../../../libs/domain/schedule/customaryHours';
import type { Circumstances } from '../../../../libs/domain/schedule/moment';
import { timetableRow } from '../../../../libs/domain/schedule/timetable';
import { formatList } from '../../../../libs/localization/formats';
import { placeName } from '../../../../libs/localization/places';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectCircumstances, selectDateAtPlace } from '../../../../libs/redux/times/schedule';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { useOwnDate } from '../prayerTimes/useOwnDate';
import { TimetableDay } from './TimetableDay';

interface Props {
  tradition: Tradition;
  circumstances: Circumstances;
}

function Timetable({ tradition, circumstances }: Props) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const today = useAppSelector(selectDateAtPlace);
  const place = useAppSelector(selectPlace);
  const formatOwnDate = useOwnDate(tradition);
  const [month, setMonth] = useState(monthOf(today));
  const days = useMemo(
    () => datesOfMonth(month).map(date => timetableRow(date, tradition, circumstances)),
    [month, tradition, circumstances],
  );
  const caption = [
    place && placeName(place),
    tradition === 'islam' &&
      t(`times.calculation.methods.${circumstances.calculation.method}.name`),
    isByCustom(tradition) && t('traditions.kinds.custom'),
  ];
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
          {formatList(caption, 'dot')}
        </AppText>
      </Column>
      <FlashList
        key={month}
        tabIndex={0}
        data={days}
        initialScrollIndex={todaysIndex > 0 ? todaysIndex : undefined}
        keyExtractor={day => day.date}
        renderItem={({ item }) => (
          <TimetableDay
            day={item}
            ownDate={formatOwnDate(item.date)}
            timeZone={circumstances.place.timeZone}
            isToday={item.date === today}
          />
        )}
        contentContainerStyle={{ ...padding, paddingTop: space.xs }}
      />
    </Screen>
  );
}

export function TimetableScreen({ route }: StaticScreenProps<{ tradition: Tradition }>) {
  const { t } = useTranslation();
  const circumstances = useAppSelector(selectCircumstances);
  return circumstances ? (
    <Timetable tradition={route.params.tradition} circumstances={circumstances} />
  ) : (
    <Screen>
      <PlacePrompt body={t('times.needsPlace')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.xs, paddingBottom: space.sm } });
