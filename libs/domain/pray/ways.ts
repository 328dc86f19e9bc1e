import type { Tradition } from '../member';
import { STRANDS, type Strand } from './strands';

export const WAYS = ['beads', 'timer', 'guide'] as const;

type Way = (typeof WAYS)[number];

const CUSTOMS: Record<Tradition, { way: Way; strands: Strand[] }> = {
  // Many Christians use no beads, so the guide opens first.
  christianity: { way: 'guide', strands: ['rosary', 'rope'] },
  judaism: { way: 'guide', strands: [] },
  islam: { way: 'beads', strands: ['tasbih', 'fatimah'] },
  hinduism: { way: 'beads', strands: ['mala'] },
  buddhism: { way: 'timer', strands: ['mala'] },
  sikhism: { way: 'guide', strands: ['mala'] },
  shinto: { way: 'guide', strands: [] },
  taoism: { way: 'timer', strands: [] },
  chinese: { way: 'guide', strands: [] },
  seekers: { way: 'timer', strands: [] },
};

/** What a member of this tradition is offered until they choose for themselves. */
export function firstChoicesOf(tradition: Tradition) {
  const { way, strands } = CUSTOMS[tradition];
  return { way, strand: strands[0] ?? 'anyCount' };
}

/** Every strand, the tradition's own first. */
export const strandsFor = (tradition: Tradition) => [
  ...new Set([...CUSTOMS[tradition].strands, ...STRANDS]),
];
