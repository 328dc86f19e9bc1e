import { Column, Row, Screen } from '../../../libs/components';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { selectPrayedToday } from '../../../libs/redux/streak/selectors';
import { SignInNote } from '../account/settings/SignInNote';
import { QuoteCard } from '../content/QuoteCard';
import { AddReflectionButton } from '../journal/AddReflectionButton';
import { InterruptedDraft } from '../journal/InterruptedDraft';
import { PrayNowButton } from '../pray/entries';
import { GraceBanner } from '../premium/GraceBanner';
import { RestBanner } from '../shared/RestBanner';
import { HoldPanel } from '../streak/hold/HoldPanel';
import { OfflineHoldBanner } from '../streak/OfflineHoldBanner';
import { useTodayScroll } from '../streak/useTodayScroll';
import { WeekStrip } from '../streak/WeekStrip';
import { NextPrayerTile } from '../times/NextPrayerTile';
import { Greeting } from './Greeting';
import { TodayOffer } from './TodayOffer';

function ReflectionOffer() {
  return useDeferredSelector(selectPrayedToday) ? <AddReflectionButton /> : null;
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
      <Column gap="sm" centered>
        <ReflectionOffer />
        <Row centered wrap>
          <PrayNowButton />
        </Row>
      </Column>
      <RestBanner />
      <GraceBanner />
      <OfflineHoldBanner />
      <InterruptedDraft />
      <TodayOffer />
      <SignInNote />
      <NextPrayerTile />
      <QuoteCard />
    </Screen>
  );
}
