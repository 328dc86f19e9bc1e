import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, orNull } from '../../../libs/domain/collection';
import { groups } from '../../../libs/domain/groups/group';
import type { Member } from '../../../libs/domain/member';
import {
  prayerRequests,
  sharedRequestSchema,
  type PrayerRequest,
} from '../../../libs/domain/requests/request';
import { refused } from '../../../libs/ports/errors';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { signalGroup, type Writer } from '../core/groupSignals';
import { readMember } from '../core/members';

/** By group: a copy of its newest requests, so that the first page is one read. */
export const requestPages = collection(
  'requestPages',
  v.object({
    /** Null from a change until the next reader copies them afresh. */
    requests: orNull(v.array(sharedRequestSchema)),
    /** By request: the prayers counted since the copy was made. */
    prayersSince: v.optional(v.record(v.string(), v.number()), {}),
    version: v.optional(v.number(), 0),
  }),
);

/** By uid: the requests that a member has prayed for lately, each with their own dates. */
export const requestPrayers = collection(
  'requestPrayers',
  v.object({
    taps: v.record(
      v.string(),
      v.object({
        /** The latest. */
        date: v.string(),
        earlier: v.optional(v.array(v.string())),
        /** Names the last entry in the author's Activity. It is random, because a date hints at a zone. */
        entryId: v.string(),
      }),
    ),
  }),
);

export const requestRef = (db: Firestore, id: string) => docOf(db, prayerRequests, id);

export const requestsBy = (db: Firestore, uid: string) =>
  collectionOf(db, prayerRequests).where('authorId', '==', uid);

/** An owner must be able to see whatever their group does, so blocking one closes the group to the member's requests. */
export async function groupsOpenTo(db: Firestore, { groupIds, blockedIds }: Member) {
  if (blockedIds.length === 0) {
    return groupIds;
  }
  const found = await Promise.all(groupIds.map(id => readDoc(docOf(db, groups, id))));
  return found.flatMap(group => (group && !blockedIds.includes(group.ownerId) ? group.id : []));
}

/** Empties a group's copy, and has its members ask again. */
export function resetFirstPage(db: Firestore, writer: Writer, groupId: string) {
  const emptied = { requests: null, prayersSince: {}, version: FieldValue.increment(1) };
  writer.set(docOf(db, requestPages, groupId), emptied, { mergeFields: Object.keys(emptied) });
  signalGroup(db, writer, groupId);
}

/** No group's copy outlasts the commit that changes a request. */
export function writeRequest(
  { db, now }: ServerContext,
  transaction: Transaction,
  before: PrayerRequest,
  changes: Partial<PrayerRequest>,
) {
  const after = { ...before, ...changes, changedAt: now(), revision: before.revision + 1 };
  transaction.set(requestRef(db, after.id), after);
  for (const groupId of new Set([...before.groupIds, ...after.groupIds])) {
    resetFirstPage(db, transaction, groupId);
  }
  return after;
}

/** A group mate's request. One that the caller may not see is refused like one that does not exist. */
export async function readMatesRequest(db: Firestore, { uid, member }: Caller, requestId: string) {
  const request = await readDoc(requestRef(db, requestId));
  const author = request && request.authorId !== uid && (await readMember(db, request.authorId));
  if (
    !author ||
    author.blockedIds.includes(uid) ||
    member.blockedIds.includes(request.authorId) ||
    !request.groupIds.some(id => member.groupIds.includes(id) && author.groupIds.includes(id))
  ) {
    throw refused('requestNotFound');
  }
  return { request, author };
}
