import { doc } from 'firebase/firestore';
import { GLOBE_PATH, packLights, type GlobeRecord } from '../../../libs/domain/globe/lights';
import type { GlobeBackend } from '../../../libs/ports/globe';
import type { Connection } from './connection';
import { watchDocument } from './documents';

export function globeBackend({ db }: Connection): GlobeBackend {
  return {
    watchLights: observer =>
      watchDocument<GlobeRecord>(doc(db, GLOBE_PATH), {
        ...observer,
        next: record => observer.next(record?.lights ?? packLights([])),
      }),
  };
}
