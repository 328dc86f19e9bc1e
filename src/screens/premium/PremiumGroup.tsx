import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, RowGroup } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { localDateAt, monthOf } from '../../../libs/domain/localDate';
import { isGraceKept, isGraceSpent } from '../../../libs/domain/premium/grace';
import { formatDate } from '../../../libs/localization/formats';
import { selectNow } from '../../../libs/redux/core/statusSlice';
import type { RootState } from '../../../libs/redux/core/types';
import { selectIsPremium, selectMember, selectToday } from '../../../libs/redux/member/selectors';
import {
  checkOutdated,
  selectIsConfirming,
  selectSubscription,
} from '../../../libs/redux/premium/premiumSlice';
import { selectHistory } from '../../../libs/redux/streak/selectors';
import { ConfirmingCard } from './ConfirmingCard';
import { RestoreButton } from './RestoreButton';

function selectStanding(state: RootState) {
  const subscription = selectSubscription(state);
  // Once Premium has run out, an "active" status from the app store is stale and is ignored.
  if (!selectIsPremium(state)) {
    return subscription?.status === 'past_due' ? 'onHold' : 'expired';
  }
  if (subscription?.status === 'active') {
    return subscription.currentPeriodEnd > selectNow(state) ? 'active' : 'renewing';
  }
  const { premiumUntil, grantedUntil } = selectMember(state);
  return subscription && premiumUntil !== grantedUntil ? subscription.status : 'until';
}

function PlanRow({ premiumUntil }: { premiumUntil: number }) {
  const { t } = useTranslation();
  const { timeZone } = useAppSelector(selectMember);
  const subscription = useAppSelector(selectSubscription);
  const standing = useAppSelector(selectStanding);
  // A plan renews before its Premium would end.
  const time = subscription && standing === 'active' ? subscription.currentPeriodEnd : premiumUntil;
  return (
    <ListRow
      icon="star-four-points"
      hue="amber"
      title={
        subscription && standing !== 'until'
          ? t('premium.settings.plan', { plan: t(`premium.plans.${subscription.plan}`) })
          : t('premium.name')
      }
      description={t(`premium.settings.${standing}`, {
        date: formatDate(localDateAt(time, timeZone), 'dayMonthYear'),
      })}
    />
  );
}

function GraceRow() {
  const { t } = useTranslation();
  const history = useAppSelector(selectHistory);
  const month = monthOf(useAppSelector(selectToday));
  const spent = isGraceKept(history, month) ? 'graceKept' : 'graceSpent';
  return (
    <ListRow
      icon="feather"
      title={t('premium.settings.grace')}
      description={t(`premium.settings.${isGraceSpent(history, month) ? spent : 'graceReady'}`)}
    />
  );
}

export function PremiumGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { premiumUntil, grantedUntil } = useAppSelector(selectMember);
  const hasBought = Boolean(useAppSelector(selectSubscription)) || premiumUntil !== grantedUntil;
  const isPremium = useAppSelector(selectIsPremium);
  if (useAppSelector(selectIsConfirming) && !isPremium) {
    return <ConfirmingCard />;
  }
  return (
    <Column>
      <RowGroup>
        {premiumUntil !== null && <PlanRow premiumUntil={premiumUntil} />}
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
        {hasBought && (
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
