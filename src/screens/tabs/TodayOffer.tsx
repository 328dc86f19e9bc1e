import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { useTapGuard } from '../../../libs/core/useTapGuard';
import type { RootState } from '../../../libs/redux/core/types';
import { selectDrafts } from '../../../libs/redux/journal/selectors';
import { selectActivityOfferDue } from '../../../libs/redux/reminders/activity';
import { selectReminderOfferDue } from '../../../libs/redux/reminders/selectors';
import { selectHasMilestone } from '../../../libs/redux/streak/rewardSlice';
import { selectZoneOffer } from '../../../libs/redux/streak/selectors';
import { InterruptedDraft } from '../journal/InterruptedDraft';
import { selectResetOfferDue } from '../../../libs/redux/times/offsets';
import { selectNoPlaceOfferDue } from '../../../libs/redux/times/place';
import { selectPlaceLeftBehind } from '../../../libs/redux/times/travel';
import { ActivityOffer } from '../reminders/ActivityOffer';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { PlaceOffer } from '../shared/PlaceOffer';
import { MilestoneCard } from '../streak/MilestoneCard';
import { ZoneOfferCard } from '../streak/ZoneOfferCard';
import { ResetOffer } from '../times/calculation/ResetOffer';
import { NoPlaceOffer } from '../times/location/NoPlaceOffer';

interface Offer {
  /** Truthy while the card has something to offer. */
  isDue(state: RootState): unknown;
  Card: ComponentType;
}

/** The most pressing first. */
const OFFERS: Offer[] = [
  { isDue: selectHasMilestone, Card: MilestoneCard },
  // The day's date depends on it.
  { isDue: selectZoneOffer, Card: ZoneOfferCard },
  { isDue: selectPlaceLeftBehind, Card: PlaceOffer },
  { isDue: selectNoPlaceOfferDue, Card: NoPlaceOffer },
  { isDue: selectResetOfferDue, Card: ResetOffer },
  { isDue: state => selectDrafts(state).length, Card: InterruptedDraft },
  { isDue: selectReminderOfferDue, Card: ReminderOffer },
  { isDue: selectActivityOfferDue, Card: ActivityOffer },
];

const selectOffer = (state: RootState) => OFFERS.find(offer => offer.isDue(state));

/** Today asks one thing at a time. The others wait until it is answered. */
export function TodayOffer() {
  const offer = useDeferredSelector(selectOffer);
  // The next card takes this one's place, and a double tap must not answer both.
  const guard = useTapGuard([offer, ...OFFERS.filter(other => other !== offer)]);
  return offer ? (
    <View style={guard}>
      <offer.Card />
    </View>
  ) : null;
}
