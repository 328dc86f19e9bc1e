import type { ServerDeps } from '../../functions/src/features';

export async function sampleTimes(_deps: ServerDeps) {}
