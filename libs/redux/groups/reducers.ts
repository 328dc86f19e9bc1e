import type { Persistence } from '../persistence';

export const groupsReducers = (_persistence: Persistence) => ({});
