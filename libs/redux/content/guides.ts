import { createSelector } from '@reduxjs/toolkit';
import { guides } from '../../domain/content/guide';
import type { Tradition } from '../../domain/member';
import { refused } from '../../ports/errors';
import type { RootState, Thunk } from '../core/types';
import { loadCatalogue, nullIfDenied, selectCatalogue } from './catalogue';
import { guideReceived } from './contentSlice';

export const selectGuidesOf = createSelector(
  [selectCatalogue, (_state: RootState, tradition: Tradition | null) => tradition],
  (catalogue, tradition) => catalogue?.guides.filter(guide => guide.tradition === tradition) ?? [],
);

export const selectGuideSummary = (state: RootState, id: string) =>
  selectCatalogue(state)?.guides.find(guide => guide.id === id);

export const selectSavedGuide = (state: RootState, id: string) =>
  state.content.guides.find(guide => guide.id === id);

/** Reads nothing while the saved copy is the one that the catalogue lists. */
export const loadGuide =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    if (selectSavedGuide(getState(), id)?.revision === selectGuideSummary(getState(), id)?.revision) {
      return;
    }
    const guide = await backend.get(guides, id).catch(nullIfDenied);
    if (!guide) {
      // The catalogue will say whether it was withdrawn or locked.
      await dispatch(loadCatalogue);
      throw refused('denied');
    }
    dispatch(guideReceived(guide));
  };
