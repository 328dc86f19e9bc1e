import { FEED_LIFETIME_MS, type PostKey } from './post';

export const FEED_PAGE_SIZE = 20;

/** A place in a member's `feedItems`, which are read latest change first. */
export interface FeedCursor {
  id: string;
  changedAt: number;
}

export interface PostReference extends PostKey {
  authorId: string;
}

/**
 * A `feedItems` document. When access to its post ends it is emptied rather than deleted, so that
 * a phone which reads only what has changed still learns to drop its copy.
 */
export interface FeedItem extends FeedCursor {
  post: PostReference | null;
  /** When the post was made, if it came to this feed much later, as with a new follow. */
  postedAt?: number;
}

/** What a phone knows of its feed: every change from `newest` back to `readTo`. */
export interface Feed {
  /** Latest change first, and none of them empty. */
  items: FeedItem[];
  newest: number;
  /** Null once there is nothing older to read. */
  readTo: FeedCursor | null;
}

const postedAt = (item: FeedItem) => item.postedAt ?? item.changedAt;

function applied(items: FeedItem[], changes: FeedItem[]) {
  const byId = new Map([...items, ...changes].map(item => [item.id, item]));
  return [...byId.values()]
    .filter(item => item.post)
    .sort((a, b) => b.changedAt - a.changedAt || (a.id < b.id ? 1 : -1));
}

function cursorAt(items: FeedItem[], count: number): FeedCursor | null {
  const item = items[count - 1];
  return item ? { id: item.id, changedAt: item.changedAt } : null;
}

/** Takes in the latest page of changes. If it does not reach back to what is known, the feed starts over from it. */
export function withLatest(feed: Feed | null, page: FeedItem[]): Feed {
  const end = cursorAt(page, FEED_PAGE_SIZE);
  const { items, readTo } =
    feed && (!end || end.changedAt <= feed.newest) ? feed : { items: [], readTo: end };
  return {
    items: applied(items, page),
    newest: Math.max(feed?.newest ?? 0, page[0]?.changedAt ?? 0),
    readTo,
  };
}

/** Takes in the page that follows `readTo`. */
export function withOlder(feed: Feed, page: FeedItem[]): Feed {
  return { ...feed, items: applied(feed.items, page), readTo: cursorAt(page, FEED_PAGE_SIZE) };
}

/** Forgets what has expired, and all past the first `count` items, which paging can read again. */
export function trimmed(feed: Feed, count: number, now: number): Feed {
  const items = feed.items.filter(item => postedAt(item) > now - FEED_LIFETIME_MS);
  return {
    ...feed,
    items: items.slice(0, count),
    readTo: items.length > count ? cursorAt(items, count) : feed.readTo,
  };
}

/** Newest first. A post older than `readTo` waits for its page, so that no later page lands above it. */
export function referencesOf({ items, readTo }: Feed) {
  return items
    .filter(item => postedAt(item) >= (readTo?.changedAt ?? 0))
    .sort((a, b) => postedAt(b) - postedAt(a))
    .flatMap(item => item.post ?? []);
}
