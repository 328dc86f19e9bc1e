import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { placeName, zoneName } from '../../../libs/localization/places';
import { selectPhoneTimeZone } from '../../../libs/redux/core/statusSlice';
import { confirmPlace } from '../../../libs/redux/times/place';
import { selectPlaceLeftBehind } from '../../../libs/redux/times/travel';

/** Offers to update a place that the phone seems to have left. */
export function PlaceOffer() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlaceLeftBehind);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  if (!place) {
    return null;
  }
  const names = { place: placeName(place), zone: zoneName(phoneZone) };
  return (
    <OfferCard
      icon="map-marker-outline"
      title={t('times.travel.title', names)}
      body={t('times.travel.body', names)}
    >
      <Button
        compact
        kind="secondary"
        label={t('times.travel.update')}
        onPress={() => navigate('Location')}
      />
      <Button
        compact
        kind="quiet"
        label={t('times.travel.keep')}
        onPress={() => dispatch(confirmPlace())}
      />
    </OfferCard>
  );
}
