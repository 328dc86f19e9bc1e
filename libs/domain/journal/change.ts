import { newestFirst, type Reflection } from './reflection';

/** What waits in the outbox for one reflection. A later change takes an earlier one's place. */
export interface Change {
  /** An `unshare` is a save with no new words, so a refusal has none to give back. */
  kind: 'save' | 'unshare' | 'delete';
  reflection: Reflection;
  /** Whether its photo is still only on this phone. */
  newPhoto: boolean;
  /** Whether the server had it, and the feed may have. A restart leaves only the newest page to tell by. */
  wasSaved: boolean;
  wasShared: boolean;
}

/** The journal as it will be once the changes have been sent. */
export function withUnsent(saved: Reflection[], changes: Change[]) {
  if (changes.length === 0) {
    return saved;
  }
  const changed = new Set(changes.map(({ reflection }) => reflection.id));
  return [
    ...saved.filter(({ id }) => !changed.has(id)),
    ...changes.filter(({ kind }) => kind !== 'delete').map(({ reflection }) => reflection),
  ].sort(newestFirst);
}
