import { summaryIn } from '../../domain/content/catalogue';
import { guides } from '../../domain/content/guide';
import { idIn } from '../../domain/content/language';
import type { Tradition } from '../../domain/member';
import { refused } from '../../ports/errors';
import { createSelector } from '../core/memoize';
import type { RootState, Thunk } from '../core/types';
import { loadCatalogue, nullIfDenied, selectCatalogue } from './catalogue';
import { guideReceived } from './contentSlice';

export const selectGuidesOf = createSelector(
  [selectCatalogue, (_state: RootState, tradition: Tradition | null) => tradition],
  (catalogue, tradition) => catalogue?.guides.filter(guide => guide.tradition === tradition) ?? [],
);

export const selectGuideSummary = (state: RootState, id: string) =>
  summaryIn(selectCatalogue(state), id);

export const selectSavedGuide = (state: RootState, id: string) =>
  state.content.guides.find(guide => guide.id === id);

/** Reads nothing while the saved copy is the one that the catalogue lists. */
export const loadGuide =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const listed = selectGuideSummary(getState(), id);
    if (!listed || selectSavedGuide(getState(), id)?.revision === listed.revision) {
      return;
    }
    const guide = await backend.get(guides, idIn(listed.language, id)).catch(nullIfDenied);
    if (!guide) {
      // The catalogue will say whether it was withdrawn or locked.
      await dispatch(loadCatalogue);
      throw refused('denied');
    }
    dispatch(guideReceived({ ...guide, id }));
  };
