import { prayerSettings } from '../../../libs/domain/times/settings';
import { docOf } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';

export function timesFeature({ db }: ServerContext): Feature {
  return {
    async erase(uid) {
      await docOf(db, prayerSettings, uid).delete();
    },
  };
}
