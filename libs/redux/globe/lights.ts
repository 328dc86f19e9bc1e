import { createSelector } from '@reduxjs/toolkit';
import { GLOBE_ID, globes, lightsNear, packLights, unpackLights } from '../../domain/globe/lights';
import { reporting } from '../core/liveQuery';
import type { LiveQuery, RootState } from '../core/types';
import { selectPrayedToday } from '../streak/selectors';
import { lightsReceived } from './globeSlice';
import { selectSharedPosition } from './sharing';

export const watchLights: LiveQuery =
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.watch(
      globes,
      GLOBE_ID,
      reporting(progress, record => dispatch(lightsReceived(record?.lights ?? packLights([])))),
    );

export const selectLightsKnown = (state: RootState) => state.globe.lights !== null;

export const selectOwnLight = (state: RootState) =>
  selectPrayedToday(state) ? selectSharedPosition(state) : null;

/** The server's lights, and the member's own where the server plainly does not show it yet. */
export const selectLights = createSelector(
  [(state: RootState) => state.globe.lights, selectOwnLight],
  (packed, own) => {
    const lights = packed === null ? [] : unpackLights(packed);
    return own && lightsNear(lights, own).length === 0 ? [...lights, { ...own, count: 1 }] : lights;
  },
);
