import type { ContentBackend } from '../../../libs/ports/content';
import type { Connection } from './connection';

export function contentBackend(_connection: Connection): ContentBackend {
  return {};
}
