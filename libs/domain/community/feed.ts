import * as v from 'valibot';
import { collection, instant } from '../collection';
import { FEED_LIFETIME_MS, postKeySchema } from './post';

export const FEED_PAGE_SIZE = 20;

/** A position in a member's `feedItems`, which are read latest change first. */
const cursorSchema = v.object({ id: v.string(), changedAt: instant });

const referenceSchema = v.object({ ...postKeySchema.entries, authorId: v.string() });

const itemSchema = v.object({
  ...cursorSchema.entries,
  post: v.nullable(referenceSchema),
  /** When the post was made, if it came to this feed much later, as with a new follow. */
  postedAt: v.optional(instant),
});

/**
 * When access to its post ends, an item is emptied rather than deleted, so that a phone which
 * reads only what has changed still learns to drop its copy.
 */
export const feedItems = collection(
  'feedItems',
  v.object({ ...itemSchema.entries, ownerId: v.string(), expiresAt: instant }),
);

/** What a phone knows of its feed: every change from `newest` back to `readTo`. */
export const feedSchema = v.object({
  /** Newest post first, and none of them empty. */
  items: v.array(itemSchema),
  newest: v.number(),
  /** Null once there is nothing older to read. */
  readTo: v.nullable(cursorSchema),
  /** It also holds every post made since this, wherever its change lies. */
  wholeSince: v.optional(v.number()),
});

export type FeedCursor = v.InferOutput<typeof cursorSchema>;
export type PostReference = v.InferOutput<typeof referenceSchema>;
export type FeedItem = v.InferOutput<typeof itemSchema>;
export type Feed = v.InferOutput<typeof feedSchema>;

const postedAt = (item: FeedItem) => item.postedAt ?? item.changedAt;

function applied(items: FeedItem[], changes: FeedItem[]) {
  const byId = new Map([...items, ...changes].map(item => [item.id, item]));
  return [...byId.values()]
    .filter(item => item.post)
    .sort((a, b) => postedAt(b) - postedAt(a) || (a.id < b.id ? 1 : -1));
}

function cursorAt(items: FeedItem[], count: number): FeedCursor | null {
  const item = items[count - 1];
  return item ? { id: item.id, changedAt: item.changedAt } : null;
}

/** Takes in the latest page of changes. If it does not reach back to what is known, the feed starts over from it. */
export function withLatest(feed: Feed | null, page: FeedItem[]): Feed {
  const end = cursorAt(page, FEED_PAGE_SIZE);
  const known = feed && (!end || end.changedAt <= feed.newest) ? feed : { items: [], readTo: end };
  return {
    ...known,
    items: applied(known.items, page),
    newest: Math.max(feed?.newest ?? 0, page[0]?.changedAt ?? 0),
  };
}

/** Takes in the page that follows `readTo`. */
export function withOlder(feed: Feed, page: FeedItem[]): Feed {
  return { ...feed, items: applied(feed.items, page), readTo: cursorAt(page, FEED_PAGE_SIZE) };
}

const shownSince = ({ readTo, wholeSince = Infinity }: Feed) =>
  Math.min(readTo?.changedAt ?? 0, wholeSince);

/** Forgets what has expired, and all but the newest `count` posts. Paging can read those again. */
export function trimmed(feed: Feed, count: number, now: number): Feed {
  const items = feed.items.filter(item => postedAt(item) > now - FEED_LIFETIME_MS);
  const [oldestKept, ...dropped] = items.slice(count - 1);
  if (!oldestKept || dropped.length === 0) {
    return { ...feed, items };
  }
  const latestGap = Math.max(feed.readTo?.changedAt ?? 0, ...dropped.map(item => item.changedAt));
  return {
    ...feed,
    items: items.slice(0, count),
    readTo: { id: oldestKept.id, changedAt: latestGap + 1 },
    wholeSince: Math.max(shownSince(feed), postedAt(oldestKept)),
  };
}

/** Newest first. A post waits while one newer than it may be unread, so that no later page lands above it. */
export function referencesOf(feed: Feed) {
  return feed.items
    .filter(item => postedAt(item) >= shownSince(feed))
    .flatMap(item => item.post ?? []);
}

/** An emptied item still has its post's `shareId`, after the owner's uid in its id. */
export const revokedIn = (page: FeedItem[], uid: string) =>
  page.filter(item => !item.post).map(({ id }) => id.slice(uid.length + 1));
