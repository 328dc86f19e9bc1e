import type { TimesBackend } from '../../../libs/ports/times';
import type { Connection } from './connection';

export function timesBackend(_connection: Connection): TimesBackend {
  return {};
}
