import type { CommunityDevice } from '../../../libs/ports/community';

export const communityDevice: CommunityDevice = {};
