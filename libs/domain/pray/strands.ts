export const STRANDS = ['anyCount', 'tasbih', 'fatimah', 'mala', 'rosary', 'rope'] as const;

export type Strand = (typeof STRANDS)[number];

export type BeadPrayer =
  | 'subhanAllah'
  | 'alhamdulillah'
  | 'allahuAkbar'
  | 'tahlil'
  | 'creed'
  | 'ourFather'
  | 'hailMary'
  | 'gloryBe'
  | 'hailHolyQueen'
  | 'jesusPrayer';

const DECADES = [1, 2, 3, 4, 5] as const;

type Decade = (typeof DECADES)[number];

/** Neighbouring beads that take the same prayer. Without one, the words are the member's own. */
export interface Run {
  beads: number;
  prayer?: BeadPrayer;
  decade?: Decade;
}

export type Round = [Run, ...Run[]];

const ROUNDS: Record<Exclude<Strand, 'anyCount'>, Round> = {
  tasbih: [
    { prayer: 'subhanAllah', beads: 33 },
    { prayer: 'alhamdulillah', beads: 33 },
    { prayer: 'allahuAkbar', beads: 33 },
    { prayer: 'tahlil', beads: 1 },
  ],
  fatimah: [
    { prayer: 'allahuAkbar', beads: 34 },
    { prayer: 'alhamdulillah', beads: 33 },
    { prayer: 'subhanAllah', beads: 33 },
  ],
  mala: [{ beads: 108 }],
  rosary: [
    { prayer: 'creed', beads: 1 },
    { prayer: 'ourFather', beads: 1 },
    { prayer: 'hailMary', beads: 3 },
    { prayer: 'gloryBe', beads: 1 },
    ...DECADES.flatMap((decade): Run[] => [
      { prayer: 'ourFather', beads: 1, decade },
      { prayer: 'hailMary', beads: 10, decade },
      { prayer: 'gloryBe', beads: 1, decade },
    ]),
    { prayer: 'hailHolyQueen', beads: 1 },
  ],
  rope: [{ prayer: 'jesusPrayer', beads: 100 }],
};

export const roundOf = (strand: Strand, anyCount: number): Round =>
  strand === 'anyCount' ? [{ beads: anyCount }] : ROUNDS[strand];

export const MAX_ANY_COUNT = 10_000;
