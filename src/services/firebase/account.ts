import type { AccountBackend } from '../../../libs/ports/account';
import type { Connection } from './connection';

export function accountBackend(_connection: Connection): AccountBackend {
  return {};
}
