import { GLOBE_COLORS } from '../../../../libs/common/globeColors';
import type { Light } from '../../../../libs/domain/globe/lights';
import { vectorOf } from '../../../../libs/domain/globe/sphere';
import { toPoints } from './frame';

const { glow, ember, core } = GLOBE_COLORS;

/** One of the discs that make up a light, in the drawing's units. */
type Disc = [width: number, color: string, opacity: number];

const candle = (width: number): Disc[] => [
  [width * 3.8, glow, 0.2],
  [width * 1.8, glow, 0.75],
  [width, core, 1],
];
const spark = (width: number): Disc[] => [
  [width * 2.2, glow, 0.35],
  [width, ember, 1],
];
const speck = (width: number): Disc[] => [[width, ember, 0.7]];

// The more lights, the smaller and simpler each is. This keeps the land visible and the cost of a frame steady.
// Each tier takes the lights up to its share of them all, the most crowded first.
const DENSITIES = [
  { mostLights: 60, tiers: [{ share: 1, discs: candle(26) }] },
  {
    mostLights: 600,
    tiers: [
      { share: 0.15, discs: candle(19) },
      { share: 1, discs: spark(15) },
    ],
  },
  {
    mostLights: Infinity,
    tiers: [
      { share: 0.07, discs: candle(19) },
      { share: 0.33, discs: spark(14) },
      { share: 1, discs: speck(10) },
    ],
  },
];

/** A third of the near side is squeezed into this rim, a few points wide. Only the brightest lights are drawn there. */
const RIM_DEPTH = 0.33;

/** The lights in a few tiers of brightness, dimmest first. Each tier is drawn as one path. */
export function tiersOf(lights: Light[]) {
  const { tiers } = DENSITIES.find(density => lights.length <= density.mostLights)!;
  const largestFirst = [...lights].sort((a, b) => b.count - a.count).map(vectorOf);
  return tiers
    .map(({ share, discs }, index) => {
      const from = Math.ceil((tiers[index - 1]?.share ?? 0) * lights.length);
      return {
        discs,
        isFaint: discs.length === 1,
        goneAt: index === 0 ? 0 : RIM_DEPTH,
        points: toPoints(largestFirst.slice(from, Math.ceil(share * lights.length))),
      };
    })
    .reverse();
}

export type Tier = ReturnType<typeof tiersOf>[number];
