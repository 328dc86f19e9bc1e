import * as v from 'valibot';
import { localDateSchema } from '../localDate';
import { hasVisibleText, type Reflection } from './reflection';

const RETURN_REASONS = ['limit', 'changedElsewhere', 'deleted', 'futureDate', 'slur'] as const;

export const returnReason = (refusal: string) =>
  RETURN_REASONS.find(reason => reason === refusal) ?? 'other';

/** Words that are not saved yet. A date, or a reflection, can have several. */
export const draftSchema = v.object({
  id: v.string(),
  reflectionId: v.string(),
  localDate: localDateSchema,
  text: v.string(),
  shared: v.boolean(),
  photoKey: v.nullable(v.string()),
  /** Whether its photo is still only on this phone. */
  newPhoto: v.boolean(),
  /** The saved photo that the member took off. */
  removedPhotoKey: v.optional(v.string()),
  /** The revision that it was saved as. On a full disk a draft outlives its save. */
  savedAs: v.optional(v.string()),
  /** The revisions of the version that it edits; empty for a new reflection. */
  basedOn: v.array(v.string()),
  /** False while the editor has only been opened. */
  touched: v.boolean(),
  /** Why the server sent it back. */
  returned: v.nullable(v.picklist([...RETURN_REASONS, 'other'])),
  /** Sent back as over the free limit, and not opened or changed since. */
  awaitsRoom: v.optional(v.boolean()),
});

export type Draft = v.InferOutput<typeof draftSchema>;

export const isNewReflection = (draft: Draft) => draft.basedOn.length === 0;

export function draftOf(
  id: string,
  reflection: Omit<Reflection, 'userId' | 'createdAt' | 'updatedAt'>,
): Draft {
  const { id: reflectionId, revisions: basedOn, localDate, text, shared, photoKey } = reflection;
  const unchanged = { newPhoto: false, touched: false, returned: null };
  return { id, reflectionId, basedOn, localDate, text, shared, photoKey, ...unchanged };
}

/** The same words as a reflection of their own. A saved photo stays with the one that holds it. */
export function asNewReflection(draft: Draft, reflectionId: string): Draft {
  return { ...draft, reflectionId, basedOn: [], photoKey: draft.newPhoto ? draft.photoKey : null };
}

/** The same words as an edit of a newer version, whose photo stays unless the member replaced or removed it. */
export function asEditOf(draft: Draft, saved: Reflection): Draft {
  const keepsSavedPhoto = !draft.newPhoto && draft.removedPhotoKey !== saved.photoKey;
  return {
    ...draft,
    basedOn: saved.revisions,
    photoKey: keepsSavedPhoto ? saved.photoKey : draft.photoKey,
  };
}

/** Whether it holds anything that its reflection, if there is one, does not. */
export function isWorthKeeping(draft: Draft, saved: Reflection | undefined) {
  const text = draft.text.trim();
  const differs =
    text !== saved?.text || draft.shared !== saved.shared || draft.photoKey !== saved.photoKey;
  const isSaved = saved?.revisions.some(revision => revision === draft.savedAs);
  const hasContent = hasVisibleText(text) || draft.newPhoto;
  // A returned draft matches its own refused save until that has left the outbox.
  return draft.touched && hasContent && !isSaved && (differs || draft.returned !== null);
}
