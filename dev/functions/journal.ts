import type { ServerContext } from '../../functions/src/core/context';
import type { JournalAdapters } from '../../functions/src/journal/adapters';

export function journalFakes(_context: ServerContext): JournalAdapters {
  return {};
}
