import { localDateAt, type LocalDate } from '../localDate';
import type { Post } from './post';

/** One person in a day's card. Each is a row of the list, so that a card of hundreds is not drawn at once. */
export interface PrayedLine {
  post: Post;
  date: LocalDate;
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
  let lastDate: LocalDate | undefined;
  for (const post of posts) {
    lastDate = localDateAt(post.createdAt, timeZone);
    const key = post.type === 'prayed' ? lastDate : post.shareId;
    cards.set(key, [...(cards.get(key) ?? []), post]);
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
