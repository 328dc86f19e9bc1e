import { isDeepStrictEqual } from 'node:util';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collectionOf, docOf } from '../../functions/src/core/collections';
import type { Collection } from '../../libs/domain/collection';
import { CATALOGUE_ID, catalogues } from '../../libs/domain/content/catalogue';
import { guides } from '../../libs/domain/content/guide';
import { ENGLISH, idIn } from '../../libs/domain/content/language';
import { quotes, type Rotation } from '../../libs/domain/content/quote';
import { guideChanges, quoteChanges } from './changes';
import type { Content } from './readContent';
import { arrange } from './rotation';

function validRecords<Data>({ schema }: Collection<Data>, snapshots: QueryDocumentSnapshot[]) {
  return snapshots
    .map(snapshot => v.safeParse(schema, snapshot.data()))
    .flatMap(result => (result.success ? [result.output] : []));
}

type Pages = Pick<Content, 'guides' | 'courses'>;

const translatedIfAny = <Item extends { id: string }>(english: Item[], translated: Item[]) =>
  english.map(item => translated.find(({ id }) => id === item.id) ?? item);

/** Parsing drops every field that a catalogue does not have, and so all the text. */
const catalogueOf = (rotation: Rotation, english: Pages, translated: Pages) =>
  v.parse(catalogues.schema, {
    rotation,
    guides: translatedIfAny(english.guides, translated.guides).sort((a, b) => a.order - b.order),
    courses: translatedIfAny(english.courses, translated.courses),
  });

/**
 * Makes the database match the content in one commit, so that no phone reads half a rotation.
 * It compares and writes raw documents: a damaged one must be replaced, not rejected, and a guide
 * stores its id as a field.
 */
export async function publish(db: Firestore, content: Content, { dryRun = false } = {}) {
  const { rotation, quotes: newQuotes, crowded } = arrange(content.passages);
  const languages = [{ ...content, language: ENGLISH }, ...content.translations];
  const newGuides = languages
    .flatMap(pages => [...pages.guides, ...pages.courses.flatMap(course => course.days)])
    .map(guide => ({ ...guide, id: idIn(guide.language, guide.id) }));
  const wanted = new Map<string, object>([
    ...languages.map(pages => [docOf(db, catalogues, idIn(pages.language, CATALOGUE_ID)).path, catalogueOf(rotation, content, pages)] as const),
    ...newQuotes.map(quote => [docOf(db, quotes, String(quote.dayIndex)).path, quote] as const),
    ...newGuides.map(guide => [docOf(db, guides, guide.id).path, guide] as const),
  ]);

  const [oldCatalogues, oldQuotes, oldGuides] = await Promise.all([
    collectionOf(db, catalogues).withConverter(null).get(),
    collectionOf(db, quotes).withConverter(null).get(),
    collectionOf(db, guides).withConverter(null).get(),
  ]);
  const stored = new Map(
    [...oldCatalogues.docs, ...oldQuotes.docs, ...oldGuides.docs].map(old => [old.ref.path, old.data()]),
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
      ...guideChanges(validRecords(guides, oldGuides.docs), newGuides),
    ],
  };
}
