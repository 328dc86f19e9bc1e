import type { Persistence } from '../persistence';

export const contentReducers = (_persistence: Persistence) => ({});
