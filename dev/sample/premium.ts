import type { ServerDeps } from '../../functions/src/features';

export async function samplePremium(_deps: ServerDeps) {}
