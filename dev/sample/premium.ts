import { readMember } from '../../functions/src/core/members';
import type { ServerDeps } from '../../functions/src/features';
import { verify } from '../../functions/src/premium/verify';
import { fakeReceipt } from '../fakeReceipt';
import { LOGINS } from './logins';

export async function samplePremium(deps: ServerDeps) {
  const { uid } = LOGINS.premium;
  const member = await readMember(deps.db, uid);
  if (member) {
    await verify(
      deps,
      [],
      { uid, member, signedInAt: 0 },
      fakeReceipt({ id: 'sample', plan: 'yearly', boughtAt: deps.now(), status: 'active' }),
    );
  }
}
