import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { TRADITIONS } from '../../libs/domain/member';
import { branchesOf } from '../../libs/domain/times/branches';
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  LARGEST_OFFSET_MINUTES,
  METHODS,
  NO_OFFSETS,
  PRAYERS,
} from '../../libs/domain/times/calculation';
import { HIJRI_SHIFTS } from '../../libs/domain/times/hijri';
import { NO_CITY } from '../../libs/domain/times/settings';
import { testRules, userRecord } from '../support/rules';

const rules = testRules();

beforeEach(() => rules.reset({ 'users/ana': userRecord(), 'users/ben': userRecord() }));

const settingsOf = (uid, asUid = uid) => doc(rules.as(asUid), 'prayerSettings', uid);
const save = (fields, asUid = 'ana') =>
  setDoc(settingsOf('ana', asUid), { userId: 'ana', ...fields }, { merge: true });

test('the owner can save everything that the app offers', async () => {
  for (const fields of [
    { remindAt: '23:59' },
    { chosenAt: { remindAt: Date.now(), 'offsets.fajr': Date.now() } },
    ...PRAYERS.map(prayer => ({ alerts: { [prayer]: true }, offsets: { [prayer]: 1 } })),
    { manualCity: 'Łódź', lat: 51.77, lon: 19.47, country: 'PL', timeZone: 'Europe/Warsaw' },
    { offsets: { ...NO_OFFSETS, fajr: -LARGEST_OFFSET_MINUTES, isha: LARGEST_OFFSET_MINUTES } },
    { confirmedOffsets: NO_OFFSETS },
    { showOnToday: false, followsPhone: false },
    ...TRADITIONS.map(schedule => ({ schedule })),
    ...TRADITIONS.flatMap(of => branchesOf(of).map(branch => ({ branches: { [of]: branch } }))),
    ...HIJRI_SHIFTS.map(hijriShift => ({ hijriShift })),
    { schedule: null, hijriShift: null, branches: { islam: null }, showHolyDays: false },
    ...METHODS.map(method => ({ method })),
    ...ASR_SCHOOLS.map(asr => ({ asr })),
    ...HIGH_LATITUDE_RULES.map(highLatitudeRule => ({ highLatitudeRule })),
    { ...NO_CITY, method: null, asr: null, remindAt: null },
  ]) {
    await assertSucceeds(save(fields));
  }
  await assertSucceeds(getDoc(settingsOf('ana')));
});

test.each(['ben', null])('%s can neither read nor write another member’s settings', async other => {
  await assertFails(save({ method: 'MWL' }, other));
  await save({ method: 'MWL' });
  await assertFails(save({ method: 'ISNA' }, other));
  await assertFails(save({ method: 'ISNA', userId: other }, other));
  await assertFails(deleteDoc(settingsOf('ana', other)));
  await assertFails(getDoc(settingsOf('ana', other)));
  await assertFails(getDocs(collection(rules.as(other), 'prayerSettings')));
});

test('a deleted account cannot bring its settings back', () =>
  assertFails(setDoc(settingsOf('gone'), { userId: 'gone', method: 'MWL' })));

test.each([
  { lat: 51.501, lon: -0.13 },
  { lat: 51.5, lon: -0.1275 },
  { lat: 91, lon: 0 },
  { lat: 51.5 },
  { userId: 'ben' },
  { method: 'Other' },
  { asr: 'shafi' },
  { highLatitudeRule: null },
  { offsets: null },
  { confirmedOffsets: { sunrise: 1 } },
  { offsets: { sunrise: 1 } },
  { offsets: { ...NO_OFFSETS, asr: LARGEST_OFFSET_MINUTES + 1 } },
  { manualCity: 'x'.repeat(101) },
  { country: 'Poland' },
  { remindAt: '24:00' },
  { alerts: { sunrise: true } },
  { alerts: { isha: 'yes' } },
  { alerts: ['fajr'] },
  { showOnToday: 'no' },
  { schedule: 'other' },
  { hijriShift: 3 },
  { branches: { islam: 'other' } },
  { branches: { other: 'western' } },
  { showHolyDays: 'no' },
  { premiumUntil: 1 },
  { chosenAt: 'now' },
])('%j is refused', fields => assertFails(save(fields)));
