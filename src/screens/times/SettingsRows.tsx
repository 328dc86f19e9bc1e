import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { countryName, placeName } from '../../../libs/localization/places';
import { formatList } from '../../../libs/localization/formats';
import { selectPlace } from '../../../libs/redux/times/place';

export function LocationRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const place = useAppSelector(selectPlace);
  return (
    <ListRow
      icon="map-marker"
      hue="blue"
      title={t('times.place.title')}
      description={
        place
          ? formatList([placeName(place), countryName(place.country)], 'comma')
          : t('times.place.none')
      }
      onPress={() => navigate('Location')}
    />
  );
}
