import { shallowEqual } from 'react-redux';
import type { Tradition } from '../../domain/member';
import type { SabbathCircumstances } from '../../domain/schedule/sabbath';
import { branchFor } from '../../domain/times/branches';
import { PRAYERS } from '../../domain/times/calculation';
import { usualHijriShiftIn } from '../../domain/times/hijri';
import { createSelector } from '../core/memoize';
import { selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectMember, selectTimeZone } from '../member/selectors';
import { selectPlace } from './place';
import { selectChosenSettings, selectPrayerSettings } from './settings';

/** Whose day the member follows until they choose. */
export const selectUsualSchedule = (state: RootState) => selectMember(state).tradition ?? 'islam';

/** Whose day Today and the alerts follow. */
export const selectSchedule = (state: RootState): Tradition =>
  selectPrayerSettings(state).schedule ?? selectUsualSchedule(state);

/** The schedules whose alerts ring. Islamic alerts that are on go on ringing until the member chooses another. */
export const selectAlertSchedules = createSelector(
  [selectSchedule, selectChosenSettings],
  (schedule, chosen): Tradition[] =>
    schedule !== 'islam' && !chosen.schedule && PRAYERS.some(prayer => chosen.alerts?.[prayer])
      ? [schedule, 'islam']
      : [schedule],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** With no place, the zone still tells Israel from the diaspora. */
export const selectCountry = (state: RootState) =>
  (selectPlace(state)?.timeZone ?? selectTimeZone(state)) === 'Asia/Jerusalem'
    ? 'IL'
    : (selectPlace(state)?.country ?? null);

export const selectBranch = (state: RootState, tradition: Tradition) =>
  branchFor(tradition, selectCountry(state), selectPrayerSettings(state).branches[tradition]);

export const selectHijriShift = (state: RootState) =>
  selectPrayerSettings(state).hijriShift ?? usualHijriShiftIn(selectCountry(state));

export const selectInIsrael = (state: RootState) => selectBranch(state, 'judaism') === 'israel';

/** What `sabbathsBetween` needs. */
export const selectSabbathCircumstances = createSelector(
  [selectPlace, selectPhoneTimeZone, selectInIsrael],
  (place, timeZone, inIsrael): SabbathCircumstances => ({ place, timeZone, inIsrael }),
);
