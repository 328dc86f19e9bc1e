import { useTranslation } from 'react-i18next';
import { Button, Column, InlineError } from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import { restorePurchases } from '../../../libs/redux/premium/purchases';
import { PURCHASE_ERRORS } from './purchaseErrors';

export function RestoreButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restore = useAttempt(() => dispatch(restorePurchases()), PURCHASE_ERRORS);
  return (
    <Column centered>
      <Button
        compact
        kind="quiet"
        label={t('premium.restore')}
        onPress={restore.run}
        busy={restore.busy}
      />
      <InlineError message={restore.error} />
    </Column>
  );
}
