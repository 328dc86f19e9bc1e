import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { DAY_MS } from '../localDate';

/** How long a post stays in feeds. A prayed post is deleted then; a shared reflection stays on its profile. */
export const FEED_LIFETIME_MS = 30 * DAY_MS;

/** Names one sharing of a post. A reflection that is shared again keeps its `postId` and gets a new `shareId`. */
export const postKeySchema = v.object({ postId: v.string(), shareId: v.string() });

/** A post never holds a photo, or its author's zone or local date. */
export const postSchema = v.object({
  ...postKeySchema.entries,
  userId: v.string(),
  authorName: v.string(),
  type: v.picklist(['prayed', 'reflection']),
  reflectionId: v.nullable(v.string()),
  text: v.nullable(v.string()),
  streak: v.nullable(v.number()),
  encourageCount: v.number(),
  /** When the encouragements were last counted, which tells a phone that its own tap is in the count. */
  countedAt: v.optional(instant),
  createdAt: instant,
});

export type PostKey = v.InferOutput<typeof postKeySchema>;
export type Post = v.InferOutput<typeof postSchema>;

/** An unshared reflection leaves only `userId` and any `takenDown`. */
export const feedPosts = collection(
  'feedPosts',
  v.object({
    ...v.partial(postSchema).entries,
    takenDown: v.optional(v.boolean()),
    expiresAt: v.optional(instant),
  }),
);

/** Null for a post that is missing, unshared or taken down. */
export function visiblePost(record: RecordOf<typeof feedPosts> | null | undefined) {
  return record?.shareId && !record.takenDown ? v.parse(postSchema, record) : null;
}

/** How many of their own latest encouragements a member's phone keeps track of. */
export const REMEMBERED_ENCOURAGEMENTS = 300;

export const encouragements = collection(
  'encouragements',
  v.object({ ...postKeySchema.entries, userId: v.string(), createdAt: instant }),
);

export type Encouragement = RecordOf<typeof encouragements>;

export function encouragementId(shareId: string, uid: string) {
  return `${shareId}~${uid}`;
}
