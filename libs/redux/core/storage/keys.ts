import type { KeyValueStorage } from '../../../ports/device';

/** Every stored key starts with one of these, which decides how long it lives. */
export const DEVICE_PREFIX = 'device:';
export const CACHE_PREFIX = 'cache:';

/** Copies of what the server holds, cleared at sign-out. */
export const cachePrefix = (uid: string) => `${CACHE_PREFIX}${uid}:`;

/** What exists nowhere else yet, kept for its owner through sign-out. */
export const keptPrefix = (uid: string) => `kept:${uid}:`;

/** The accounts for which this phone keeps something. */
export async function keptAccounts(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap(key => /^kept:([^:]+):/.exec(key)?.[1] ?? []))];
}

export async function removeKeys(storage: KeyValueStorage, matches: (key: string) => boolean) {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(matches).map(key => storage.removeItem(key)));
}
