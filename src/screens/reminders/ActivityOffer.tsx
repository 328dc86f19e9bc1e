import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import { switchActivityNotifications } from '../../../libs/redux/reminders/choices';
import { useAcceptOffer } from './useAcceptOffer';

export function ActivityOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accept = useAcceptOffer('reminders.activity.offer.set');
  return (
    <OfferCard
      icon="hand-heart-outline"
      title={t('reminders.activity.offer.title')}
      body={t('reminders.activity.offer.body')}
    >
      <Button
        compact
        kind="secondary"
        label={t('reminders.activity.offer.accept')}
        onPress={() => accept(switchActivityNotifications(true))}
      />
      <Button
        compact
        kind="quiet"
        label={t('reminders.decline')}
        onPress={() => dispatch(switchActivityNotifications(false))}
      />
    </OfferCard>
  );
}
