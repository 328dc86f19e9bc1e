import { useTranslation } from 'react-i18next';
import { PromptCard } from '../../../libs/components';
import { EnableLocation } from './EnableLocation';
import { EnterCity } from './EnterCity';

/** Stands where something needs a place and there is none. `body` says what it is needed for. */
export function PlacePrompt({ body }: { body: string }) {
  const { t } = useTranslation();
  return (
    <PromptCard icon="map-marker-outline" title={t('times.place.promptTitle')} body={body}>
      <EnableLocation />
      <EnterCity />
    </PromptCard>
  );
}
