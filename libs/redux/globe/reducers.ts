import type { Persistence } from '../persistence';

export const globeReducers = (_persistence: Persistence) => ({});
