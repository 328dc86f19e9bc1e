import { isPremiumAt } from '../../domain/member';
import {
  getBillingId,
  verifySubscription,
  type PlanId,
  type Receipt,
} from '../../domain/premium/subscription';
import { isRefusal, refused } from '../../ports/errors';
import { retryRequested } from '../core/events';
import { notify } from '../core/notices';
import { selectNow } from '../core/statusSlice';
import { waitUntil } from '../core/tasks';
import type { RootState, Thunk } from '../core/types';
import { selectIsPremium, selectMember, selectToday } from '../member/selectors';
import { checkoutOpened, confirmingChanged, subscriptionChecked } from './premiumSlice';

/** Changes whenever the store is worth asking again: each new day, and when Premium changes or runs out. */
export function selectCheckOccasion(
  state: RootState,
  premiumUntil = selectMember(state).premiumUntil,
) {
  const isPremium = isPremiumAt({ premiumUntil }, selectNow(state));
  return premiumUntil === null ? null : [selectToday(state), premiumUntil, isPremium].join();
}

export const checkSubscription =
  (receipt: Receipt | null): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, services }) => {
    const { subscription, premiumUntil } = await backend.call(verifySubscription, { receipt });
    const checkedFor = selectCheckOccasion(getState(), premiumUntil);
    dispatch(subscriptionChecked({ subscription, checkedFor }));
    await dispatch(waitUntil(state => selectMember(state).premiumUntil === premiumUntil));
    if (receipt) {
      await services.billing.finish(receipt);
    }
  };

/** Once the store has charged, only a refusal rejects. `confirmPurchases` takes over from any other failure. */
export const subscribe =
  (plan: PlanId): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, services }) => {
    const billingId = selectMember(getState()).billingId ?? (await backend.call(getBillingId, {}));
    dispatch(checkoutOpened(billingId));
    const receipt = await services.billing.purchase(plan, billingId);
    dispatch(confirmingChanged(true));
    try {
      await dispatch(checkSubscription(receipt));
      dispatch(confirmingChanged(false));
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(confirmingChanged(false));
        throw error;
      }
      dispatch(retryRequested());
    }
  };

export const restorePurchases =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    let failure: unknown = refused('nothingToRestore');
    // One receipt's refusal must not hide the next. The last round covers a plan bought in the other store.
    for (const receipt of [...(await services.billing.restore()), null]) {
      await dispatch(checkSubscription(receipt)).catch((error: unknown) => (failure = error));
    }
    if (!selectIsPremium(getState())) {
      throw failure;
    }
    dispatch(notify({ text: 'premium.restored', tone: 'success' }));
  };
