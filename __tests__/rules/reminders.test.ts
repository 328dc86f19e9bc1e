import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { addDays } from '../../libs/domain/localDate';
import {
  alertWithLead,
  EVERY_DAY,
  LEAD_MINUTES,
  MOST_DAILY_TIMES,
} from '../../libs/domain/reminders/settings';
import { MOMENTS } from '../../libs/domain/schedule/moment';
import { NO_OFFSETS } from '../../libs/domain/times/calculation';
import { testRules, userRecord } from '../support/rules';

const rules = testRules();

beforeEach(() => rules.reset({ 'users/ana': userRecord(), 'users/ben': userRecord() }));

const anasSettings = asUid => doc(rules.as(asUid), 'prayerSettings', 'ana');
const save = (fields, asUid = 'ana') =>
  setDoc(anasSettings(asUid), { userId: 'ana', ...fields }, { merge: true });

const TIME = { at: '07:00', weekdays: EVERY_DAY };
const pauses = length =>
  Array.from({ length }, (_, day) => ({
    kind: 'pause',
    days: 1,
    from: addDays('2027-01-01', day),
    madeAt: day,
  }));

test('the fullest settings that the app can make are within the rules’ limits', async () => {
  const values = [null, ...LEAD_MINUTES].map(alertWithLead);
  const ids = Object.values(MOMENTS).flat();
  const everything = {
    remindAt: TIME.at,
    dailyTimes: Array(MOST_DAILY_TIMES).fill(TIME),
    alerts: Object.fromEntries(ids.map((id, index) => [id, values[index % values.length]])),
    silentOnSabbath: false,
    reminderDeclined: true,
    rest: pauses(500),
    manualCity: 'Łódź',
    lat: 51.77,
    lon: 19.47,
    country: 'PL',
    timeZone: 'Europe/Warsaw',
    method: 'Turkey',
    offsets: NO_OFFSETS,
    schedule: 'judaism',
    branches: { judaism: 'israel' },
  };
  await assertSucceeds(save(everything));
  await assertSucceeds(save({ remindAt: '08:00' }));
});

test.each(['ben', null])(
  '%s can neither see nor change another member’s rest days',
  async other => {
    await save({ rest: pauses(1) });
    await assertSucceeds(getDoc(anasSettings('ana')));
    await assertFails(getDoc(anasSettings(other)));
    await assertFails(save({ rest: [] }, other));
  },
);

test('rest days cannot grow without limit', () => assertFails(save({ rest: pauses(5001) })));

test.each([
  { rest: 'Saturday' },
  { dailyTimes: Array(MOST_DAILY_TIMES + 1).fill(TIME) },
  { dailyTimes: [TIME, { ...TIME, at: '7am' }] },
  { dailyTimes: [{ ...TIME, weekdays: [7] }] },
  { dailyTimes: [{ ...TIME, note: 'x' }] },
  { dailyTimes: {} },
  { alerts: { fajr: 61 } },
  { silentOnSabbath: 'yes' },
  { reminderDeclined: 1 },
])('%j is refused', fields => assertFails(save(fields)));
