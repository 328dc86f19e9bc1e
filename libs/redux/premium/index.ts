import type { Feature, StateOf } from '../core/feature';
import { loadOnce } from '../core/liveQuery';
import { during, retryOnReconnect } from '../core/tasks';
import { confirmPurchases } from './confirming';
import { premiumSlice } from './premiumSlice';
import { checkSubscription, selectCheckOccasion } from './purchases';

const slices = [premiumSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const checkIfDue = loadOnce(async (dispatch, getState) => {
  const { subscription, checkedFor } = getState().premium;
  // A member whose payment failed may be back from paying in the store.
  if (subscription?.status === 'past_due' || checkedFor !== selectCheckOccasion(getState())) {
    await dispatch(checkSubscription(null));
  }
});

export const premiumFeature: Feature = {
  slices,
  foregroundTasks: [confirmPurchases, during(selectCheckOccasion, retryOnReconnect(checkIfDue))],
};
