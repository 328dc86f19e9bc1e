import { Row, Screen, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectHistoryKnown } from '../../../libs/redux/streak/selectors';
import { QuoteCard } from '../content/QuoteCard';
import { AddReflectionButton } from '../journal/AddReflectionButton';
import { GraceBanner } from '../premium/GraceBanner';
import { HoldPanel } from '../streak/hold/HoldPanel';
import { OfflineHoldBanner } from '../streak/OfflineHoldBanner';
import { StreakHero } from '../streak/StreakHero';
import { Totals } from '../streak/Totals';
import { NextPrayerTile } from '../times/NextPrayerTile';
import { Greeting } from './Greeting';
import { TodayOffer } from './TodayOffer';

/** Whatever comes and goes lies below the ring, so that it never moves under a finger. */
export function TodayScreen() {
  const known = useAppSelector(selectHistoryKnown);
  return (
    <Screen wash>
      <Greeting />
      <HoldPanel>
        <AddReflectionButton />
      </HoldPanel>
      <Row centered wrap>
        {/* The ways to pray. */}
      </Row>
      <GraceBanner />
      <OfflineHoldBanner />
      <TodayOffer />
      <NextPrayerTile />
      <QuoteCard />
      {known ? <StreakHero /> : <SkeletonCard lines={5} />}
      {known && <Totals />}
    </Screen>
  );
}
