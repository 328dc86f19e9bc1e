import { createSelector } from '@reduxjs/toolkit';
import { settingsFrom, withChanges, type ChosenSettings } from '../../domain/times/settings';
import { outboxLane } from '../outbox/outboxSlice';
import type { RootState } from '../store';

export const settingsLane = outboxLane<ChosenSettings>('prayerSettings');

/** Until this is true, a setting that the member has not just changed is only a default. */
export const selectSettingsKnown = (state: RootState) => state.times.settingsKnown;

/** The server's record with the member's unsent changes laid over it. */
export const selectChosenSettings = createSelector(
  [(state: RootState) => state.times.settings, settingsLane.selectWaiting],
  (saved, waiting) => waiting.reduce(withChanges, { ...saved }),
);

export const selectPrayerSettings = createSelector([selectChosenSettings], settingsFrom);

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export function changePrayerSettings(changes: ChosenSettings) {
  const touched = Object.keys({ ...changes, ...changes.offsets, ...changes.alerts });
  return settingsLane.queue(touched.sort().join(), changes);
}
