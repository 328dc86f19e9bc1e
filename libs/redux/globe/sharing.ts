import { shallowEqual } from 'react-redux';
import { choiceToShare, sharedPositionOf } from '../../domain/globe/sharing';
import type { Position } from '../../domain/times/place';
import { createSelector } from '../core/memoize';
import { selectMember } from '../member/selectors';
import { updateMember } from '../member/updateMember';

/** Where the member has chosen to appear. It keeps its identity until it changes. */
export const selectSharedPosition = createSelector([selectMember], sharedPositionOf, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

export const joinGlobe = (position: Position) => updateMember(choiceToShare(position));

export const leaveGlobe = () => updateMember(choiceToShare(null));
