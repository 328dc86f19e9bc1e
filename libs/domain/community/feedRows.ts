import { HOUR_MS, localDateAt, type LocalDate } from '../localDate';
import type { Post } from './post';

/** One person in a day's card. Each is a row of the list, so that a card of hundreds is not drawn at once. */
export interface PrayedLine {
  post: Post;
  date: LocalDate;
  /** In a zone such as India's, one hour lies on two dates. */
  spansMidnight: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type FeedRow = { key: string } & (
  { kind: 'post'; post: Post } | ({ kind: 'prayed' } & PrayedLine)
);

/**
 * Gathers each day's prayed posts into one card, at the place of its newest. While the next page may
 * add to the last card, the posts under it wait, so that nothing lands above what has been read.
 */
export function feedRows(posts: Post[], timeZone: string, hasMore: boolean) {
  const cards = new Map<string, Post[]>();
  // A prayer is dated by its hour, so most neighbours share one.
  const dates: Record<number, LocalDate> = {};
  const dateAt = (instant: number) => (dates[instant] ??= localDateAt(instant, timeZone));
  let lastDate: LocalDate | undefined;
  for (const post of posts) {
    lastDate = dateAt(post.createdAt);
    const key = post.type === 'prayed' ? lastDate : post.shareId;
    const card = cards.get(key) ?? [];
    card.push(post);
    cards.set(key, card);
  }
  const rows: FeedRow[] = [];
  for (const [date, card] of cards) {
    for (const post of card) {
      const line = { key: post.shareId, post };
      rows.push(
        post.type === 'prayed'
          ? {
              ...line,
              kind: 'prayed',
              date,
              spansMidnight: dateAt(post.createdAt + HOUR_MS - 1) !== date,
              isFirst: post === card[0],
              isLast: post === card.at(-1),
            }
          : { ...line, kind: 'post' },
      );
    }
    if (hasMore && date === lastDate) {
      break;
    }
  }
  return rows;
}
