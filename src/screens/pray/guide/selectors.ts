import { GUIDE_KINDS } from '../../../../libs/domain/content/guide';
import { selectCatalogue } from '../../../../libs/redux/content/catalogue';
import { createSelector } from '../../../../libs/redux/core/memoize';
import type { RootState } from '../../../../libs/redux/core/types';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { selectOwnTradition } from '../../../../libs/redux/pray/choices';
import { selectSitting } from '../../../../libs/redux/pray/praySlice';

/** The guides that the member may read, their own tradition's first. */
export const selectOfferedGuides = createSelector(
  [selectCatalogue, selectIsPremium, selectOwnTradition],
  (catalogue, isPremium, tradition) => {
    const readable =
      catalogue?.guides.filter(
        guide => GUIDE_KINDS.some(kind => kind === guide.kind) && (isPremium || !guide.premium),
      ) ?? [];
    return [...new Set([...readable.filter(guide => guide.tradition === tradition), ...readable])];
  },
);

export function selectFirstGuide(state: RootState) {
  const offered = selectOfferedGuides(state);
  return offered.find(guide => guide.kind === 'beginner') ?? offered[0];
}

/** The last one chosen, unless it has since been withdrawn or locked. */
export const selectCurrentGuide = (state: RootState) =>
  selectOfferedGuides(state).find(guide => guide.id === selectSitting(state).guideId) ??
  selectFirstGuide(state);

export function selectStepIn(state: RootState, id: string) {
  const { guideId, guideStep } = selectSitting(state);
  return guideId === id ? guideStep : 0;
}
