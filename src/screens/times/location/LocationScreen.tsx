import { useTranslation } from 'react-i18next';
import { RowGroup, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectPlace, selectPlaceSource } from '../../../../libs/redux/times/place';
import { EnableLocationButton, EnterCityButton, PlacePrompt } from '../../shared/PlacePrompt';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { ForgetButton } from './ForgetButton';
import { PlaceRow } from './PlaceRow';

export function LocationScreen() {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  const source = useAppSelector(selectPlaceSource);
  return (
    <Screen>
      {place ? (
        <>
          <RowGroup footnote={t('times.place.privacy')}>
            <PlaceRow place={place} fixed />
          </RowGroup>
          {source !== 'fromPhone' && <EnableLocationButton />}
          <EnterCityButton />
          <ForgetButton />
        </>
      ) : (
        <PlacePrompt body={t('times.place.promptBody')} />
      )}
      <PrayerSettingsPending />
    </Screen>
  );
}
