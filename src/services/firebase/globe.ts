import { doc, runTransaction } from 'firebase/firestore';
import { GLOBE_PATH, packLights, type GlobeRecord } from '../../../libs/domain/globe/lights';
import type { GlobeBackend } from '../../../libs/ports/globe';
import type { Connection } from './connection';
import { watchDocument } from './documents';
import { request } from './requests';

export function globeBackend({ db, uid }: Connection): GlobeBackend {
  return {
    watchLights: observer =>
      watchDocument<GlobeRecord>(doc(db, GLOBE_PATH), {
        ...observer,
        next: record => observer.next(record?.lights ?? packLights([])),
      }),

    moveDot: choice =>
      request(
        runTransaction(db, async transaction => {
          const user = await transaction.get(doc(db, 'users', uid));
          const { coarseLat = null, coarseLon } = user.data() ?? {};
          if (
            coarseLat !== null &&
            (coarseLat !== choice.coarseLat || coarseLon !== choice.coarseLon)
          ) {
            transaction.update(user.ref, choice);
          }
        }),
      ),
  };
}
