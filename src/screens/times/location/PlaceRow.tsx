import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { Place } from '../../../../libs/domain/times/place';
import { countryName, placeName } from '../../../../libs/localization/places';
import { formatList } from '../../../../libs/localization/formats';
import { selectPlaceSource } from '../../../../libs/redux/times/place';

const ICONS = {
  chosen: 'map-marker',
  fromPhone: 'crosshairs-gps',
  lastKnown: 'crosshairs-question',
} as const;

/** The location and its source. Unless `fixed`, a tap opens the Location screen. */
export function PlaceRow({ place, fixed }: { place: Place; fixed?: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const source = useAppSelector(selectPlaceSource);
  const details = [t(`times.place.${source}`), countryName(place.country)];
  const row = {
    icon: ICONS[source],
    title: placeName(place),
    description: formatList(details, 'dot'),
  };
  return fixed ? (
    <ListRow {...row} hue="blue" />
  ) : (
    <ListRow
      {...row}
      hue="blue"
      accessibilityLabel={t('times.place.spoken', {
        place: row.title,
        source: formatList(details, 'comma'),
      })}
      onPress={() => navigate('Location')}
      trailing={
        <AppText variant="label" tone="accent">
          {t('times.place.change')}
        </AppText>
      }
    />
  );
}
