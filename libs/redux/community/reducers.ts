import type { Persistence } from '../persistence';

export const communityReducers = (_persistence: Persistence) => ({});
