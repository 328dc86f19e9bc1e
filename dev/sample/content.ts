import type { ServerDeps } from '../../functions/src/features';

export async function sampleContent(_deps: ServerDeps) {}
