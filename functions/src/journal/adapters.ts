import type { ServerContext } from '../core/context';

export interface JournalAdapters {}

export function journalAdapters(_context: ServerContext): JournalAdapters {
  return {};
}
