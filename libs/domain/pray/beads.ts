import type { Round } from './strands';

export const beadsIn = (round: Round) => round.reduce((sum, run) => sum + run.beads, 0);

/** Where `count` beads lead: the run that the next bead is in, and how much lies behind it. */
export function placeAfter(round: Round, count: number) {
  const inRound = count % beadsIn(round);
  let [run] = round;
  let inRun = inRound;
  for (run of round) {
    if (inRun < run.beads) {
      break;
    }
    inRun -= run.beads;
  }
  const rounds = Math.floor(count / beadsIn(round));
  return { run, inRun, inRound, rounds, betweenRounds: rounds > 0 && inRound === 0 };
}

/** The most that the bead numbered `count` completes. */
export function completedBy(round: Round, count: number) {
  const { inRun, inRound } = placeAfter(round, count);
  if (inRound === 0) {
    return 'round';
  }
  return inRun === 0 ? 'run' : 'bead';
}
