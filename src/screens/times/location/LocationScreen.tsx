import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { notify } from '../../../../libs/redux/core/notices';
import { forgetPlace, selectPlace, selectPlaceSource } from '../../../../libs/redux/times/place';
import { EnableLocationButton, EnterCityButton, PlacePrompt } from '../../shared/PlacePrompt';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { PlaceRow } from './PlaceRow';

export function LocationScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const source = useAppSelector(selectPlaceSource);

  function forget() {
    dispatch(forgetPlace());
    dispatch(notify({ text: 'times.place.forgotten', tone: 'success' }));
  }

  return (
    <Screen>
      {place ? (
        <>
          <RowGroup footnote={t('times.place.privacy')}>
            <PlaceRow place={place} fixed />
          </RowGroup>
          {source !== 'fromPhone' && <EnableLocationButton />}
          <EnterCityButton />
          <Button kind="quietDanger" label={t('times.place.forget')} onPress={forget} />
        </>
      ) : (
        <PlacePrompt body={t('times.place.promptBody')} />
      )}
      <PrayerSettingsPending />
    </Screen>
  );
}
