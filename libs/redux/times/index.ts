import { prayerSettings } from '../../domain/times/settings';
import type { Feature, StateOf } from '../core/feature';
import { reporting } from '../core/liveQuery';
import { selectPhoneTimeZone } from '../core/statusSlice';
import { retryOnReconnect } from '../core/tasks';
import type { LiveQuery, RootState, Task } from '../core/types';
import { whileInApp } from '../member/whileInApp';
import { accessSlice } from './accessSlice';
import { noticeMoves } from './offsets';
import { locate, selectSeeksPosition } from './place';
import { prayerSettingsLane, selectPrayerSettings } from './settings';
import { fixChanged, settingsReceived, timesSlice } from './timesSlice';
import { confirmLikelyPlace } from './travel';

const slices = [timesSlice, accessSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const watchSettings: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      prayerSettings,
      account.uid,
      reporting(progress, saved => dispatch(settingsReceived(saved))),
    );

// A new zone means that the phone has travelled, so it is a reason to look again.
const selectZoneToLocateIn = (state: RootState) =>
  selectSeeksPosition(state) ? selectPhoneTimeZone(state) : null;

const locatePhone: Task = ({ dispatch, observe }) =>
  observe(selectZoneToLocateIn, zone => (zone ? dispatch(locate()) : dispatch(fixChanged(null))));

export const timesFeature: Feature = {
  slices,
  senders: [prayerSettingsLane.sender],
  tasks: [noticeMoves, confirmLikelyPlace, whileInApp(locatePhone)],
  foregroundTasks: [retryOnReconnect(watchSettings)],
  async exportData({ getState }) {
    const { schedule, branches, hijriShift, showHolyDays } = selectPrayerSettings(getState());
    return { observance: { schedule, branches, hijriShift, showHolyDays } };
  },
};
