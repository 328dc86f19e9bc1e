import type { JournalBackend } from '../../../libs/ports/journal';
import type { Connection } from './connection';

export function journalBackend(_connection: Connection): JournalBackend {
  return {};
}
