import { useTranslation } from 'react-i18next';
import { Banner, RowGroup, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { utcOffsetMinutesAt } from '../../../../libs/domain/localDate';
import type { Place } from '../../../../libs/domain/times/place';
import { selectNow, selectPhoneTimeZone } from '../../../../libs/redux/core/statusSlice';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectTimesToday } from '../../../../libs/redux/times/schedule';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { MethodRow } from '../calculation/MethodRow';
import { CountdownHero } from './CountdownHero';
import { PlaceCard } from './PlaceCard';
import { TimeTiles } from './TimeTiles';

function OtherClockNote({ place: { name, timeZone } }: { place: Place }) {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const now = useAppSelector(selectNow);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  return utcOffsetMinutesAt(now, timeZone) === utcOffsetMinutesAt(now, phoneZone) ? null : (
    <Banner
      icon="web-clock"
      title={t('times.otherClock.title', { time: formatTime(now, timeZone), place: name })}
      body={t('times.otherClock.body')}
    />
  );
}

export function PrayerTimesScreen() {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  const day = useAppSelector(selectTimesToday);
  return (
    <Screen>
      {place && day ? (
        <>
          <PlaceCard place={place} />
          <CountdownHero date={day.date} />
          {day.estimated && (
            <Banner
              icon="approximately-equal"
              tone="warning"
              title={t('times.estimate.title')}
              body={t('times.estimate.body')}
            />
          )}
          <TimeTiles day={day} />
          <OtherClockNote place={place} />
          <RowGroup>
            <MethodRow />
          </RowGroup>
        </>
      ) : (
        <PlacePrompt body={t('times.needsPlace')} />
      )}
    </Screen>
  );
}
