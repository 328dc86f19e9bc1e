import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { subscriptionSchema } from '../../domain/premium/subscription';
import { appResumed } from '../core/events';
import { cached } from '../core/storage/persist';

const schema = v.object({
  subscription: v.nullable(subscriptionSchema),
  /** The occasion on which the store was last asked. */
  checkedFor: v.nullable(v.string()),
  /** The store has charged for a purchase, and the server has yet to confirm it. */
  confirming: v.optional(v.boolean(), false),
  /** The id of this phone's last checkout, which the member's record may not show yet. */
  billingId: v.optional(v.string()),
  /** The member has left to manage their plan, so no answer counts until they are back. */
  inStore: v.optional(v.boolean()),
});

type PremiumState = v.InferOutput<typeof schema>;

const initialState: PremiumState = { subscription: null, checkedFor: null, confirming: false };

const slice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    subscriptionChecked(
      state,
      { payload }: PayloadAction<Pick<PremiumState, 'subscription' | 'checkedFor'>>,
    ) {
      Object.assign(state, payload);
    },
    checkoutOpened(state, { payload }: PayloadAction<string>) {
      state.billingId = payload;
    },
    confirmingChanged(state, { payload }: PayloadAction<boolean>) {
      state.confirming = payload;
    },
    checkOutdated(state) {
      state.checkedFor = null;
      state.inStore = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(appResumed, state =>
      state.inStore ? { ...state, checkedFor: null, inStore: false } : state,
    ),
  selectors: {
    selectSubscription: state => state.subscription,
    selectIsConfirming: state => state.confirming,
  },
});

export const premiumSlice = cached(slice, { schema });

export const { subscriptionChecked, checkoutOpened, confirmingChanged, checkOutdated } =
  slice.actions;
export const { selectSubscription, selectIsConfirming } = slice.selectors;
