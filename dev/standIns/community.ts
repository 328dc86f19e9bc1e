import type { CommunityDevice } from '../../libs/ports/community';

export const communityStandIns: CommunityDevice = {};
