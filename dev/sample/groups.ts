import type { ServerDeps } from '../../functions/src/features';

export async function sampleGroups(_deps: ServerDeps) {}
