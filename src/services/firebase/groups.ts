import type { GroupsBackend } from '../../../libs/ports/groups';
import type { Connection } from './connection';

export function groupsBackend(_connection: Connection): GroupsBackend {
  return {};
}
