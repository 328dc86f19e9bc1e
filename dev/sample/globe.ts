import type { ServerDeps } from '../../functions/src/features';

export async function sampleGlobe(_deps: ServerDeps) {}
