import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, InlineError, PromptCard } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useAnnouncement } from '../../../libs/core/useAnnouncement';
import { useAttempt } from '../../../libs/core/useAttempt';
import { selectLocationObstacle } from '../../../libs/redux/times/accessSlice';
import {
  chooseCity,
  enableLocation,
  selectIsLocating,
  selectSavedCity,
} from '../../../libs/redux/times/place';

/** Asks for the location permission, and shows why if the location is unavailable. */
export function EnableLocationButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const obstacle = useAppSelector(selectLocationObstacle);
  const locating = useAppSelector(selectIsLocating);
  const [asked, setAsked] = useState(false);
  const enable = useAttempt(() => dispatch(enableLocation()).then(() => setAsked(true)));
  // The permission also reads "denied" before it has been requested.
  const note =
    obstacle && (asked || obstacle !== 'denied') ? t(`times.place.obstacles.${obstacle}`) : null;
  useAnnouncement(asked ? note : null);
  return (
    <>
      {note && (
        <AppText variant="caption" tone="warning" centered>
          {note}
        </AppText>
      )}
      <InlineError message={enable.error} />
      <Button
        icon="crosshairs-gps"
        label={t('times.place.enable')}
        onPress={enable.run}
        busy={enable.busy || locating}
      />
    </>
  );
}

export function EnterCityButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="magnify"
      label={t('times.place.enterCity')}
      onPress={() => navigate('CitySearch')}
    />
  );
}

/** Asks the member to set a location. `body` says what it is needed for. */
export function PlacePrompt({ body }: { body: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const earlierCity = useAppSelector(selectSavedCity);
  return (
    <PromptCard icon="map-marker-outline" title={t('times.place.promptTitle')} body={body}>
      <EnableLocationButton />
      <EnterCityButton />
      {earlierCity && (
        <Button
          kind="quiet"
          label={t('times.place.useAgain', { place: earlierCity.name })}
          onPress={() => dispatch(chooseCity(earlierCity))}
        />
      )}
    </PromptCard>
  );
}
