import type { ServerDeps } from '../../functions/src/features';

export async function sampleJournal(_deps: ServerDeps) {}
