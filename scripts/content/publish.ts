import { isDeepStrictEqual } from 'node:util';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collectionOf, docOf } from '../../functions/src/core/collections';
import type { Collection } from '../../libs/domain/collection';
import { CATALOGUE_ID, catalogues, type Catalogue } from '../../libs/domain/content/catalogue';
import { guides } from '../../libs/domain/content/guide';
import { quotes } from '../../libs/domain/content/quote';
import { guideChanges, quoteChanges } from './changes';
import type { Content } from './readContent';
import { arrange } from './rotation';

function validRecords<Data>({ schema }: Collection<Data>, snapshots: QueryDocumentSnapshot[]) {
  return snapshots
    .map(snapshot => v.safeParse(schema, snapshot.data()))
    .flatMap(result => (result.success ? [result.output] : []));
}

/**
 * Makes the database match the content in one commit, so that no phone reads half a rotation.
 * It compares and writes raw documents: a damaged one must be replaced, not rejected, and a guide
 * stores its id as a field.
 */
export async function publish(db: Firestore, content: Content, { dryRun = false } = {}) {
  const { rotation, quotes: newQuotes, crowded } = arrange(content.passages);
  const catalogue: Catalogue = {
    rotation,
    guides: [...content.guides].sort((a, b) => a.order - b.order).map(({ bodyMarkdown: _text, ...summary }) => summary),
  };
  const catalogueRef = docOf(db, catalogues, CATALOGUE_ID);
  const wanted = new Map<string, object>([
    [catalogueRef.path, catalogue],
    ...newQuotes.map(quote => [docOf(db, quotes, String(quote.dayIndex)).path, quote] as const),
    ...content.guides.map(guide => [docOf(db, guides, guide.id).path, guide] as const),
  ]);

  const [oldCatalogue, oldQuotes, oldGuides] = await Promise.all([
    catalogueRef.withConverter(null).get(),
    collectionOf(db, quotes).withConverter(null).get(),
    collectionOf(db, guides).withConverter(null).get(),
  ]);
  const stored = new Map(
    [oldCatalogue, ...oldQuotes.docs, ...oldGuides.docs].map(old => [old.ref.path, old.data()]),
  );
  const outdated = [...wanted].filter(([path, data]) => !isDeepStrictEqual(stored.get(path), data));
  const withdrawn = [...stored.keys()].filter(path => !wanted.has(path));
  const writes = outdated.length + withdrawn.length;

  if (writes > 0 && !dryRun) {
    const batch = db.batch();
    outdated.forEach(([path, data]) => batch.set(db.doc(path), data));
    withdrawn.forEach(path => batch.delete(db.doc(path)));
    await batch.commit();
  }
  return {
    rotation,
    crowded,
    writes,
    changes: [
      ...quoteChanges(validRecords(quotes, oldQuotes.docs), newQuotes),
      ...guideChanges(validRecords(guides, oldGuides.docs), content.guides),
    ],
  };
}
