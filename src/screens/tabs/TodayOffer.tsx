import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { useTapGuard } from '../../../libs/core/useTapGuard';
import { selectSignInNote } from '../../../libs/redux/account/signInSlice';
import type { RootState } from '../../../libs/redux/core/types';
import { selectDrafts } from '../../../libs/redux/journal/selectors';
import { selectActivityOfferDue } from '../../../libs/redux/reminders/activity';
import { selectReminderOfferDue } from '../../../libs/redux/reminders/selectors';
import { selectSabbathOfferDue } from '../../../libs/redux/rest/selectors';
import { selectHasMilestone } from '../../../libs/redux/streak/rewardSlice';
import { selectZoneOffer } from '../../../libs/redux/streak/selectors';
import { selectResetOfferDue } from '../../../libs/redux/times/offsets';
import { selectNoPlaceOfferDue } from '../../../libs/redux/times/place';
import { selectPlaceLeftBehind } from '../../../libs/redux/times/travel';
import { SignInNote } from '../account/settings/SignInNote';
import { InterruptedDraft } from '../journal/InterruptedDraft';
import { ActivityOffer } from '../reminders/ActivityOffer';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { SabbathOffer } from '../rest/SabbathOffer';
import { PlaceOffer } from '../shared/PlaceOffer';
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
  // The day's date depends on it.
  { isDue: selectZoneOffer, Card: ZoneOfferCard },
  { isDue: selectPlaceLeftBehind, Card: PlaceOffer },
  { isDue: selectNoPlaceOfferDue, Card: NoPlaceOffer },
  { isDue: selectResetOfferDue, Card: ResetOffer },
  { isDue: state => selectDrafts(state).length, Card: InterruptedDraft },
  { isDue: selectSabbathOfferDue, Card: SabbathOffer },
  { isDue: selectReminderOfferDue, Card: ReminderOffer },
  { isDue: selectActivityOfferDue, Card: ActivityOffer },
  // Last, because an address may stay unconfirmed for good.
  { isDue: selectSignInNote, Card: SignInNote },
];

const selectOffer = (state: RootState) =>
  selectHasMilestone(state) ? undefined : OFFERS.find(offer => offer.isDue(state));

/** Today asks one thing at a time, and nothing beside a milestone. */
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
