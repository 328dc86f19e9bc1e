import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import { placeOfferDeclined } from '../../../../libs/redux/times/timesSlice';

/** Alerts are on, and this phone has no place to time them by. */
export function NoPlaceOffer() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <OfferCard
      icon="map-marker-outline"
      title={t('times.noPlace.title')}
      body={t('times.noPlace.body')}
    >
      <Button
        compact
        kind="secondary"
        label={t('times.noPlace.set')}
        onPress={() => navigate('Location')}
      />
      <Button
        compact
        kind="quiet"
        label={t('times.noPlace.decline')}
        onPress={() => dispatch(placeOfferDeclined())}
      />
    </OfferCard>
  );
}
