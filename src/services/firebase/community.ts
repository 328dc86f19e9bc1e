import type { CommunityBackend } from '../../../libs/ports/community';
import type { Connection } from './connection';

export function communityBackend(_connection: Connection): CommunityBackend {
  return {};
}
