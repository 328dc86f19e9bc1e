import * as v from 'valibot';
import { collection, instant } from '../collection';
import { endpoint } from '../endpoint';
import { HOUR_MS } from '../localDate';
import { FEED_LIFETIME_MS, hourOf, POSTS_PER_PAGE, type Post } from './post';

/** Firestore's limit for an `in` filter. */
export const AUTHORS_PER_QUERY = 30;

/**
 * In place of an hour. One query has room for a member's first 30 authors, so the feed always asks
 * for those, and their posts need no fan-out.
 */
export const ALWAYS_ASKED = -HOUR_MS;

/** Everyone whom a member follows, each with the hour of their latest post or `ALWAYS_ASKED`. */
export const authorsSchema = v.record(v.string(), instant);

export type Authors = v.InferOutput<typeof authorsSchema>;

/** By uid. It tells the app whose posts to ask for, and the rules whose posts it may have. */
export const feeds = collection(
  'feeds',
  v.object({ authors: v.optional(authorsSchema, {}), complete: v.optional(v.boolean()) }),
);

export const completeFeed = endpoint()('completeFeed', v.object({}));

/** A place in the feed's order. */
export const cursorSchema = v.object({ createdAt: v.number(), postId: v.string() });

export type FeedCursor = v.InferOutput<typeof cursorSchema>;

export const cursorAt = ({ createdAt, postId }: Post): FeedCursor => ({ createdAt, postId });

/** Just past every post from this instant. */
export const cursorAfterAll = (createdAt: number): FeedCursor => ({ createdAt, postId: '' });

export const newestFirst = (a: FeedCursor, b: FeedCursor) =>
  b.createdAt - a.createdAt || Number(a.postId < b.postId) - Number(a.postId > b.postId);

/**
 * Those who may have posted since `time`, in batches of one query each. The next most recent fill
 * the last batch, and nobody who is left out has posted since `wholeSince`.
 */
export function authorsSince(authors: Authors, time: number) {
  const waiting = Object.entries(authors)
    .map(([uid, hour]) => [uid, hour === ALWAYS_ASKED ? Number.MAX_VALUE : hour] as const)
    .sort(([, a], [, b]) => b - a);
  const wholeSince = () => (waiting[0] ? waiting[0][1] + HOUR_MS : 0);
  const batches: string[][] = [];
  while (waiting.length > 0 && (batches.length === 0 || wholeSince() > time)) {
    batches.push(waiting.splice(0, AUTHORS_PER_QUERY).map(([uid]) => uid));
  }
  return { batches, wholeSince: wholeSince() };
}

/** Whom to ask for the page after a cursor, and how far back. Each author not yet reached has a post to give. */
export function planPage(authors: Authors, after: FeedCursor | null, now: number) {
  const expired = now - FEED_LIFETIME_MS;
  const unreached = Object.values(authors)
    .filter(hour => !after || hour + HOUR_MS <= after.createdAt)
    .sort((a, b) => b - a);
  const reach = Math.max(unreached[POSTS_PER_PAGE - 1] ?? 0, expired);
  const { batches, wholeSince } = authorsSince(authors, reach);
  return { batches, since: Math.max(wholeSince, expired), isLast: wholeSince <= expired };
}

/** Joins the batches' answers, as far as none was cut short. `next` is null when there is nothing older. */
export function pageOf(answers: Post[][], { since, isLast }: ReturnType<typeof planPage>) {
  const [last] = answers.flatMap(answer => answer[POSTS_PER_PAGE - 1] ?? []).sort(newestFirst);
  const posts = answers
    .flat()
    .filter(post => !last || newestFirst(post, last) <= 0)
    .sort(newestFirst);
  const afterAll = isLast ? null : cursorAfterAll(since);
  return { posts, next: last ? cursorAt(last) : afterAll };
}

export type FeedPage = ReturnType<typeof pageOf>;

/** An hour that had begun when a first page was read, by the server's own stamps, since a phone's clock may be fast. */
export const hourOfPage = (authors: Authors, { posts }: FeedPage, now: number) =>
  hourOf(Math.max(posts[0]?.createdAt ?? now - FEED_LIFETIME_MS, ...Object.values(authors)));
