import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

export function timesFeature({ db }: ServerContext): Feature {
  return {
    async erase(uid) {
      await db.doc(`prayerSettings/${uid}`).delete();
    },
  };
}
