import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { subscriptionSchema } from '../../domain/premium/subscription';
import { cached } from '../core/storage/persist';

const schema = v.object({
  subscription: v.nullable(subscriptionSchema),
  /** The occasion on which the store was last asked. */
  checkedFor: v.nullable(v.string()),
});

type PremiumState = v.InferOutput<typeof schema>;

const initialState: PremiumState = { subscription: null, checkedFor: null };

const slice = createSlice({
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

export const premiumSlice = cached(slice, { schema });

export const { subscriptionChecked, checkOutdated } = slice.actions;
export const { selectSubscription } = slice.selectors;
