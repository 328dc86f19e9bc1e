import { useTranslation } from 'react-i18next';
import { AppText, Banner, RowGroup, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { utcOffsetMinutesAt } from '../../../../libs/domain/localDate';
import type { Tradition } from '../../../../libs/domain/member';
import { isByCustom } from '../../../../libs/domain/schedule/customaryHours';
import type { Place } from '../../../../libs/domain/times/place';
import { placeName } from '../../../../libs/localization/places';
import { selectNow, selectPhoneTimeZone } from '../../../../libs/redux/core/statusSlice';
import { selectMomentsToday } from '../../../../libs/redux/times/day';
import { selectSchedule } from '../../../../libs/redux/times/observance';
import { selectPlace } from '../../../../libs/redux/times/place';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { MethodRow } from '../calculation/MethodRow';
import { ResetOffer } from '../calculation/ResetOffer';
import { useMosquesNote } from '../calculation/useMosquesNote';
import { HijriRow } from '../observance/HijriRow';
import { ScheduleRow } from '../observance/ScheduleRow';
import { CountdownHero } from './CountdownHero';
import { PlaceCard } from './PlaceCard';
import { TimeTiles } from './TimeTiles';
import { ZmanimList } from './ZmanimList';

function OtherClockNote({ place }: { place: Place }) {
  const { timeZone } = place;
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const now = useAppSelector(selectNow);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  return utcOffsetMinutesAt(now, timeZone) === utcOffsetMinutesAt(now, phoneZone) ? null : (
    <Banner
      icon="web-clock"
      title={t('times.otherClock.title', {
        time: formatTime(now, timeZone),
        place: placeName(place),
      })}
      body={t('times.otherClock.body')}
    />
  );
}

function Day({ tradition }: { tradition: Tradition }) {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  const moments = useAppSelector(state => selectMomentsToday(state, tradition));
  const mosquesNote = useMosquesNote();
  if (!place) {
    return <PlacePrompt body={t('times.needsPlace')} />;
  }
  return (
    <>
      <PlaceCard place={place} tradition={tradition} />
      {tradition === 'islam' && <ResetOffer />}
      <CountdownHero tradition={tradition} />
      {moments.some(moment => moment.estimated) && (
        <Banner
          icon="approximately-equal"
          tone="warning"
          title={t('times.estimate.title')}
          body={t(tradition === 'judaism' ? 'traditions.noNightfall' : 'times.estimate.body')}
        />
      )}
      <TimeTiles tradition={tradition} timeZone={place.timeZone} />
      <OtherClockNote place={place} />
      {isByCustom(tradition) && (
        <AppText variant="caption" tone="muted" centered>
          {t('traditions.notes.custom')}
        </AppText>
      )}
      {tradition === 'judaism' && <ZmanimList place={place} />}
      {tradition === 'islam' && (
        <RowGroup footnote={mosquesNote}>
          <HijriRow />
          <MethodRow />
        </RowGroup>
      )}
    </>
  );
}

/** The five prayers, for anyone. */
export function PrayerTimesScreen() {
  return (
    <Screen>
      <Day tradition="islam" />
    </Screen>
  );
}

/** The schedule that the member follows. */
export function HoursScreen() {
  return (
    <Screen>
      <Day tradition={useAppSelector(selectSchedule)} />
      <RowGroup>
        <ScheduleRow />
      </RowGroup>
      <PrayerSettingsPending />
    </Screen>
  );
}
