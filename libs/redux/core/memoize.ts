import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

// By default each selector also files its answer under every state, which is much of the cost of an action.
const argsMemoize = lruMemoize;

export const createSelector = createSelectorCreator({ memoize: weakMapMemoize, argsMemoize });

/** For a selector that reads `selectNow`. The other kind would remember its answer for every minute. */
export const createClockSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize });
