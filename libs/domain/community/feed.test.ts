import fc from 'fast-check';
import { HOUR_MS } from '../localDate';
import { ALWAYS_ASKED, newestFirst, pageOf, planPage } from './feed';
import { feedRows } from './feedRows';
import { FEED_LIFETIME_MS, hourOf, POSTS_PER_PAGE } from './post';

const NOW = Date.parse('2027-01-20T12:00Z');

test('paging gives every post of the last 30 days once and in order, however many authors share an hour', () => {
  const sketch = fc.record({
    author: fc.nat(120),
    minutesAgo: fc.oneof(fc.constantFrom(60, 120), fc.nat(600), fc.nat(50_000)),
    withdrawn: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(sketch, { maxLength: 300, size: 'max' }),
      fc.nat(35),
      (sketches, alwaysAsked) => {
        const authors = {};
        const stored = sketches
          .flatMap(({ author, minutesAgo, withdrawn }, index) => {
            const post = {
              postId: `p${index}`,
              userId: `u${author}`,
              createdAt: NOW - minutesAgo * 60_000,
            };
            authors[post.userId] =
              author < alwaysAsked
                ? ALWAYS_ASKED
                : Math.max(authors[post.userId] ?? 0, hourOf(post.createdAt));
            return withdrawn ? [] : post;
          })
          .sort(newestFirst);

        const read = [];
        let after = null;
        do {
          const plan = planPage(authors, after, NOW);
          const inRange = stored.filter(
            post => post.createdAt >= plan.since && (!after || newestFirst(post, after) > 0),
          );
          const page = pageOf(
            plan.batches.map(uids =>
              inRange.filter(post => uids.includes(post.userId)).slice(0, POSTS_PER_PAGE),
            ),
            plan,
          );
          read.push(...page.posts);
          after = page.next;
        } while (after);
        expect(read).toEqual(stored.filter(post => post.createdAt >= NOW - FEED_LIFETIME_MS));
      },
    ),
  );
});

test('a first page asks one batch of 500 authors who each post daily', () => {
  const authors = Object.fromEntries(
    Array.from({ length: 500 }, (_, index) => [`u${index}`, NOW - (index % 24) * HOUR_MS]),
  );
  expect(planPage(authors, null, NOW).batches).toHaveLength(1);
});

test('a day’s prayers share one card, and a further page only adds rows below', () => {
  const posts = ['prayed', 'reflection', 'prayed', 'prayed', 'reflection', 'prayed'].map(
    (type, index) => ({
      shareId: `s${index}`,
      type,
      createdAt: NOW - index * 5 * HOUR_MS,
    }),
  );
  const keysOf = rows => rows.map(row => row.key).join();
  const whole = feedRows(posts, 'UTC', false);
  expect(keysOf(whole)).toBe('s0,s2,s1,s3,s5,s4');
  expect(whole.filter(row => row.isFirst).map(row => row.date)).toEqual([
    '2027-01-20',
    '2027-01-19',
  ]);
  posts.forEach((_post, count) =>
    expect(keysOf(whole).startsWith(keysOf(feedRows(posts.slice(0, count), 'UTC', true)))).toBe(
      true,
    ),
  );
});
