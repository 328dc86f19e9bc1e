import { useTranslation } from 'react-i18next';
import { AppText, Card, Row, TintedIcon, ZoneQuestion } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { zoneName } from '../../../libs/localization/places';
import { zoneDeclined } from '../../../libs/redux/member/memberSlice';
import { updateMember } from '../../../libs/redux/member/updateMember';
import { selectZoneOffer } from '../../../libs/redux/streak/selectors';

/** Offers to switch when the phone's time zone differs from the profile's. It never switches by itself. */
export function ZoneOfferCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offer = useAppSelector(selectZoneOffer);
  if (!offer) {
    return null;
  }
  return (
    <Card tile>
      <Row gap="md">
        <TintedIcon icon="airplane" />
        <AppText variant="row" role="heading">
          {t('today.zone.title', { to: zoneName(offer.to) })}
        </AppText>
      </Row>
      <ZoneQuestion
        offer={offer}
        onSwitch={() => dispatch(updateMember({ timeZone: offer.to }))}
        onKeep={() => dispatch(zoneDeclined(offer.to))}
      />
    </Card>
  );
}
