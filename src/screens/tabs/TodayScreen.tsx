import { Screen, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectHistoryKnown } from '../../../libs/redux/streak/selectors';
import { QuoteCard } from '../content/QuoteCard';
import { AddReflectionButton } from '../journal/AddReflectionButton';
import { GraceBanner } from '../premium/GraceBanner';
import { HoldPanel } from '../streak/hold/HoldPanel';
import { OfflineHoldBanner } from '../streak/OfflineHoldBanner';
import { StreakHero } from '../streak/StreakHero';
import { Totals } from '../streak/Totals';
import { ZoneOfferCard } from '../streak/ZoneOfferCard';
import { NextPrayerTile } from '../times/NextPrayerTile';
import { Greeting } from './Greeting';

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
      <GraceBanner />
      {/* Below the ring, so that going offline never moves it under a finger. */}
      <OfflineHoldBanner />
      <NextPrayerTile />
      <QuoteCard />
      {known && <Totals />}
    </Screen>
  );
}
