import type { Persistence } from '../persistence';

export const timesReducers = (_persistence: Persistence) => ({});
