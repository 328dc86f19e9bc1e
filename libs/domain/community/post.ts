import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { endpoint } from '../endpoint';
import { DAY_MS, HOUR_MS } from '../localDate';
import { clipStackedMarks, idSchema } from '../text';

export const POSTS_PER_PAGE = 15;

/** How long a post stays in feeds. A prayed post is deleted then; a shared reflection stays on its profile. */
export const FEED_LIFETIME_MS = 30 * DAY_MS;

/** The minute of a prayer would hint at a place and a faith, so only its hour is kept. */
export const hourOf = (time: number) => Math.floor(time / HOUR_MS) * HOUR_MS;

/** Names one sharing of a post. A reflection that is shared again keeps its `postId` and gets a new `shareId`. */
export const postKeySchema = v.object({ postId: v.string(), shareId: v.string() });

/** A post never holds a photo, or its author's zone or local date. */
export const postSchema = v.object({
  ...postKeySchema.entries,
  userId: v.string(),
  authorName: v.string(),
  type: v.picklist(['prayed', 'reflection']),
  reflectionId: v.nullable(v.string()),
  text: v.nullable(v.pipe(v.string(), v.transform(clipStackedMarks))),
  streak: v.nullable(v.number()),
  encourageCount: v.number(),
  /** Rises with each change of the count, which tells a phone that its own tap is in it. */
  revision: v.optional(v.number(), 0),
  createdAt: instant,
});

export type PostKey = v.InferOutput<typeof postKeySchema>;
export type Post = v.InferOutput<typeof postSchema>;

/** A withdrawn post is emptied, so that a phone which reads only changes learns to drop its copy. */
export const feedPosts = collection(
  'feedPosts',
  v.object({
    ...v.partial(postSchema).entries,
    id: v.string(),
    /** The hour of the latest change. */
    changedAt: v.optional(instant),
    /** From version 1, until it is moved to the author's own record. */
    takenDown: v.optional(v.boolean()),
    expiresAt: v.optional(instant),
  }),
);

export type PostRecord = RecordOf<typeof feedPosts>;

/** Null for a post that is missing, unshared or taken down. */
export function visiblePost(record: PostRecord | null | undefined) {
  return record?.shareId && !record.takenDown ? v.parse(postSchema, record) : null;
}

export const visiblePosts = (records: PostRecord[]) =>
  records.flatMap(record => visiblePost(record) ?? []);

/** How many of their own latest encouragements a member's phone keeps track of. */
export const REMEMBERED_ENCOURAGEMENTS = 300;

export const encouragements = collection(
  'encouragements',
  v.object({
    ...postKeySchema.entries,
    userId: v.string(),
    createdAt: instant,
    /** Only for a prayed post, which has expired by then. */
    expiresAt: v.optional(instant),
  }),
);

export type Encouragement = RecordOf<typeof encouragements>;

export function encouragementId(shareId: string, uid: string) {
  return `${shareId}~${uid}`;
}

/** Gives the `revision` from which the post's count includes the tap. */
export const setEncouraged = endpoint<number>()(
  'setEncouraged',
  v.object({ postId: idSchema, shareId: idSchema, given: v.boolean() }),
  { ordered: true },
);
