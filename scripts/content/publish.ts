import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { CATALOGUE_PATH, type Catalogue } from '../../libs/domain/content/catalogue';
import type { Guide } from '../../libs/domain/content/guide';
import type { Quote } from '../../libs/domain/content/quote';
import { guideChanges, quoteChanges } from './changes';
import type { Content } from './readContent';
import { arrange } from './rotation';

/** Makes the database match the content in one commit, so that no phone meets half a rotation. */
export async function publish(db: Firestore, { passages, guides }: Content, { dryRun = false } = {}) {
  const { rotation, quotes, crowded } = arrange(passages);
  const catalogue: Catalogue = {
    rotation,
    guides: [...guides].sort((a, b) => a.order - b.order).map(({ bodyMarkdown: _text, ...listing }) => listing),
  };
  const wanted = new Map<string, object>([
    [CATALOGUE_PATH, catalogue],
    ...quotes.map(quote => [`quotes/${quote.dayIndex}`, quote] as const),
    ...guides.map(guide => [`guides/${guide.id}`, guide] as const),
  ]);

  const [oldCatalogue, oldQuotes, oldGuides] = await Promise.all([
    db.doc(CATALOGUE_PATH).get(),
    db.collection('quotes').get(),
    db.collection('guides').get(),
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
      ...quoteChanges(oldQuotes.docs.map(old => old.data() as Quote), quotes),
      ...guideChanges(oldGuides.docs.map(old => old.data() as Guide), guides),
    ],
  };
}
