import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, RowGroup } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { localDateAt, monthOf } from '../../../libs/domain/localDate';
import { isGraceSpent } from '../../../libs/domain/premium/grace';
import type { Subscription } from '../../../libs/domain/premium/subscription';
import { formatDate } from '../../../libs/localization/formats';
import { selectIsPremium, selectMember, selectToday } from '../../../libs/redux/member/selectors';
import { checkOutdated, selectSubscription } from '../../../libs/redux/premium/premiumSlice';
import { selectHistory } from '../../../libs/redux/streak/selectors';
import { RestoreButton } from './RestoreButton';

/** Once Premium has run out, an "active" status from the app store is stale and is ignored. */
function subscriptionStateOf(status: Subscription['status'] | undefined, isPremium: boolean) {
  if (isPremium) {
    return status ?? 'until';
  }
  return status === 'past_due' ? 'onHold' : 'expired';
}

function GraceRow() {
  const { t } = useTranslation();
  const spent = isGraceSpent(useAppSelector(selectHistory), monthOf(useAppSelector(selectToday)));
  return (
    <ListRow
      icon="feather"
      title={t('premium.settings.grace')}
      description={t(spent ? 'premium.settings.graceSpent' : 'premium.settings.graceReady')}
    />
  );
}

export function PremiumGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { premiumUntil, timeZone } = useAppSelector(selectMember);
  const isPremium = useAppSelector(selectIsPremium);
  const subscription = useAppSelector(selectSubscription);
  return (
    <Column>
      <RowGroup title={t('premium.name')}>
        {premiumUntil !== null && (
          <ListRow
            icon="star-four-points"
            hue="amber"
            title={
              subscription
                ? t('premium.settings.plan', { plan: t(`premium.plans.${subscription.plan}`) })
                : t('premium.name')
            }
            description={t(
              `premium.settings.${subscriptionStateOf(subscription?.status, isPremium)}`,
              {
                date: formatDate(localDateAt(premiumUntil, timeZone), 'dayMonthYear'),
              },
            )}
          />
        )}
        {isPremium ? (
          <GraceRow />
        ) : (
          <ListRow
            icon="creation"
            hue="amber"
            title={t('premium.settings.offer')}
            description={t('premium.settings.offerBody')}
            onPress={() => navigation.navigate('Paywall', { benefit: 'grace' })}
          />
        )}
        {premiumUntil !== null && (
          <ListRow
            icon="storefront-outline"
            hue="blue"
            title={t('premium.settings.manage')}
            description={t('premium.settings.manageBody')}
            onPress={() => {
              dispatch(checkOutdated());
              billing.openManagement();
            }}
          />
        )}
      </RowGroup>
      <RestoreButton />
    </Column>
  );
}
