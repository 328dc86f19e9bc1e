import * as v from 'valibot';
import type { KeyValueStorage } from '../../../libs/ports/device';

const KEY = 'device:account';

const noteSchema = v.object({
  uid: v.string(),
  email: v.nullable(v.string()),
  provider: v.picklist(['password', 'apple']),
  revoked: v.optional(v.picklist(['deleted', 'suspended', 'expired'])),
});

type Note = v.InferOutput<typeof noteSchema>;

/** Our own note of who is signed in. Without it a launch only waits longer, so storage may fail. */
export function lastAccountOn(storage: KeyValueStorage) {
  let latest = storage
    .getItem(KEY)
    .then<Note | null>(saved => v.parse(noteSchema, JSON.parse(saved ?? '')))
    .catch(() => null);
  return {
    read: () => latest,
    write(note: Note | null) {
      latest = Promise.resolve(note);
      const written = note ? storage.setItem(KEY, JSON.stringify(note)) : storage.removeItem(KEY);
      return written.catch(() => {});
    },
  };
}
