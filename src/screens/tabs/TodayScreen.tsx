import { useDeferredValue, type PropsWithChildren } from 'react';
import { Column, Screen } from '../../../libs/components';
import { QuoteCard } from '../content/QuoteCard';
import { PrayNowButton } from '../pray/entries';
import { GraceBanner } from '../premium/GraceBanner';
import { PauseBanner } from '../shared/PauseBanner';
import { PrayerListButton } from '../requests/PrayerListButton';
import { HoldPanel } from '../streak/hold/HoldPanel';
import { MilestoneCard } from '../streak/MilestoneCard';
import { OfflineHoldBanner } from '../streak/OfflineHoldBanner';
import { useTodayScroll } from '../streak/useTodayScroll';
import { WeekStrip } from '../streak/WeekStrip';
import { NextPrayerTile } from '../times/NextPrayerTile';
import { Greeting } from './Greeting';
import { TodayActions } from './TodayActions';
import { TodayOffer } from './TodayOffer';

/** At launch, the streak and the ring do not wait for what lies below them. */
function DrawnNext({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}

/** Whatever comes and goes lies below the ring, so that it never moves under a finger. */
export function TodayScreen() {
  const { scrollRef, onHeroLayout } = useTodayScroll();
  return (
    <Screen wash scrollRef={scrollRef}>
      <Column gap="lg" onLayout={onHeroLayout}>
        <Greeting />
        <WeekStrip />
        <HoldPanel />
      </Column>
      <DrawnNext>
        <TodayActions>
          <PrayNowButton />
          <PrayerListButton />
        </TodayActions>
        <MilestoneCard />
        <NextPrayerTile />
        <PauseBanner />
        <GraceBanner />
        <OfflineHoldBanner />
        <TodayOffer />
        <QuoteCard />
      </DrawnNext>
    </Screen>
  );
}
