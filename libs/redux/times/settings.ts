import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_PRAYER_SETTINGS, type PrayerSettings } from '../../domain/times/settings';
import { outboxLane } from '../outbox/outboxSlice';
import type { RootState } from '../store';

export const settingsLane = outboxLane<Partial<PrayerSettings>>('prayerSettings');

/** Until this is true, the settings shown are only the defaults, and nothing should act on them. */
export const selectSettingsKnown = (state: RootState) =>
  state.times.settings !== undefined || settingsLane.selectEntries(state).length > 0;

/** The server's record with the member's unsent changes laid over it. */
export const selectPrayerSettings = createSelector(
  [(state: RootState) => state.times.settings, settingsLane.selectWaiting],
  (saved, waiting): PrayerSettings => Object.assign({}, DEFAULT_PRAYER_SETTINGS, saved, ...waiting),
);

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export const changePrayerSettings = (changes: Partial<PrayerSettings>) =>
  settingsLane.queue(Object.keys(changes).sort().join(), changes);
