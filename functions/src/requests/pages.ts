import { FieldPath, GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { groups, type Group } from '../../../libs/domain/groups/group';
import {
  NO_REQUESTS,
  type RequestCursor,
  type RequestPage,
} from '../../../libs/domain/requests/page';
import {
  prayerRequests,
  REQUESTS_PAGE_SIZE,
  sharedRequestSchema,
  type SharedRequest,
} from '../../../libs/domain/requests/request';
import { blockedEitherWay } from '../core/blocks';
import { collectionOf, docOf, readDoc, toUpdate } from '../core/collections';
import type { Caller } from '../core/feature';
import { requestPages, requestPrayers } from './records';

const OVERTAKEN = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

async function queryPage(db: Firestore, groupId: string, after?: RequestCursor) {
  const newestFirst = collectionOf(db, prayerRequests)
    .where('groupIds', 'array-contains', groupId)
    .orderBy('postedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(REQUESTS_PAGE_SIZE);
  const page = after
    ? newestFirst.startAfter(Timestamp.fromMillis(after.postedAt), after.id)
    : newestFirst;
  return (await page.get()).docs.map(found => v.parse(sharedRequestSchema, found.data()));
}

/** A group has no copy until something is shared with it. */
async function readNewest(db: Firestore, groupId: string) {
  const snapshot = await docOf(db, requestPages, groupId).get();
  const { requests = [], prayersSince = {}, version = 0 } = snapshot.data() ?? {};
  if (requests) {
    const counted = requests.map(request => ({
      ...request,
      prayerCount: request.prayerCount + (prayersSince[request.id] ?? 0),
    }));
    return { requests: counted, version };
  }
  const fresh = await queryPage(db, groupId);
  // A precondition and not a lock, so that a crowd of readers never holds up a withdrawal.
  await snapshot.ref
    .update(toUpdate(requestPages, { requests: fresh, prayersSince: {} }), {
      lastUpdateTime: snapshot.updateTime,
    })
    .catch(
      (error: { code: GrpcStatus }) => OVERTAKEN.includes(error.code) || Promise.reject(error),
    );
  return { requests: fresh, version };
}

/** Gives what turns a stored page into the one that this member may see. */
async function pageMakerFor(db: Firestore, uid: string, blocked: Set<string>) {
  const { taps = {} } = (await readDoc(docOf(db, requestPrayers, uid))) ?? {};
  return ({ roster }: Group, requests: SharedRequest[], version = 0): RequestPage => {
    const last = requests[REQUESTS_PAGE_SIZE - 1];
    return {
      requests: requests
        .filter(({ authorId }) => Object.hasOwn(roster, authorId) && !blocked.has(authorId))
        .map(request => ({ ...request, prayedOn: taps[request.id]?.date ?? null })),
      next: last ? { postedAt: last.postedAt, id: last.id } : null,
      version,
    };
  };
}

export async function readFirstPages(
  db: Firestore,
  ownGroups: Group[],
  uid: string,
  blocked: Set<string>,
) {
  const [makePage, newest] = await Promise.all([
    pageMakerFor(db, uid, blocked),
    Promise.all(ownGroups.map(async group => ({ group, ...(await readNewest(db, group.id)) }))),
  ]);
  return newest.map(({ group, requests, version }) => makePage(group, requests, version));
}

export async function readOlderPage(
  db: Firestore,
  caller: Caller,
  groupId: string,
  after: RequestCursor,
) {
  const group = await readDoc(docOf(db, groups, groupId));
  if (!group?.roster[caller.uid]) {
    return NO_REQUESTS;
  }
  const [makePage, requests] = await Promise.all([
    blockedEitherWay(db, caller).then(blocked => pageMakerFor(db, caller.uid, blocked)),
    queryPage(db, groupId, after),
  ]);
  return makePage(group, requests);
}
