import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isTimeZone } from '../../domain/localDate';
import {
  blurred,
  kilometresBetween,
  placeAt,
  type Place,
  type Position,
} from '../../domain/times/place';
import { NO_CITY } from '../../domain/times/settings';
import { selectTimeZone } from '../member/selectors';
import type { RootState, Thunk } from '../core/types';
import { locationAnswered, selectLocationObstacle } from './accessSlice';
import {
  changePrayerSettings,
  selectChosenSettings,
  selectPrayerSettings,
  selectSettingsKnown,
} from './settings';
import { fixChanged } from './timesSlice';

/** A move this short shifts prayer times by seconds. */
const SAME_PLACE_KM = 3;

export const selectUsesLocation = (state: RootState) =>
  selectChosenSettings(state).followsPhone ?? selectSettingsKnown(state);

const selectPhonePlace = (state: RootState) =>
  selectUsesLocation(state) ? (state.times.fix?.place ?? null) : null;

/** The phone's last position or the chosen city. It keeps its identity until it changes. */
export const selectPlace = createSelector(
  [selectPhonePlace, selectPrayerSettings, selectTimeZone],
  (phonePlace, settings, memberZone): Place | null => {
    const { lat, lon, country, timeZone } = phonePlace ?? settings;
    const name = phonePlace?.name ?? settings.manualCity;
    if (name === null || lat === null || lon === null) {
      return null;
    }
    // An older phone may not know a recently named zone.
    const knownZone = timeZone && isTimeZone(timeZone) ? timeZone : memberZone;
    return { name, lat, lon, country, timeZone: knownZone };
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectPlaceSource(state: RootState) {
  if (!selectPhonePlace(state)) {
    return 'chosen';
  }
  return selectLocationObstacle(state) ? 'lastKnown' : 'fromPhone';
}

/** The phone has been asked for its first position, and has not answered yet. */
export const selectIsLocating = (state: RootState) =>
  selectUsesLocation(state) && !state.times.fix && !selectLocationObstacle(state);

export const chooseCity = ({ name, lat, lon, country, timeZone }: Place) =>
  changePrayerSettings({ followsPhone: false, manualCity: name, lat, lon, country, timeZone });

export const forgetPlace = () => changePrayerSettings({ followsPhone: false, ...NO_CITY });

const arriveAt =
  (position: Position): Thunk =>
  (dispatch, getState, { services: { cities, clock } }) => {
    const { fix } = getState().times;
    const phoneZone = clock.timeZone();
    if (fix?.phoneZone !== phoneZone || kilometresBetween(fix.place, position) > SAME_PLACE_KM) {
      const place = placeAt(position, cities.near(position), phoneZone, clock.now());
      dispatch(fixChanged({ place, phoneZone }));
    }
  };

/** Looks for the phone without a prompt. Where it cannot, the last place stays in use. */
export const locate =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { location } }) => {
    const found = await location.readPosition().catch(() => 'noFix' as const);
    if (typeof found === 'object') {
      dispatch(locationAnswered(null));
      // The member may have chosen a city while the phone was looking.
      if (selectUsesLocation(getState())) {
        dispatch(arriveAt(blurred(found)));
      }
    } else if (found !== 'denied' || selectLocationObstacle(getState()) !== 'blocked') {
      // Android admits to a block only when asked for access, and otherwise calls it a denial.
      dispatch(locationAnswered(found));
    }
  };

/** Asks for access, or leads to the phone's settings when asking cannot help. */
export const enableLocation =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { location } }) => {
    const before = selectLocationObstacle(getState());
    const access = await location.requestAccess();
    const saidNo = access === 'denied' || (access === 'blocked' && before !== 'blocked');
    // A no on this phone must not make another give up the chosen city.
    if (!saidNo || !selectPlace(getState())) {
      dispatch(changePrayerSettings({ followsPhone: true }));
    }
    if (access === 'granted') {
      await dispatch(locate());
    } else {
      dispatch(locationAnswered(access));
    }
    const after = selectLocationObstacle(getState());
    // Someone who has only just said no is not sent on to the settings.
    if (after === 'off' || (after === 'blocked' && !saidNo)) {
      await location.openSettings(after);
    }
  };
