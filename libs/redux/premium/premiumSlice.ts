import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Subscription } from '../../domain/premium/subscription';

interface PremiumState {
  subscription: Subscription | null;
  /** The occasion on which the store was last asked. */
  checkedFor: string | null;
}

const initialState: PremiumState = { subscription: null, checkedFor: null };

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    subscriptionChecked: (_state, { payload }: PayloadAction<PremiumState>) => payload,
    checkOutdated(state) {
      state.checkedFor = null;
    },
  },
  selectors: { selectSubscription: state => state.subscription },
});

export const { subscriptionChecked, checkOutdated } = premiumSlice.actions;
export const { selectSubscription } = premiumSlice.selectors;
