import type { UserRecord } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collectionOf, docOf, readDoc, whereInstant } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import { readMember, updateMember } from '../../functions/src/core/members';
import { reports } from '../../functions/src/core/reports';
import { subscriptions } from '../../functions/src/premium/subscriptions';
import { resetSchema } from '../../libs/domain/credentials';
import { endOfDate, isRealDate, localDateSchema } from '../../libs/domain/localDate';
import { users, withGrant } from '../../libs/domain/member';
import { premiumEndOf } from '../../libs/domain/premium/subscription';
import { idSchema, tidyName } from '../../libs/domain/text';
import { SetupError } from '../support/prerequisites';
import { quoted } from './quoted';

const LISTED_NAMESAKES = 20;

const countOf = async (query: Query<unknown>) => (await query.count().get()).data().count;

const timeOf = (instant: number | null) => (instant ? new Date(instant).toISOString() : 'none');

const table = (rows: Record<string, string | number>) =>
  Object.entries(rows)
    .map(([label, value]) => `${label.padEnd(15)}${value}`)
    .join('\n');

async function loginsFor({ auth }: ServerContext, typed: string) {
  const address = v.safeParse(resetSchema, { email: typed });
  const uid = typed.trim();
  const asUid = v.is(v.pipe(idSchema, v.maxLength(128)), uid) ? [{ uid }] : [];
  return (await auth.getUsers(address.success ? [address.output] : asUid)).users;
}

/** The uid for a uid or an email. A name is not enough to act on, since names are shared. */
export async function uidOf(context: ServerContext, typed: string) {
  const [login] = await loginsFor(context, typed);
  if (!login) {
    throw new SetupError(`No account has the id or email ${quoted(typed)}.`);
  }
  return login.uid;
}

async function describe({ db }: ServerContext, { uid, email, disabled }: UserRecord) {
  const [member, subscription, reported] = await Promise.all([
    readMember(db, uid),
    readDoc(docOf(db, subscriptions, uid)),
    countOf(collectionOf(db, reports).where('reportedId', '==', uid)),
  ]);
  return table({
    Member: uid,
    Name: member ? quoted(member.displayName) : 'none yet',
    Email: email ? quoted(email) : 'none',
    Standing: disabled ? 'suspended' : 'active',
    Joined: timeOf(member?.createdAt ?? null),
    'Premium until': timeOf(member?.premiumUntil ?? null),
    'Granted until': timeOf(member?.grantedUntil ?? null),
    Subscription: subscription
      ? `${subscription.plan}, ${subscription.status}, ${subscription.store}`
      : 'none',
    'Open reports': reported,
  });
}

/** Finds by uid, email or exact name. It shows nothing of a member's faith, prayers or words. */
export async function lookUp(context: ServerContext, typed: string) {
  const named = await collectionOf(context.db, users)
    .where('displayName', '==', tidyName(typed))
    .select()
    .limit(LISTED_NAMESAKES)
    .get();
  const exact = await loginsFor(context, typed);
  const found = exact.length
    ? exact
    : (await context.auth.getUsers(named.docs.map(({ id }) => ({ uid: id })))).users;
  if (found.length === 0) {
    throw new SetupError(`No account has the id, email or exact name ${quoted(typed)}.`);
  }
  return (await Promise.all(found.map(login => describe(context, login)))).join('\n\n');
}

/** Bars sign-in. A session already open ends with its ID token, within the hour. */
export async function suspend({ auth }: ServerContext, uid: string) {
  await auth.updateUser(uid, { disabled: true });
  await auth.revokeRefreshTokens(uid);
}

export const unsuspend = ({ auth }: ServerContext, uid: string) =>
  auth.updateUser(uid, { disabled: false });

/** Gives Premium through the member's own `lastDate`, in place of any earlier grant. Paid time stays. */
export async function grantPremium({ db }: ServerContext, uid: string, lastDate: string) {
  if (!v.is(localDateSchema, lastDate) || !isRealDate(lastDate)) {
    throw new SetupError(`${quoted(lastDate)} is not a date. Write it as YYYY-MM-DD.`);
  }
  return db.runTransaction(async transaction => {
    const member = await readMember(db, uid, transaction);
    const subscription = await readDoc(docOf(db, subscriptions, uid), transaction);
    if (!member) {
      throw new SetupError(`${uid} has not finished joining, so cannot hold Premium yet.`);
    }
    const grantedUntil = endOfDate(lastDate, member.timeZone);
    const paidUntil =
      member.premiumUntil === member.grantedUntil
        ? subscription && premiumEndOf(subscription)
        : member.premiumUntil;
    const premiumUntil = withGrant({ grantedUntil }, paidUntil ?? 0);
    updateMember(db, transaction, uid, { grantedUntil, premiumUntil });
    return `Premium for ${uid} ends at ${timeOf(premiumUntil)}.`;
  });
}

export async function countMembers({ db, now }: ServerContext) {
  const running = whereInstant(db, subscriptions, 'currentPeriodEnd', '>', now());
  return table({
    Members: await countOf(collectionOf(db, users)),
    Premium: await countOf(whereInstant(db, users, 'premiumUntil', '>', now())),
    Subscribers: await countOf(running.where('sandbox', '==', false)),
    Granted: await countOf(whereInstant(db, users, 'grantedUntil', '>', now())),
    'Open reports': await countOf(collectionOf(db, reports)),
  });
}
