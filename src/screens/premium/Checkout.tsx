import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import {
  AppText,
  Button,
  Column,
  Icon,
  InlineError,
  Row,
  Touchable,
} from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import type { PlanId } from '../../../libs/domain/premium/subscription';
import { formatList } from '../../../libs/localization/formats';
import type { Plan } from '../../../libs/ports/premium';
import { subscribe } from '../../../libs/redux/premium/purchases';
import { PURCHASE_ERRORS } from './purchaseErrors';

export function Checkout({ plans }: { plans: Plan[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [chosenId, setChosenId] = useState<PlanId>();
  const purchase = useAttempt((plan: PlanId) => dispatch(subscribe(plan)), PURCHASE_ERRORS);
  const chosen = plans.find(plan => plan.id === chosenId) ?? plans[0];
  const priceOf = ({ price, period }: Plan) => t(`premium.price.${period}`, { price });
  if (!chosen) {
    return null;
  }
  return (
    <Column gap="md">
      <Row gap="md" role="radiogroup" aria-label={t('premium.choosePlan')}>
        {plans.map(plan => (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={plan === chosen}
            label={formatList([t(`premium.plans.${plan.id}`), priceOf(plan)], 'comma')}
            onPress={() => setChosenId(plan.id)}
            style={[styles.plan, plan === chosen && styles.chosen]}
          >
            <Row>
              <Icon
                name={plan === chosen ? 'check-circle' : 'circle-outline'}
                tone={plan === chosen ? 'accent' : 'muted'}
              />
              <AppText variant="row">{t(`premium.plans.${plan.id}`)}</AppText>
            </Row>
            <AppText>{priceOf(plan)}</AppText>
          </Touchable>
        ))}
      </Row>
      <InlineError message={purchase.error} />
      <Button
        label={t('premium.subscribe', { price: priceOf(chosen) })}
        onPress={() => purchase.run(chosen.id)}
        busy={purchase.busy}
      />
      <AppText variant="caption" tone="muted" centered>
        {t('premium.renewalTerms', { price: priceOf(chosen) })}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plan: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
}));
