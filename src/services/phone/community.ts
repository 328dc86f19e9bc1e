import type { CommunityDevice } from '../../../libs/ports/community';
import { backgroundPush } from './backgroundPush';

export const communityDevice: CommunityDevice = {
  push: backgroundPush,
};
