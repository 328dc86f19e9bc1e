import { doc, setDoc } from 'firebase/firestore';
import type { ChosenSettings } from '../../../libs/domain/times/settings';
import type { TimesBackend } from '../../../libs/ports/times';
import type { Connection } from './connection';
import { watchDocument } from './documents';
import { request } from './requests';

export function timesBackend({ db, uid }: Connection): TimesBackend {
  const ref = doc(db, 'prayerSettings', uid);
  return {
    watchSettings: observer =>
      watchDocument<ChosenSettings>(ref, {
        ...observer,
        next: settings => observer.next(settings ?? {}),
      }),
    updateSettings: changes => request(setDoc(ref, { ...changes, userId: uid }, { merge: true })),
  };
}
