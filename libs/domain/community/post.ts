import { DAY_MS } from '../localDate';

/** How long a post stays in feeds. A prayed post is deleted then; a shared reflection stays on its profile. */
export const FEED_LIFETIME_MS = 30 * DAY_MS;

/** Names one sharing of a post. A reflection that is shared again keeps its `postId` and gets a new `shareId`. */
export interface PostKey {
  postId: string;
  shareId: string;
}

/** A `feedPosts` document. It never holds a photo, or its author's zone or local date. */
export interface Post extends PostKey {
  userId: string;
  authorName: string;
  type: 'prayed' | 'reflection';
  reflectionId: string | null;
  text: string | null;
  streak: number | null;
  encourageCount: number;
  createdAt: number;
}

/** How many of their own latest encouragements a member's phone keeps track of. */
export const REMEMBERED_ENCOURAGEMENTS = 300;

export interface Encouragement extends PostKey {
  userId: string;
  createdAt: number;
}

export function encouragementId(shareId: string, uid: string) {
  return `${shareId}~${uid}`;
}
