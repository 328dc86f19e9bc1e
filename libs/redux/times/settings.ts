import { withChanges } from '../../domain/choices';
import {
  chosenSettingsSchema,
  prayerSettings,
  settingsFrom,
  type ChosenSettings,
} from '../../domain/times/settings';
import { createSelector } from '../core/memoize';
import { settingsLane } from '../core/outbox/settingsLane';
import type { RootState } from '../core/types';

export const prayerSettingsLane = settingsLane({
  kind: 'prayerSettings',
  format: { schema: chosenSettingsSchema },
  collection: prayerSettings,
  selectSaved: state => state.times.settings,
  alsoWrite: ({ uid }) => ({ userId: uid }),
});

/** Until this is true, a setting that the member has not just changed is only a default. */
export const selectSettingsKnown = (state: RootState) => state.times.settingsKnown;

/** The server's record with the member's unsent changes laid over it. */
export const selectChosenSettings = createSelector(
  [(state: RootState) => state.times.settings, prayerSettingsLane.selectWaiting],
  (saved, waiting) => waiting.reduce<ChosenSettings>(withChanges, { ...saved }),
);

export const selectPrayerSettings = createSelector([selectChosenSettings], settingsFrom);

export const changePrayerSettings = prayerSettingsLane.change;
