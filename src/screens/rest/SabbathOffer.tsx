import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import { notify } from '../../../libs/redux/core/notices';
import { restOnSabbath } from '../../../libs/redux/rest/changes';

export function SabbathOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function accept() {
    dispatch(restOnSabbath(true));
    dispatch(notify({ text: 'rest.offer.set', tone: 'success' }));
  }

  return (
    <OfferCard icon="candle" title={t('rest.offer.title')} body={t('rest.offer.body')}>
      <Button compact kind="secondary" label={t('rest.offer.accept')} onPress={accept} />
      <Button
        compact
        kind="quiet"
        label={t('reminders.decline')}
        onPress={() => dispatch(restOnSabbath(false))}
      />
    </OfferCard>
  );
}
