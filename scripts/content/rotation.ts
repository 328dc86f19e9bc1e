import { dayIndexAt, type Passage, type Quote, type QuoteCounts } from '../../libs/domain/content/quote';
import { TRADITIONS } from '../../libs/domain/member';
import { fingerprint } from './fingerprint';

/** Sets each tradition's passages at even intervals. The order of the editor's rows plays no part. */
function spread(passages: Passage[]) {
  return TRADITIONS.flatMap((tradition, rank) =>
    passages
      .filter(passage => passage.tradition === tradition)
      // Mixes the books of a tradition, and lets a reworded passage keep its day.
      .map(passage => ({ passage, lot: fingerprint(passage.source) + passage.text }))
      .sort((a, b) => (a.lot < b.lot ? -1 : 1))
      .map(({ passage }, index, { length }) => ({
        passage,
        at: (index + (rank + 0.5) / TRADITIONS.length) / length,
      })),
  )
    .sort((a, b) => a.at - b.at)
    .map(({ passage }) => passage);
}

interface Slot {
  passage: Passage;
  /** The slots shown the day before or after, to a free member or a premium one. */
  neighbours: Set<Slot>;
}

function linkNeighbours(slots: Slot[], drawn: QuoteCounts) {
  const length = drawn.free + drawn.premium;
  for (let turn = 0; turn < length; turn++) {
    const today = slots[dayIndexAt(turn, drawn)];
    const tomorrow = slots[dayIndexAt((turn + 1) % length, drawn)];
    if (today && tomorrow && today !== tomorrow) {
      today.neighbours.add(tomorrow);
      tomorrow.neighbours.add(today);
    }
  }
}

const clashesAt = ({ passage, neighbours }: Slot) =>
  [...neighbours].filter(neighbour => neighbour.passage.tradition === passage.tradition).length;

function swapIfBetter(one: Slot, other: Slot) {
  const swap = () => ([one.passage, other.passage] = [other.passage, one.passage]);
  const before = clashesAt(one) + clashesAt(other);
  swap();
  const better = clashesAt(one) + clashesAt(other) < before;
  if (!better) {
    swap();
  }
  return better;
}

/** Trades with the nearest slot that helps, so that the spread stays even. */
function easeClash(slot: Slot, index: number, slots: Slot[]) {
  for (let distance = 1; distance < slots.length && clashesAt(slot) > 0; distance++) {
    for (const other of [slots[index + distance], slots[index - distance]]) {
      if (other?.passage.premium === slot.passage.premium && swapIfBetter(slot, other)) {
        return true;
      }
    }
  }
  return false;
}

/** Gives every passage its day. `crowded` names the traditions that could not be kept off neighbouring days. */
export function arrange(passages: Passage[]) {
  const free = spread(passages.filter(passage => !passage.premium));
  const premium = spread(passages.filter(passage => passage.premium));
  const counts = { free: free.length, premium: premium.length };
  const slots = [...free, ...premium].map((passage): Slot => ({ passage, neighbours: new Set() }));
  linkNeighbours(slots, counts);
  linkNeighbours(slots, { ...counts, premium: 0 });

  // Every trade lowers the number of clashes, so this ends.
  let traded = true;
  while (traded) {
    traded = slots.map(easeClash).includes(true);
  }

  const edition = fingerprint(slots.map(slot => slot.passage));
  const ids = slots.map(slot => slot.passage.quoteId);
  const places = Object.fromEntries(
    TRADITIONS.map(tradition => [tradition, slots.flatMap(({ passage }, dayIndex) => (passage.tradition === tradition ? dayIndex : []))]),
  );
  return {
    rotation: { ...counts, edition, ids, places },
    quotes: slots.map(({ passage }, dayIndex): Quote => ({ ...passage, dayIndex, edition })),
    crowded: [...new Set(slots.filter(clashesAt).map(slot => slot.passage.tradition))],
  };
}
