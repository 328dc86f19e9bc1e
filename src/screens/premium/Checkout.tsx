import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import {
  AppText,
  Banner,
  Button,
  Column,
  Icon,
  InlineError,
  Row,
  Touchable,
} from '../../../libs/components';
import { yearlySaving } from '../../../libs/domain/premium/saving';
import { PLANS, type PlanId } from '../../../libs/domain/premium/subscription';
import { formatList } from '../../../libs/localization/formats';
import type { Plan } from '../../../libs/ports/premium';
import type { usePurchase } from './usePurchase';

interface Props {
  plans: Plan[];
  purchase: ReturnType<typeof usePurchase>;
}

export function Checkout({ plans, purchase }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenId, setChosenId] = useState<PlanId>();
  const [monthly, yearly] = PLANS.map(id => plans.find(plan => plan.id === id));
  const percent = monthly && yearly ? yearlySaving(monthly.amount, yearly.amount) : 0;
  const savingOf = (plan: Plan) =>
    plan === yearly && percent > 0 && t('premium.saving', { percent });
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
            label={formatList(
              [t(`premium.plans.${plan.id}`), priceOf(plan), savingOf(plan)],
              'comma',
            )}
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
            {savingOf(plan) && (
              <AppText variant="label" tone="accent">
                {savingOf(plan)}
              </AppText>
            )}
          </Touchable>
        ))}
      </Row>
      {purchase.awaitsApproval && (
        <Banner
          icon="timer-sand"
          title={t('premium.pendingTitle')}
          body={t('premium.errors.purchasePending')}
        />
      )}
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
