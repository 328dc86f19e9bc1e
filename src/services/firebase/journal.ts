import {
  collection,
  doc,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { PAGE_SIZE } from '../../../libs/domain/journal/paging';
import { reflectionFromStored, type Reflection } from '../../../libs/domain/journal/reflection';
import { EMPTY_SUMMARY, type JournalSummary } from '../../../libs/domain/journal/summary';
import type { JournalBackend } from '../../../libs/ports/journal';
import type { Observer } from '../../../libs/ports/listening';
import type { Connection } from './connection';
import { readQuery, watchDocument, watchQuery } from './documents';

const reflectionsIn = (records: { id: string }[]) =>
  records.map(record => reflectionFromStored(record.id, record));

const watchReflections = (reflections: Query, observer: Observer<Reflection[]>) =>
  watchQuery(reflections, { ...observer, next: records => observer.next(reflectionsIn(records)) });

export function journalBackend({ db, uid }: Connection): JournalBackend {
  const journal = query(
    collection(db, 'reflections'),
    where('userId', '==', uid),
    orderBy('localDate', 'desc'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
  const firstPage = query(journal, limit(PAGE_SIZE));
  const pageAfter = ({ localDate, createdAt, id }: Reflection) =>
    query(firstPage, startAfter(localDate, Timestamp.fromMillis(createdAt), id));

  return {
    watchSummary: observer =>
      watchDocument<JournalSummary>(doc(db, 'journals', uid), {
        ...observer,
        next: summary => observer.next(summary ?? EMPTY_SUMMARY),
      }),
    watchFirstPage: observer => watchReflections(firstPage, observer),
    watchDay: (date, observer) =>
      watchReflections(query(journal, startAt(date), endAt(date)), observer),
    readPage: async after => reflectionsIn(await readQuery(after ? pageAfter(after) : firstPage)),
  };
}
