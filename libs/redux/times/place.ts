import { shallowEqual } from 'react-redux';
import { isTimeZone } from '../../domain/localDate';
import {
  blurred,
  kilometresBetween,
  placeAt,
  type Place,
  type Position,
} from '../../domain/times/place';
import { NO_CITY, type ChosenSettings } from '../../domain/times/settings';
import { createSelector } from '../core/memoize';
import { selectPhoneTimeZone } from '../core/statusSlice';
import { selectTimeZone } from '../member/selectors';
import type { RootState, Thunk } from '../core/types';
import { locationAnswered, positionAwaited, selectLocationObstacle } from './accessSlice';
import {
  changePrayerSettings,
  selectChosenSettings,
  selectPrayerSettings,
  selectSettingsKnown,
} from './settings';
import { fixChanged, placeConfirmed } from './timesSlice';

/** A move this short shifts prayer times by seconds. */
export const SAME_PLACE_KM = 3;

const selectUsesLocation = (state: RootState) =>
  selectChosenSettings(state).followsPhone ?? selectSettingsKnown(state);

export const selectSeeksPosition = (state: RootState) =>
  selectUsesLocation(state) || state.phoneAccess.awaitsPosition;

const selectPhonePlace = (state: RootState) =>
  selectUsesLocation(state) ? (state.times.fix?.place ?? null) : null;

export const selectSavedCity = createSelector(
  [selectPrayerSettings, selectTimeZone],
  ({ manualCity: name, lat, lon, country, timeZone }, memberZone): Place | null =>
    name === null || lat === null || lon === null
      ? null
      : { name, lat, lon, country, timeZone: timeZone ?? memberZone },
);

// The first release kept the city of a member who went on to follow their phone, wherever that took them.
const selectChosenCity = (state: RootState) =>
  selectChosenSettings(state).followsPhone ? null : selectSavedCity(state);

/** The phone's last position or the chosen city. It keeps its identity until it changes. */
export const selectPlace = createSelector(
  [selectPhonePlace, selectChosenCity, selectTimeZone],
  (phonePlace, city, memberZone): Place | null => {
    const place = phonePlace ?? city;
    // An older phone may not know a recently named zone.
    return place && !isTimeZone(place.timeZone) ? { ...place, timeZone: memberZone } : place;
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

/** Alerts are on, and the phone that they follow could not find itself. */
export const selectNoPlaceOfferDue = (state: RootState) =>
  selectUsesLocation(state) &&
  !selectPlace(state) &&
  !selectIsLocating(state) &&
  !state.times.declinedPlace &&
  selectPrayerSettings(state).alerts.length > 0;

/** True after "Forget location", and not while the phone has yet to find itself. */
export const selectWantsNoPlace = (state: RootState) =>
  selectChosenSettings(state).followsPhone === false && !selectPlace(state);

/** Notes that the place is right for as long as the phone stays in its zone. */
export const confirmPlace = (): Thunk => (dispatch, getState) => {
  const place = selectPlace(getState());
  const phoneZone = selectPhoneTimeZone(getState());
  dispatch(placeConfirmed(place && { placeZone: place.timeZone, phoneZone }));
};

const stopFollowing =
  (city: Pick<ChosenSettings, keyof typeof NO_CITY>): Thunk =>
  dispatch => {
    dispatch(positionAwaited(false));
    dispatch(changePrayerSettings({ followsPhone: false, ...city }));
    dispatch(confirmPlace());
  };

export const chooseCity = ({ name, lat, lon, country, timeZone }: Place) =>
  stopFollowing({ manualCity: name, lat, lon, country, timeZone });

export const forgetPlace = () => stopFollowing(NO_CITY);

const arriveAt =
  (position: Position): Thunk =>
  (dispatch, getState, { services: { cities, clock } }) => {
    const { fix } = getState().times;
    const phoneZone = clock.timeZone();
    if (fix?.phoneZone !== phoneZone || kilometresBetween(fix.place, position) > SAME_PLACE_KM) {
      const place = placeAt(position, cities.near(position), phoneZone, clock.now());
      dispatch(fixChanged({ place, phoneZone }));
    }
    if (getState().phoneAccess.awaitsPosition) {
      dispatch(changePrayerSettings({ followsPhone: true, ...NO_CITY }));
      dispatch(positionAwaited(false));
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
      if (selectSeeksPosition(getState())) {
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
    if (!selectChosenCity(getState())) {
      dispatch(changePrayerSettings({ followsPhone: true }));
    } else if (!saidNo) {
      // The city stays in use, on every phone, until there is a position to take its place.
      dispatch(positionAwaited(true));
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
