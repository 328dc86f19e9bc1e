import type { ServerDeps } from '../../functions/src/features';
import { createMember } from './members';
import { PEOPLE } from './people';

export async function sampleCommunity(deps: ServerDeps) {
  await Promise.all(PEOPLE.map(person => createMember(deps, person)));
}
