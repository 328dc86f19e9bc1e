import type { Persistence } from '../persistence';

export const premiumReducers = (_persistence: Persistence) => ({});
