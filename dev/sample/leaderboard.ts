import type { ServerDeps } from '../../functions/src/features';
import { chooseListing } from '../../functions/src/leaderboard/listing';
import { LOGINS } from './logins';
import { PEOPLE } from './people';

export async function sampleLeaderboard(deps: ServerDeps) {
  const listed = [LOGINS.premium, ...PEOPLE.filter(person => person.premium)];
  await Promise.all(listed.map(({ uid }) => chooseListing(deps, uid, true)));
}
