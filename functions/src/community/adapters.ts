import type { PushService } from '../../../libs/ports/community';

export interface CommunityAdapters {
  push: Pick<PushService, 'send'> | null;
}

/** Daywick has no push provider, so phones check Activity for themselves. Add a provider's sender here. */
export function communityAdapters(): CommunityAdapters {
  return { push: null };
}
