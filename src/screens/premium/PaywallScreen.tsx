import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LegalLinks, Loadable, PromptCard, Screen } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { reasonOf } from '../../../libs/ports/errors';
import type { Plan } from '../../../libs/ports/premium';
import { loadOnce } from '../../../libs/redux/core/liveQuery';
import { notify } from '../../../libs/redux/core/notices';
import { selectIsPremium } from '../../../libs/redux/member/selectors';
import { selectIsConfirming } from '../../../libs/redux/premium/premiumSlice';
import { OtherBenefits, WishCard, type Wish } from './Benefits';
import { Checkout } from './Checkout';
import { ConfirmingCard } from './ConfirmingCard';
import { RestoreButton } from './RestoreButton';
import { StillEnglish } from './StillEnglish';
import { usePurchase } from './usePurchase';

/** Prices come from the app store and are never cached. An empty list means that purchases are unavailable. */
function usePlans() {
  const [plans, setPlans] = useState<Plan[]>();
  const [query] = useState(() =>
    loadOnce((_dispatch, _getState, { services }) =>
      services.billing
        .getPlans()
        .catch((error: unknown) =>
          reasonOf(error) === 'purchasesUnavailable' ? [] : Promise.reject(error),
        )
        .then(setPlans),
    ),
  );
  return { plans, live: useLive(query) };
}

// Closes the paywall once the member is Premium, whether by purchase, restore or delayed confirmation.
function useLeaveOncePremium() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const focused = useIsFocused();
  useEffect(() => {
    if (isPremium && focused) {
      dispatch(notify({ text: 'premium.welcome', tone: 'success' }));
      navigation.goBack();
    }
  }, [dispatch, navigation, isPremium, focused]);
}

export function PaywallScreen({ route }: StaticScreenProps<Wish>) {
  const { t } = useTranslation();
  const { plans, live } = usePlans();
  const purchase = usePurchase();
  const isConfirming = useAppSelector(selectIsConfirming);
  useLeaveOncePremium();
  return (
    <Screen>
      <WishCard {...route.params} />
      <StillEnglish />
      {isConfirming ? (
        <ConfirmingCard />
      ) : plans?.length === 0 ? (
        <PromptCard
          icon="store-off-outline"
          title={t('premium.unavailableTitle')}
          body={t('premium.errors.purchasesUnavailable')}
        />
      ) : plans ? (
        <Checkout plans={plans} purchase={purchase} />
      ) : (
        <Loadable state={live} saved={false} />
      )}
      <OtherBenefits featured={route.params.benefit} />
      <Column>
        {plans?.length !== 0 && <RestoreButton />}
        <LegalLinks />
      </Column>
    </Screen>
  );
}
