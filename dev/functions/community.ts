import type { CommunityAdapters } from '../../functions/src/community/adapters';

export function communityFakes(): CommunityAdapters {
  return {};
}
