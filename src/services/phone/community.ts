import type { CommunityDevice } from '../../../libs/ports/community';

/** Daywick has no push provider, so no token ever arrives: the Activity list is the delivery. */
export const communityDevice: CommunityDevice = {
  push: { register: async () => {}, onToken: () => () => {}, unregister: async () => {} },
};
