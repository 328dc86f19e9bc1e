import type { ServerDeps } from '../../functions/src/features';
import { verify } from '../../functions/src/premium/verify';
import { fakeReceipt } from '../fakeReceipt';
import { LOGINS } from './logins';

export async function samplePremium(deps: ServerDeps) {
  const purchase = {
    id: 'sample',
    plan: 'yearly',
    boughtAt: deps.now(),
    status: 'active',
  } as const;
  await verify(deps, [], LOGINS.premium.uid, fakeReceipt(purchase));
}
