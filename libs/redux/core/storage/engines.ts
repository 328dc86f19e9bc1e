import pLimit from 'p-limit';
import type { Storage } from 'redux-persist';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../../ports/device';
import { readStored, versionOf, type Format } from './format';

/**
 * redux-persist takes a failed read for an empty store and would write over it. This engine does
 * not let it. A value that was never written is looked for under `formerKey`.
 */
export function guardedEngine(storage: KeyValueStorage, formerKey?: string): Storage {
  let readFailed = false;
  return {
    async getItem(key: string) {
      try {
        return (await storage.getItem(key)) ?? (formerKey && (await storage.getItem(formerKey)));
      } catch {
        readFailed = true;
      }
    },
    // These values can be fetched or chosen again, so a full disk is not worth a warning.
    setItem: async (key: string, value: string) =>
      readFailed ? undefined : storage.setItem(key, value).catch(() => {}),
    removeItem: (key: string) => storage.removeItem(key),
  };
}

const envelopeSchema = v.object({ version: v.number(), entry: v.unknown() });

export interface StorageEvents {
  onUnreadable(): void;
  onWrite(succeeded: boolean): void;
}

type ById<Entry = unknown> = Record<string, Entry>;

/** How a slice holds its entries in memory. */
export interface Layout<Entries = ById, Entry = unknown> {
  arrange(stored: ById<Entry>): Entries;
  /** The entries of each state. It may leave out those that are the same in both. */
  narrow(before: Entries, after: Entries): [ById<Entry>, ById<Entry>];
}

const BY_ID: Layout = { arrange: stored => stored, narrow: (before, after) => [before, after] };

/**
 * Stores one slice's `entries` under a key each. An entry that could not be read is never
 * touched, new ones are still saved beside it, and no value nears Android's 2 MB read limit.
 */
export function entriesEngine(
  storage: KeyValueStorage,
  prefix: string,
  format: Format<unknown>,
  { onUnreadable, onWrite }: StorageEvents,
  layout = BY_ID,
) {
  const onDisk = new Map<string, unknown>();
  const oneAtATime = pLimit(1);
  /** What has changed since it was last written. A removed entry is undefined. */
  const changes = new Map<string, unknown>();
  let latest: ById = {};

  async function read(key: string) {
    const text = await storage.getItem(key);
    try {
      const { version, entry } = v.parse(envelopeSchema, JSON.parse(text ?? ''));
      onDisk.set(key.slice(prefix.length), readStored(format, version, entry));
    } catch {
      onUnreadable();
    }
  }

  async function write() {
    const due = [...changes];
    for (const [id, entry] of due) {
      if (entry !== undefined && onDisk.get(id) !== entry) {
        await storage.setItem(prefix + id, JSON.stringify({ version: versionOf(format), entry }));
        onDisk.set(id, entry);
      }
    }
    for (const [id, entry] of due) {
      if (entry === undefined && onDisk.has(id)) {
        await storage.removeItem(prefix + id);
        onDisk.delete(id);
      }
      if (changes.get(id) === entry) {
        changes.delete(id);
      }
    }
  }

  /** Writes whatever the disk lacks, and says whether it now has everything. */
  const flush = () =>
    oneAtATime(async () => {
      const [{ status }] = await Promise.allSettled([write()]);
      onWrite(status === 'fulfilled');
      return status === 'fulfilled';
    });

  function save(entries: ById) {
    const [before, after] = layout.narrow(latest, entries);
    latest = entries;
    for (const id of Object.keys({ ...after, ...before })) {
      changes.set(id, after[id]);
    }
    return flush();
  }

  return {
    flush,
    async getItem() {
      const keys = await storage.getAllKeys().catch((): string[] => []);
      await Promise.allSettled(keys.filter(key => key.startsWith(prefix)).map(read));
      latest = layout.arrange(Object.fromEntries(onDisk));
      return { entries: latest };
    },
    setItem: (_key: string, state: { entries: ById }) => save(state.entries),
    removeItem: () => save({}),
  };
}
