import {
  GLOBE_ID,
  globeDots,
  globes,
  packLights,
  unpackLights,
  withPersonMoved,
} from '../../domain/globe/lights';
import { reporting } from '../core/liveQuery';
import { createSelector } from '../core/memoize';
import { selectNow } from '../core/statusSlice';
import type { LiveQuery, RootState } from '../core/types';
import { selectMember } from '../member/selectors';
import { selectPrayedToday } from '../streak/selectors';
import { lightsReceived, ownDotReceived } from './globeSlice';
import { selectSharedPosition } from './sharing';

export const watchLights: LiveQuery =
  progress =>
  (dispatch, getState, { backend }) =>
    backend.watch(
      globes,
      GLOBE_ID,
      reporting(progress, record => {
        const lights = record?.lights ?? packLights([]);
        dispatch(lightsReceived({ lights, receivedAt: selectNow(getState()) }));
      }),
    );

/** The lights are nameless, so only this tells whether they include the member yet. */
export const watchOwnDot: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      globeDots,
      account.uid,
      reporting(progress, record => dispatch(ownDotReceived(record?.counted ?? null))),
    );

/** False for a member who has never appeared, which saves them the read of `watchOwnDot`. */
export const selectMayHaveDot = (state: RootState) =>
  selectSharedPosition(state) !== null ||
  state.globe.ownDot !== null ||
  'coarseLat' in selectMember(state).chosenAt;

export const selectLightsKnown = (state: RootState) => state.globe.lights !== null;

export const selectOwnLight = (state: RootState) =>
  selectPrayedToday(state) ? selectSharedPosition(state) : null;

const selectCountedDot = ({ globe: { ownDot, receivedAt } }: RootState) =>
  ownDot && ownDot.until > receivedAt ? ownDot : null;

/** The server's lights as they will be once it has caught up with the member. */
export const selectLights = createSelector(
  [(state: RootState) => state.globe.lights, selectCountedDot, selectOwnLight],
  (packed, counted, own) =>
    withPersonMoved(packed === null ? [] : unpackLights(packed), counted, own),
);
