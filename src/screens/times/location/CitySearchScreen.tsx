import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  PromptCard,
  RowGroup,
  Screen,
  SearchField,
  TintedIcon,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { LONGEST_CITY_QUERY, type City } from '../../../../libs/domain/times/place';
import { zoneCity } from '../../../../libs/domain/travel';
import { countryName, placeName } from '../../../../libs/localization/places';
import { formatList } from '../../../../libs/localization/formats';
import { selectPhoneTimeZone } from '../../../../libs/redux/core/statusSlice';
import { chooseCity } from '../../../../libs/redux/times/place';

export function CitySearchScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { cities } = useServices();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  // Null at first, so that the screen opens before the list is loaded.
  const query = useDeferredValue(typed.trimStart(), null);
  const found = useMemo(() => {
    if (query === '') {
      return cities
        .search(zoneCity(phoneZone), phoneZone)
        .filter(city => city.timeZone === phoneZone)
        .slice(0, 1);
    }
    return query ? cities.search(query, phoneZone) : [];
  }, [cities, query, phoneZone]);
  const notFound = !!query && found.length === 0;
  useAnnouncement(notFound ? t('times.search.notFound') : null);

  function pick(city: City | undefined) {
    if (city) {
      dispatch(chooseCity(city));
      goBack();
    }
  }

  return (
    <Screen>
      <SearchField
        label={t('times.search.label')}
        hint={typed ? undefined : t('times.search.hint')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => pick(cities.search(typed, phoneZone)[0])}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={LONGEST_CITY_QUERY}
        clearLabel={t('times.search.clear')}
      />
      {notFound && (
        <PromptCard
          icon="map-search-outline"
          title={t('times.search.notFound')}
          body={t('times.search.notFoundBody')}
        />
      )}
      {found.length > 0 && (
        <RowGroup title={query ? undefined : t('times.search.suggested')}>
          {found.map(city => (
            <ListRow
              key={city.id}
              leading={<TintedIcon icon="map-marker-outline" />}
              title={placeName(city)}
              description={formatList(
                [city.county || city.region, countryName(city.country)],
                'comma',
              )}
              onPress={() => pick(city)}
            />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" tone="muted" centered>
        {t('times.search.credit')}
      </AppText>
    </Screen>
  );
}
