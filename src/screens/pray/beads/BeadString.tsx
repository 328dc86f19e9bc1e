import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../../libs/common/theme';
import type { Round } from '../../../../libs/domain/pray/strands';

export const MOST_BEADS_DRAWN = 108;

const RADIUS = 92;
const LARGEST_BEAD = 6;
/** A prayer that is said once has a larger bead. */
const LONE_BEAD_SIZE = 1.45;
const GAP_BETWEEN_RUNS = 0.6;

/** Each bead's outline, clockwise from the top. */
function outlinesOf(round: Round) {
  let length = 0;
  const beads = round.flatMap(run => {
    const size = run.beads === 1 ? LONE_BEAD_SIZE : 1;
    const start = length + GAP_BETWEEN_RUNS / 2;
    length += run.beads * size + GAP_BETWEEN_RUNS;
    return Array.from({ length: run.beads }, (_, index) => ({
      size,
      along: start + (index + 0.5) * size,
    }));
  });
  const turn = (2 * Math.PI) / length;
  return beads.map(({ size, along }) => {
    const beadRadius = Math.min(LARGEST_BEAD, 0.42 * size * turn * RADIUS);
    const [x, y, width] = [
      RADIUS * Math.sin(along * turn) - beadRadius,
      -RADIUS * Math.cos(along * turn),
      2 * beadRadius,
    ].map(value => value.toFixed(2));
    // An arc whose radius is too small grows into a half circle.
    return `M${x} ${y}a1 1 0 0 0 ${width} 0a1 1 0 0 0 -${width} 0`;
  });
}

interface StretchProps {
  outlines: string[];
  from: number;
  to: number;
  opacity?: number;
}

const Stretch = memo(({ outlines, from, to, opacity }: StretchProps) => {
  const { colors } = useTheme();
  return (
    to > from && (
      <Path d={outlines.slice(from, to).join('')} fill={colors.accent} fillOpacity={opacity} />
    )
  );
});

/** The round's beads as three paths. Most taps change only the last, which is short. */
export function BeadString({ round, counted }: { round: Round; counted: number }) {
  const outlines = useMemo(() => outlinesOf(round), [round]);
  const settled = counted - (counted % 12);
  return (
    <>
      <Stretch outlines={outlines} from={0} to={outlines.length} opacity={0.25} />
      <Stretch outlines={outlines} from={0} to={settled} />
      <Stretch outlines={outlines} from={settled} to={counted} />
    </>
  );
}
