import * as v from 'valibot';
import { docOf, readDoc } from '../../functions/src/core/collections';
import type { ServerDeps } from '../../functions/src/features';
import { serverSecrets } from '../../functions/src/journal/firestorePhotos';
import { collection } from '../../libs/domain/collection';
import { SetupError } from '../../scripts/support/prerequisites';
import { sampleCommunity } from './community';
import { sampleContent } from './content';
import { sampleGlobe } from './globe';
import { sampleGroups } from './groups';
import { sampleJournal } from './journal';
import { sampleLeaderboard } from './leaderboard';
import { LOGINS } from './logins';
import { createMember } from './members';
import { samplePremium } from './premium';
import { sampleTimes } from './times';

const progress = collection(serverSecrets.name, v.object({ whole: v.optional(v.boolean()) }));

/** Fills empty emulators once. Later starts keep whatever has been done in them, and only refresh the content and the globe. */
export async function loadSample(deps: ServerDeps) {
  await sampleContent(deps);
  await sampleGlobe(deps);
  const loaded = docOf(deps.db, progress, 'sample');
  const earlier = await readDoc(loaded);
  if (earlier?.whole) {
    return;
  }
  if (earlier) {
    throw new SetupError('The sample data was only half loaded. Delete .dev-data and start again.');
  }
  await loaded.set({});
  await Promise.all(Object.values(LOGINS).map(login => createMember(deps, login)));
  for (const load of [
    sampleJournal,
    samplePremium,
    sampleTimes,
    sampleCommunity,
    sampleGroups,
    sampleLeaderboard,
  ]) {
    await load(deps);
  }
  await loaded.set({ whole: true });
}
