import type { PushService } from '../../../libs/ports/community';

export interface CommunityAdapters {
  push: Pick<PushService, 'send'>;
}

/** Daywick has no push provider: the Activity list is the delivery. A provider's sender goes here. */
export function communityAdapters(): CommunityAdapters {
  return { push: { send: async () => {} } };
}
