import { useTranslation } from 'react-i18next';
import { OfflineBanner, Screen, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useUnhurriedSelector } from '../../../libs/core/useUnhurriedSelector';
import {
  selectHistoryKnown,
  selectPrayedToday,
  selectUnsentHolds,
} from '../../../libs/redux/practice/history';
import { selectOnline } from '../../../libs/redux/statusSlice';
import { AddReflectionButton } from './AddReflectionButton';
import { GraceNote } from './GraceNote';
import { Greeting } from './Greeting';
import { HoldPanel } from './HoldPanel';
import { NextPrayerTile } from './NextPrayerTile';
import { QuoteCard } from './QuoteCard';
import { StreakHero } from './StreakHero';
import { Totals } from './Totals';
import { ZoneOfferCard } from './ZoneOfferCard';

// It stands below the ring, so that losing signal never moves the button under a finger.
function OfflineNote() {
  const { t } = useTranslation();
  const unsent = useUnhurriedSelector(selectUnsentHolds);
  const done = useUnhurriedSelector(selectPrayedToday);
  if (useAppSelector(selectOnline) || (done && !unsent)) {
    return null;
  }
  return (
    <OfflineBanner body={unsent ? t('today.unsent', { count: unsent }) : t('today.offline')} />
  );
}

export function TodayScreen() {
  const known = useAppSelector(selectHistoryKnown);
  return (
    <Screen wash>
      <Greeting />
      <ZoneOfferCard />
      {known ? <StreakHero /> : <SkeletonCard lines={5} />}
      <HoldPanel>
        <AddReflectionButton />
      </HoldPanel>
      <GraceNote />
      <OfflineNote />
      <NextPrayerTile />
      <QuoteCard />
      {known && <Totals />}
    </Screen>
  );
}
