import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, PromptCard } from '../../../libs/components';
import { EnableLocation } from './EnableLocation';

/** Stands where something needs a place and there is none. `body` says what it is needed for. */
export function PlacePrompt({ body }: { body: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PromptCard icon="map-marker-outline" title={t('times.place.promptTitle')} body={body}>
      <EnableLocation />
      <Button
        kind="secondary"
        icon="magnify"
        label={t('times.place.enterCity')}
        onPress={() => navigate('CitySearch')}
      />
    </PromptCard>
  );
}
