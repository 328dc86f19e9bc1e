import type { Layout } from '../storage/engines';
import type { Lanes, OutboxEntry } from './outboxSlice';

/** Two lists without the beginning and the end that they share. */
function withoutSharedEnds(before: OutboxEntry[] = [], after: OutboxEntry[] = []) {
  const shortest = Math.min(before.length, after.length);
  let head = before === after ? shortest : 0;
  while (head < shortest && before[head] === after[head]) {
    head++;
  }
  let tail = 0;
  while (
    head + tail < shortest &&
    before[before.length - tail - 1] === after[after.length - tail - 1]
  ) {
    tail++;
  }
  return {
    before: before.slice(head, before.length - tail),
    after: after.slice(head, after.length - tail),
  };
}

const byId = (entries: OutboxEntry[]) =>
  Object.fromEntries(entries.map(entry => [entry.id, entry]));

export const BY_LANE: Layout<Lanes, OutboxEntry> = {
  arrange(stored) {
    const lanes: Lanes = {};
    for (const entry of Object.values(stored).sort((a, b) => a.order - b.order)) {
      (lanes[entry.kind] ??= []).push(entry);
    }
    return lanes;
  },
  narrow(before, after) {
    const parts = Object.keys({ ...before, ...after }).map(kind =>
      withoutSharedEnds(before[kind], after[kind]),
    );
    return [byId(parts.flatMap(part => part.before)), byId(parts.flatMap(part => part.after))];
  },
};
