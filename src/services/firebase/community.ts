import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { ActivityEntry } from '../../../libs/domain/community/activity';
import { FEED_PAGE_SIZE, type FeedItem } from '../../../libs/domain/community/feed';
import { SEARCHED_FIELDS } from '../../../libs/domain/community/nameSearch';
import { followId, PEOPLE_PAGE_SIZE, type Follow } from '../../../libs/domain/community/people';
import {
  encouragementId,
  REMEMBERED_ENCOURAGEMENTS,
  type Encouragement,
  type Post,
} from '../../../libs/domain/community/post';
import { fromStored } from '../../../libs/domain/stored';
import type { CommunityBackend } from '../../../libs/ports/community';
import { isRefusal } from '../../../libs/ports/errors';
import type { Connection } from './connection';
import { readDocument, readQuery, watchDocument, watchQuery } from './documents';
import { orderedRequests } from './requests';

const LAST_CODE_POINT = '\u{10ffff}';

export function communityBackend({ db, uid }: Connection): CommunityBackend {
  const inOrder = orderedRequests();

  const encouragementOf = (shareId: string) =>
    doc(db, 'encouragements', encouragementId(shareId, uid));

  const feedPage = (bound: QueryConstraint) =>
    query(
      collection(db, 'feedItems'),
      where('ownerId', '==', uid),
      orderBy('changedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      bound,
      limit(FEED_PAGE_SIZE),
    );

  const profilesStarting = (field: string, prefix: string) =>
    readQuery<{ displayName: string }>(
      query(
        collection(db, 'profiles'),
        where(field, '>=', prefix),
        where(field, '<', prefix + LAST_CODE_POINT),
        limit(PEOPLE_PAGE_SIZE),
      ),
    );

  const followsOf = (followeeIds: string[]) =>
    readQuery<Follow>(
      query(
        collection(db, 'follows'),
        where('followerId', '==', uid),
        where('followeeId', 'in', followeeIds),
      ),
    );

  return {
    async searchPeople(prefix) {
      const found = await Promise.all(
        SEARCHED_FIELDS.map(field => profilesStarting(field, prefix)),
      );
      const byId = new Map(found.flat().map(profile => [profile.id, profile]));
      const others = [...byId.values()].filter(({ id }) => id !== uid).slice(0, PEOPLE_PAGE_SIZE);
      const follows = others.length > 0 ? await followsOf(others.map(({ id }) => id)) : [];
      return others.map(({ id, displayName }) => ({
        uid: id,
        displayName,
        status: follows.find(follow => follow.followeeId === id)?.status ?? 'none',
      }));
    },

    watchFollow: (followeeId, observer) =>
      watchDocument<Follow>(doc(db, 'follows', followId(uid, followeeId)), {
        ...observer,
        next: follow => observer.next(follow?.status ?? 'none'),
      }),

    watchFeed: (since, observer) =>
      watchQuery<FeedItem>(
        feedPage(where('changedAt', '>', Timestamp.fromMillis(since))),
        observer,
      ),

    readFeedAfter: ({ changedAt, id }) =>
      readQuery<FeedItem>(feedPage(startAfter(Timestamp.fromMillis(changedAt), id))),

    watchPost: ({ postId, shareId }, observer) =>
      watchDocument<Post>(doc(db, 'feedPosts', postId), {
        next: post => observer.next(post?.shareId === shareId ? post : null),
        error: error => (isRefusal(error) ? observer.next(null) : observer.error?.(error)),
      }),

    readEncouragements: since =>
      readQuery<Encouragement>(
        query(
          collection(db, 'encouragements'),
          where('userId', '==', uid),
          where('createdAt', '>', Timestamp.fromMillis(since)),
          orderBy('createdAt', 'desc'),
          limit(REMEMBERED_ENCOURAGEMENTS),
        ),
      ),

    hasEncouraged: async shareId => (await readDocument(encouragementOf(shareId))) !== null,

    setEncouraged: ({ postId, shareId }, given) =>
      inOrder(() =>
        runTransaction(db, async transaction => {
          const ref = encouragementOf(shareId);
          if ((await transaction.get(ref)).exists() === given) {
            return false;
          }
          if (given) {
            transaction.set(ref, { postId, shareId, userId: uid, createdAt: serverTimestamp() });
          } else {
            transaction.delete(ref);
          }
          return true;
        }),
      ),

    watchActivity: observer =>
      watchDocument<{ entries: object[] }>(doc(db, 'activity', uid), {
        ...observer,
        next: activity => observer.next(activity?.entries.map(fromStored<ActivityEntry>) ?? []),
      }),
  };
}
