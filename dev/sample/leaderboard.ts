import type { ServerDeps } from '../../functions/src/features';
import { setOptIn } from '../../functions/src/leaderboard/entries';
import { LOGINS } from './logins';
import { PEOPLE } from './people';

export async function sampleLeaderboard(deps: ServerDeps) {
  const listed = [LOGINS.premium, ...PEOPLE.filter(person => person.premium)];
  await Promise.all(listed.map(({ uid }) => setOptIn(deps, uid, true)));
}
