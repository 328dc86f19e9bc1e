import { docOf } from '../../functions/src/core/collections';
import type { ServerDeps } from '../../functions/src/features';
import { prayerSettings, type ChosenSettings } from '../../libs/domain/times/settings';
import { LOGINS } from './logins';

export const IN_ISTANBUL: ChosenSettings = {
  followsPhone: false,
  manualCity: 'Istanbul',
  lat: 41.01,
  lon: 28.95,
  country: 'TR',
  timeZone: 'Europe/Istanbul',
  alerts: { fajr: true, maghrib: true },
};

export async function sampleTimes({ db }: ServerDeps) {
  const { uid } = LOGINS.premium;
  await docOf(db, prayerSettings, uid).set({ userId: uid, ...IN_ISTANBUL }, { merge: true });
}
