import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../ports/device';

/** redux-persist takes a failed read for an empty store and would write over it. This engine does not let it. */
export function guardedEngine(storage: KeyValueStorage): Storage {
  const unread = new Set<string>();
  return {
    getItem: (key: string) =>
      storage.getItem(key).catch(() => {
        unread.add(key);
        return null;
      }),
    setItem: async (key: string, value: string) =>
      unread.has(key) ? undefined : storage.setItem(key, value),
    removeItem: (key: string) => storage.removeItem(key),
  };
}

interface StoredEntry {
  version: number;
  entry: unknown;
}

/**
 * Stores one slice's `entries` under a key each. An entry that could not be read is never
 * touched, new ones are still saved beside it, and no value nears Android's 2 MB read limit.
 */
export function entriesEngine(storage: KeyValueStorage, version: number) {
  const known = new Map<string, string>();
  let lastWrite = Promise.resolve();
  let writeLatest = async () => {};

  async function write(key: string, entries: Record<string, unknown>) {
    const wanted = new Map(
      Object.entries(entries).map(([id, entry]) => [
        `${key}:${id}`,
        JSON.stringify({ version, entry }),
      ]),
    );
    for (const [entryKey, text] of wanted) {
      if (known.get(entryKey) !== text) {
        await storage.setItem(entryKey, text);
        known.set(entryKey, text);
      }
    }
    for (const entryKey of known.keys()) {
      if (!wanted.has(entryKey)) {
        await storage.removeItem(entryKey);
        known.delete(entryKey);
      }
    }
  }

  function writeInTurn(key: string, entries: Record<string, unknown>) {
    writeLatest = () => write(key, entries);
    lastWrite = lastWrite.then(writeLatest, writeLatest);
    return lastWrite;
  }

  return {
    async getItem(key: string) {
      const prefix = `${key}:`;
      const entries: Record<string, unknown> = {};
      let oldest = version;
      const keys = await storage.getAllKeys().catch((): string[] => []);
      await Promise.allSettled(
        keys
          .filter(entryKey => entryKey.startsWith(prefix))
          .map(async entryKey => {
            const text = (await storage.getItem(entryKey)) ?? '';
            const stored = JSON.parse(text) as StoredEntry;
            entries[entryKey.slice(prefix.length)] = stored.entry;
            oldest = Math.min(oldest, stored.version);
            known.set(entryKey, text);
          }),
      );
      return JSON.stringify({
        entries: JSON.stringify(entries),
        _persist: JSON.stringify({ version: oldest }),
      });
    },
    setItem(key: string, state: string) {
      const { entries } = JSON.parse(state) as { entries: string };
      return writeInTurn(key, JSON.parse(entries) as Record<string, unknown>);
    },
    removeItem: (key: string) => writeInTurn(key, {}),
    /** Tries a failed write again, and rejects if the disk still lacks something. */
    catchUp: () => (lastWrite = lastWrite.catch(writeLatest)),
  };
}
