import type { ServerDeps } from '../../functions/src/features';

export async function sampleLeaderboard(_deps: ServerDeps) {}
