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

type Entries = Record<string, unknown>;

/**
 * Stores one slice's `entries` under a key each. An entry that could not be read is never
 * touched, new ones are still saved beside it, and no value nears Android's 2 MB read limit.
 */
export function entriesEngine(
  storage: KeyValueStorage,
  prefix: string,
  format: Format<unknown>,
  { onUnreadable, onWrite }: StorageEvents,
) {
  const onDisk = new Map<string, unknown>();
  const oneAtATime = pLimit(1);
  let wanted: Entries | undefined;

  async function read(key: string) {
    const text = await storage.getItem(key);
    try {
      const { version, entry } = v.parse(envelopeSchema, JSON.parse(text ?? ''));
      onDisk.set(key.slice(prefix.length), readStored(format, version, entry));
    } catch {
      onUnreadable();
    }
  }

  async function write(entries: Entries) {
    for (const [id, entry] of Object.entries(entries)) {
      if (onDisk.get(id) !== entry) {
        await storage.setItem(prefix + id, JSON.stringify({ version: versionOf(format), entry }));
        onDisk.set(id, entry);
      }
    }
    for (const id of onDisk.keys()) {
      if (!(id in entries)) {
        await storage.removeItem(prefix + id);
        onDisk.delete(id);
      }
    }
  }

  /** Writes whatever the disk lacks, and says whether it now has everything. */
  const flush = () =>
    oneAtATime(async () => {
      const [{ status }] = await Promise.allSettled([wanted && write(wanted)]);
      onWrite(status === 'fulfilled');
      return status === 'fulfilled';
    });

  return {
    flush,
    async getItem() {
      const keys = await storage.getAllKeys().catch((): string[] => []);
      await Promise.allSettled(keys.filter(key => key.startsWith(prefix)).map(read));
      return { entries: Object.fromEntries(onDisk) };
    },
    setItem(_key: string, state: { entries: Entries }) {
      wanted = state.entries;
      return flush();
    },
    removeItem() {
      wanted = {};
      return flush();
    },
  };
}
