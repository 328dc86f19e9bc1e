import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { Reflection } from '../../../libs/domain/journal/reflection';
import type { PrayerLog } from '../../../libs/domain/prayerLog';
import type { AccountBackend } from '../../../libs/ports/account';
import type { Connection } from './connection';
import { readQuery } from './documents';

// Small enough that a page of long reflections arrives within a request's time limit.
const PAGE_SIZE = 200;

export function accountBackend({ db, uid }: Connection): AccountBackend {
  async function readAllOwn<Plain>(name: string, afterId?: string): Promise<Plain[]> {
    const own = query(
      collection(db, name),
      where('userId', '==', uid),
      orderBy(documentId()),
      limit(PAGE_SIZE),
    );
    const page = await readQuery<Plain>(afterId ? query(own, startAfter(afterId)) : own);
    const last = page[PAGE_SIZE - 1];
    return last ? [...page, ...(await readAllOwn<Plain>(name, last.id))] : page;
  }

  return {
    allLogs: () => readAllOwn<PrayerLog>('prayerLogs'),
    allReflections: () => readAllOwn<Reflection>('reflections'),
  };
}
