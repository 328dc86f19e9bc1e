import fc from 'fast-check';
import { FEED_PAGE_SIZE, referencesOf, trimmed, withLatest, withOlder } from './feed';
import { FEED_LIFETIME_MS } from './post';

const latestFirst = (a, b) => b.changedAt - a.changedAt || b.id.localeCompare(a.id);
const item = (id, changedAt, postedAt) => ({
  id,
  changedAt,
  postedAt,
  post: { postId: id, shareId: id, authorId: 'ana' },
});
const shown = feed => referencesOf(feed).map(post => post.shareId);

/** A member's feed items and their phone's view of them. */
function world() {
  const items = new Map();
  let clock = 1000;
  let feed = null;
  const page = matches =>
    [...items.values()].filter(matches).sort(latestFirst).slice(0, FEED_PAGE_SIZE);
  function add(count, postedAt) {
    clock += 1;
    for (let index = 0; index < count; index++) {
      const id = String(items.size).padStart(5, '0');
      items.set(id, item(id, clock, postedAt?.(index)));
    }
  }
  return {
    items,
    feed: () => feed,
    post: count => Array.from({ length: count }, () => add(1)),
    follow: count => add(count, index => clock - 3 * index - 1),
    recall(step) {
      clock += 1;
      [...items.keys()]
        .filter((_id, index) => index % step === 0)
        .forEach(id => items.set(id, { id, changedAt: clock, post: null }));
    },
    open: () =>
      (feed = withLatest(
        feed,
        page(one => one.changedAt >= (feed?.newest ?? 0)),
      )),
    scroll: () =>
      feed?.readTo &&
      (feed = withOlder(
        feed,
        page(one => latestFirst(one, feed.readTo) > 0),
      )),
    restart: count => (feed &&= trimmed(feed, count, clock)),
  };
}

const histories = fc.array(
  fc.tuple(
    fc.constantFrom('post', 'follow', 'recall', 'open', 'scroll', 'restart'),
    fc.integer({ min: 1, max: 30 }),
  ),
  { maxLength: 25, size: 'max' },
);

function openedAfter(history) {
  const phone = world();
  history.forEach(([step, count]) => phone[step](count));
  phone.open();
  return phone;
}

test('one read drops every recalled post, however far down it was saved', () => {
  fc.assert(
    fc.property(histories, history => {
      const { feed, items } = openedAfter(history);
      expect(feed().items.filter(({ id }) => !items.get(id).post)).toEqual([]);
    }),
  );
});

test('scrolling reaches every post once, and never puts a newer one above those already shown', () => {
  fc.assert(
    fc.property(histories, history => {
      const { feed, items, scroll } = openedAfter(history);
      const times = () =>
        shown(feed()).map(id => items.get(id).postedAt ?? items.get(id).changedAt);
      while (feed().readTo) {
        const before = times();
        scroll();
        expect(times().slice(0, before.length)).toEqual(before);
      }
      expect(shown(feed()).sort()).toEqual(
        [...items.values()].filter(one => one.post).map(one => one.id),
      );
      expect(times()).toEqual(times().sort((a, b) => b - a));
    }),
  );
});

test('a restart keeps the newest posts on show', () => {
  fc.assert(
    fc.property(histories, fc.integer({ min: 1, max: 60 }), (history, count) => {
      const { feed, restart, scroll } = openedAfter(history);
      scroll();
      const before = shown(feed());
      restart(count);
      expect(shown(feed())).toEqual(before.slice(0, count));
    }),
  );
});

test('an empty answer leaves the saved feed as it was', () => {
  const feed = withLatest(null, [item('a', 5)]);
  expect(withLatest(feed, [])).toEqual(feed);
});

test('a post leaves the saved feed when it expires', () => {
  const feed = withLatest(null, [item('fresh', 20), item('broughtIn', 20, 5), item('old', 10)]);
  expect(shown(trimmed(feed, 60, FEED_LIFETIME_MS + 15))).toEqual(['fresh']);
});
