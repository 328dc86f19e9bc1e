import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

// By default each selector also files its answer under every state, which is much of the cost of an action.
const argsMemoize = lruMemoize;

export const createSelector = createSelectorCreator({ memoize: weakMapMemoize, argsMemoize });

/** Remembers one answer. For a selector that reads a time or a count, of which the other kind would remember every one. */
export const createLatestSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize });
