import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { ChangeReceipt } from '../../../libs/domain/journal/endpoints';
import type { PhotoRef } from '../../../libs/domain/journal/photo';
import {
  FREE_REFLECTIONS,
  photoKeysOf,
  reflections,
  storedPhotoOf,
  type Reflection,
} from '../../../libs/domain/journal/reflection';
import { hasSeen, revised } from '../../../libs/domain/journal/revisions';
import { journals, summaryAfter } from '../../../libs/domain/journal/summary';
import { localDateAt } from '../../../libs/domain/localDate';
import { isPremiumAt } from '../../../libs/domain/member';
import { hasSlur } from '../../../libs/domain/slurs';
import { refused } from '../../../libs/ports/errors';
import { docOf, readDoc } from '../core/collections';
import type { Feature } from '../core/feature';
import { readMember } from '../core/members';
import type { JournalContext } from './adapters';
import { deletePhotoIfUnused, queuePhotoCheck, type PhotoCheck } from './photos';
import {
  readSummary,
  reflectionsOf,
  reflectionsOn,
  TOMBSTONE_LIFETIME_MS,
  tombstoneRef,
} from './records';

/** The first zone to reach each date. A date that has not begun here is in the future everywhere. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

interface ChangeContext extends JournalContext {
  features: Feature[];
}

interface Outcome {
  receipt: ChangeReceipt;
  droppedPhotos?: PhotoCheck[];
  isConflict?: boolean;
}

async function readState(
  context: ChangeContext,
  transaction: Transaction,
  uid: string,
  id: string,
) {
  const { db } = context;
  // Every change writes the summary, so reading it runs one member's changes one at a time.
  const [member, summary, stored, tombstone] = await Promise.all([
    readMember(db, uid, transaction),
    readSummary(db, uid, transaction),
    readDoc(docOf(db, reflections, id), transaction),
    readDoc(tombstoneRef(db, uid, id), transaction),
  ]);
  if (!member) {
    throw refused('noAccount');
  }
  if (stored && stored.userId !== uid) {
    throw refused('denied');
  }
  return { context, db, transaction, uid, member, summary, stored, tombstone };
}

type ChangeState = Awaited<ReturnType<typeof readState>>;

function unchanged({ stored, summary }: ChangeState): Outcome {
  return { receipt: { reflection: stored, summary, previousVersion: summary.version } };
}

/** Replaces `subject` with `after`, in one commit with its feed post and the summary. */
async function replace(
  state: ChangeState,
  subject: Reflection,
  after: Reflection | null,
): Promise<Outcome> {
  const { context, db, transaction, uid, member, stored: before } = state;
  const { id: reflectionId, localDate: date } = subject;
  const sameDay = reflectionsOn(db, uid, date).limit(2).count();
  const written = after !== null || (await transaction.get(sameDay)).data().count > 1;
  const gained = Number(after !== null) - Number(before !== null);
  const summary = summaryAfter(state.summary, { id: reflectionId, date, gained, written });

  for (const feature of context.features) {
    await feature.onReflectionChange?.(transaction, { uid, member, reflectionId, before, after });
  }
  transaction.set(docOf(db, journals, uid), summary);
  if (after) {
    transaction.set(docOf(db, reflections, reflectionId), after);
  } else {
    transaction.delete(docOf(db, reflections, reflectionId));
  }

  return {
    receipt: { reflection: after, summary, previousVersion: state.summary.version },
    droppedPhotos: photoKeysOf(before)
      .filter(photoKey => !photoKeysOf(after).includes(photoKey))
      .map(photoKey =>
        queuePhotoCheck(context, transaction, { userId: uid, reflectionId, photoKey }),
      ),
  };
}

/** Another device changed the reflection first. Its text is kept, but an unshare still applies. */
async function conflict(state: ChangeState, stored: Reflection, staysShared: boolean) {
  // The unshare needs a new revision, or the other device's next edit would share it again.
  const revisions = revised(stored.revisions, randomUUID());
  const outcome =
    stored.shared && !staysShared
      ? await replace(state, stored, { ...stored, revisions, shared: false })
      : unchanged(state);
  return { ...outcome, isConflict: true };
}

async function checkFreeLimit({ context, db, transaction, uid, member }: ChangeState) {
  if (isPremiumAt(member, context.now())) {
    return;
  }
  const saved = await transaction.get(reflectionsOf(db, uid).limit(FREE_REFLECTIONS).count());
  if (saved.data().count >= FREE_REFLECTIONS) {
    throw refused('limit');
  }
}

async function runChange(
  context: ChangeContext,
  uid: string,
  id: string,
  decide: (state: ChangeState) => Promise<Outcome>,
) {
  const { receipt, droppedPhotos, isConflict } = await context.db.runTransaction(
    async transaction => decide(await readState(context, transaction, uid, id)),
  );
  if (isConflict) {
    throw refused('changedElsewhere');
  }
  for (const droppedPhoto of droppedPhotos ?? []) {
    // The reflection is already saved, so a failure of the photo store must not fail the call.
    await deletePhotoIfUnused(context, droppedPhoto).catch(error =>
      warn('A dropped photo is left for the sweep', error),
    );
  }
  return receipt;
}

export function save(
  context: ChangeContext,
  uid: string,
  input: Omit<Reflection, 'userId' | 'updatedAt'>,
) {
  return runChange(context, uid, input.id, async state => {
    const { stored, tombstone } = state;
    const now = context.now();
    // A replaced photo stays until its successor has arrived.
    const storedPhotoKey = input.photoKey && stored && storedPhotoOf(stored);
    const saved = { ...input, storedPhotoKey, userId: uid, updatedAt: now };
    if (tombstone) {
      if (hasSeen(tombstone.revisions, input.revisions)) {
        return unchanged(state);
      }
      throw refused('deleted');
    }
    if (stored && hasSeen(stored.revisions, input.revisions)) {
      return unchanged(state);
    }
    if (input.shared && hasSlur(input.text)) {
      throw refused('slur');
    }
    if (!stored) {
      if (input.localDate > localDateAt(now, EARLIEST_ZONE)) {
        throw refused('futureDate');
      }
      await checkFreeLimit(state);
      // One this old may have been deleted and lost its tombstone, so it is kept but not posted.
      const shared = input.shared && input.createdAt > now - TOMBSTONE_LIFETIME_MS;
      return replace(state, saved, { ...saved, shared, createdAt: Math.min(input.createdAt, now) });
    }
    if (!hasSeen(input.revisions, stored.revisions)) {
      return conflict(state, stored, input.shared);
    }
    const { localDate, createdAt } = stored;
    return replace(state, stored, { ...saved, localDate, createdAt });
  });
}

/** Lets the photo that it replaces go, and tells other devices. It is no edit, so it adds no revision. */
export function markPhotoStored(
  context: ChangeContext,
  uid: string,
  { reflectionId, photoKey }: PhotoRef,
) {
  return runChange(context, uid, reflectionId, async state => {
    const { stored } = state;
    return stored?.photoKey === photoKey && storedPhotoOf(stored) !== photoKey
      ? replace(state, stored, { ...stored, storedPhotoKey: photoKey })
      : unchanged(state);
  });
}

export function remove(
  context: ChangeContext,
  uid: string,
  { id, revisions }: Pick<Reflection, 'id' | 'revisions'>,
) {
  return runChange(context, uid, id, async state => {
    const { stored, tombstone, transaction } = state;
    if (stored && !hasSeen(revisions, stored.revisions)) {
      return conflict(state, stored, false);
    }
    const outcome = stored ? await replace(state, stored, null) : unchanged(state);
    // Also for a reflection that never arrived: its save may still be on its way.
    if (!tombstone) {
      const expiresAt = context.now() + TOMBSTONE_LIFETIME_MS;
      transaction.create(tombstoneRef(context.db, uid, id), { userId: uid, revisions, expiresAt });
    }
    return outcome;
  });
}
