import { createSelector } from '@reduxjs/toolkit';
import { lightsNear, unpackLights } from '../../domain/globe/lights';
import { reporting } from '../liveQuery';
import { selectPrayedToday } from '../practice/history';
import type { LiveQuery, RootState } from '../store';
import { lightsReceived } from './globeSlice';
import { selectSharedPosition } from './sharing';

export const watchLights: LiveQuery =
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.globe.watchLights(reporting(progress, lights => dispatch(lightsReceived(lights))));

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
