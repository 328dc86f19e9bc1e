export interface CommunityAdapters {}

export function communityAdapters(): CommunityAdapters {
  return {};
}
