export const POSTURES = [
  'raising',
  'standing',
  'bowing',
  'upright',
  'prostrating',
  'sitting',
  'turning',
  'palms',
  'inclining',
  'meditating',
] as const;

export type Posture = (typeof POSTURES)[number];

/** Reads a line of a guide such as `[posture: bowing]`. */
export function markIn(line: string) {
  const [, name, value] = /^\s*\[\s*([a-z]+)\s*:(.*)\]\s*$/.exec(line.toLowerCase()) ?? [];
  return name ? { name, value: value?.trim() ?? '' } : null;
}

/** The numbers that "2, 4-6" names. It is empty if any part is something else. */
export function numbersIn(ranges: string) {
  const runs = ranges.split(',').map(range => {
    const [, first, last = first] = /^\s*(\d{1,2})\s*(?:[-–]\s*(\d{1,2})\s*)?$/.exec(range) ?? [];
    return Array.from({ length: Number(last) - Number(first) + 1 }, (_, at) => Number(first) + at);
  });
  return runs.every(run => run.length > 0) ? runs.flat() : [];
}
