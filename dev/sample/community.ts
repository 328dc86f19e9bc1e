import type { ServerDeps } from '../../functions/src/features';

export async function sampleCommunity(_deps: ServerDeps) {}
