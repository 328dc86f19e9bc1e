import type { GlobeBackend } from '../../../libs/ports/globe';
import type { Connection } from './connection';

export function globeBackend(_connection: Connection): GlobeBackend {
  return {};
}
