import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { choiceToShare, sharedPositionOf } from '../../domain/globe/sharing';
import type { Position } from '../../domain/times/place';
import { choose, selectMember } from '../practice/member';

/** Where the member has chosen to appear. It keeps its identity until it changes. */
export const selectSharedPosition = createSelector([selectMember], sharedPositionOf, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

export const joinGlobe = (position: Position) => choose(choiceToShare(position));

export const leaveGlobe = () => choose(choiceToShare(null));
