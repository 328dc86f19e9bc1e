import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { PrayerLog } from '../../../libs/domain/prayerLog';
import type { AccountBackend } from '../../../libs/ports/account';
import type { Connection } from './connection';
import { readQuery } from './documents';

const PAGE_SIZE = 500;

export function accountBackend({ db, uid }: Connection): AccountBackend {
  const own = query(
    collection(db, 'prayerLogs'),
    where('userId', '==', uid),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );

  async function logsAfter(id: string): Promise<PrayerLog[]> {
    const page = await readQuery<PrayerLog>(query(own, startAfter(id)));
    const last = page[PAGE_SIZE - 1];
    return last ? [...page, ...(await logsAfter(last.id))] : page;
  }

  return { allLogs: () => logsAfter(uid) };
}
