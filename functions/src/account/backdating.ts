import type { ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';

/** The rules cannot see when an account signed up, so only the server can vouch for an earlier start. */
export async function backdate({ db, auth }: ServerContext, uid: string, heldAt: number) {
  const { metadata } = await auth.getUser(uid);
  const createdAt = Math.max(heldAt, Date.parse(metadata.creationTime));
  await db.runTransaction(async transaction => {
    const member = await readMember(db, uid, transaction);
    if (member && createdAt < member.createdAt) {
      updateMember(db, transaction, uid, { createdAt });
    }
  });
}
