import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { ChangeReceipt } from '../../../libs/domain/journal/endpoints';
import { FREE_REFLECTIONS, type Reflection } from '../../../libs/domain/journal/reflection';
import { hasSeen, revised, type Revisions } from '../../../libs/domain/journal/revisions';
import { summaryAfter } from '../../../libs/domain/journal/summary';
import { localDateAt } from '../../../libs/domain/localDate';
import { isPremiumAt } from '../../../libs/domain/member';
import { refused } from '../../../libs/ports/errors';
import { syncReflectionPost } from '../community/reflectionPost';
import { readMember } from '../core/members';
import type { JournalContext } from './adapters';
import { noteCheck, runCheck, type PhotoCheck } from './photos';
import {
  readReflection,
  readSummary,
  reflectionRef,
  reflectionsOf,
  reflectionsOn,
  summaryRef,
  tombstones,
  writeReflection,
} from './records';

/** A date that has not begun here is today for nobody. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

interface Outcome {
  receipt: ChangeReceipt;
  droppedPhoto?: PhotoCheck;
  clashed?: boolean;
}

async function readScene(
  context: JournalContext,
  transaction: Transaction,
  uid: string,
  id: string,
) {
  const { db } = context;
  // Every change writes the summary, so reading it makes one member's changes take turns.
  const [member, summary, stored, tombstone] = await Promise.all([
    readMember(db, uid, transaction),
    readSummary(db, uid, transaction),
    readReflection(db, id, transaction),
    transaction.get(tombstones(db).doc(`${uid}.${id}`)),
  ]);
  if (!member) {
    throw refused('noAccount');
  }
  if (stored && stored.userId !== uid) {
    throw refused('denied');
  }
  return { context, db, transaction, uid, member, summary, stored, tombstone };
}

type Scene = Awaited<ReturnType<typeof readScene>>;

function unchanged({ stored, summary }: Scene): Outcome {
  return { receipt: { reflection: stored, summary, previousVersion: summary.version } };
}

/** Replaces `subject` with `after`, in one commit with its feed post and the summary. */
async function replace(scene: Scene, subject: Reflection, after: Reflection | null) {
  const { context, db, transaction, uid, member, stored: before } = scene;
  const { id: reflectionId, localDate: date } = subject;
  const sameDay = reflectionsOn(db, uid, date).limit(2).count();
  const written = after !== null || (await transaction.get(sameDay)).data().count > 1;
  const gained = Number(after !== null) - Number(before !== null);
  const summary = summaryAfter(scene.summary, { date, gained, written });

  transaction.set(summaryRef(db, uid), summary);
  if (after) {
    writeReflection(db, after, transaction);
  } else {
    transaction.delete(reflectionRef(db, reflectionId));
  }
  syncReflectionPost(context, transaction, { uid, member, reflectionId, before, after });

  const outcome: Outcome = {
    receipt: { reflection: after, summary, previousVersion: scene.summary.version },
  };
  if (before?.photoKey && before.photoKey !== after?.photoKey) {
    const photo = { userId: uid, reflectionId, photoKey: before.photoKey };
    outcome.droppedPhoto = noteCheck(context, transaction, photo);
  }
  return outcome;
}

/** Words that the caller has not seen stay. A wish to leave the feed is granted all the same. */
async function clash(scene: Scene, stored: Reflection, staysShared: boolean) {
  // A version of its own, or the other device's next edit would share it again.
  const revisions = revised(stored.revisions, randomUUID());
  const outcome =
    stored.shared && !staysShared
      ? await replace(scene, stored, { ...stored, revisions, shared: false })
      : unchanged(scene);
  return { ...outcome, clashed: true };
}

async function requireRoom({ context, db, transaction, uid, member }: Scene) {
  if (isPremiumAt(member, context.now())) {
    return;
  }
  const saved = await transaction.get(reflectionsOf(db, uid).limit(FREE_REFLECTIONS).count());
  if (saved.data().count >= FREE_REFLECTIONS) {
    throw refused('limit');
  }
}

async function change(
  context: JournalContext,
  uid: string,
  id: string,
  decide: (scene: Scene) => Promise<Outcome>,
) {
  const { receipt, droppedPhoto, clashed } = await context.db.runTransaction(async transaction =>
    decide(await readScene(context, transaction, uid, id)),
  );
  if (clashed) {
    throw refused('changedElsewhere');
  }
  if (droppedPhoto) {
    // The words are saved whether or not the store answers.
    await runCheck(context, droppedPhoto).catch(error =>
      warn('A dropped photo is left for the sweep', error),
    );
  }
  return receipt;
}

export function save(
  context: JournalContext,
  uid: string,
  input: Omit<Reflection, 'userId' | 'updatedAt'>,
) {
  return change(context, uid, input.id, async scene => {
    const { stored, tombstone } = scene;
    const now = context.now();
    const saved = { ...input, userId: uid, updatedAt: now };
    if (tombstone.exists) {
      if (hasSeen(tombstone.get('revisions') as Revisions, input.revisions)) {
        return unchanged(scene);
      }
      throw refused('deleted');
    }
    if (!stored) {
      if (input.localDate > localDateAt(now, EARLIEST_ZONE)) {
        throw refused('futureDate');
      }
      await requireRoom(scene);
      return replace(scene, saved, { ...saved, createdAt: Math.min(input.createdAt, now) });
    }
    if (hasSeen(stored.revisions, input.revisions)) {
      return unchanged(scene);
    }
    if (!hasSeen(input.revisions, stored.revisions)) {
      return clash(scene, stored, input.shared);
    }
    const { localDate, createdAt } = stored;
    return replace(scene, stored, { ...saved, localDate, createdAt });
  });
}

export function remove(
  context: JournalContext,
  uid: string,
  { id, revisions }: Pick<Reflection, 'id' | 'revisions'>,
) {
  return change(context, uid, id, async scene => {
    const { stored, tombstone, transaction } = scene;
    if (stored && !hasSeen(revisions, stored.revisions)) {
      return clash(scene, stored, false);
    }
    const outcome = stored ? await replace(scene, stored, null) : unchanged(scene);
    // Also for a reflection that never arrived: its save may still be on its way.
    if (!tombstone.exists) {
      transaction.create(tombstone.ref, { userId: uid, revisions });
    }
    return outcome;
  });
}
