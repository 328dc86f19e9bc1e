import * as v from 'valibot';
import { MINUTE_MS } from './localDate';

/**
 * When each setting in a document was last chosen, in epoch milliseconds by the setting's path.
 * It lets the later choice win, whichever phone reaches the server last.
 */
export const chosenAtSchema = v.optional(v.record(v.string(), v.fallback(v.number(), 0)), {});

type ChosenAt = v.InferOutput<typeof chosenAtSchema>;

/** A later stamp than this came from a wrong clock, and must not lock the setting. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

const isGroup = (value: unknown): value is object => value?.constructor.name === 'Object';

/** The settings that a change touches. `{ alerts: { fajr: true } }` touches `alerts.fajr`. */
export function pathsOf(changes: object, prefix = ''): string[] {
  return Object.entries(changes).flatMap(([name, value]) =>
    isGroup(value) ? pathsOf(value, `${prefix}${name}.`) : prefix + name,
  );
}

/** When any of these settings was last chosen, or -1. */
export function lastChosenAt(chosenAt: ChosenAt, paths: string[], now: number) {
  const stamps = paths.flatMap(path => chosenAt[path] ?? []);
  return Math.max(-1, ...stamps.filter(stamp => stamp <= now + CLOCK_SLACK_MS));
}

/** The part of a change whose paths pass a test. */
export function pickPaths<Changes extends object>(
  changes: Changes,
  keep: (path: string) => boolean,
  prefix = '',
) {
  const entries = Object.entries(changes).flatMap(([name, value]): [string, unknown][] => {
    const isKept = pathsOf({ [name]: value }, prefix).some(keep);
    return isKept
      ? [[name, isGroup(value) ? pickPaths(value, keep, `${prefix}${name}.`) : value]]
      : [];
  });
  return Object.fromEntries(entries) as Changes;
}

/** Merges a change in as Firestore does: group by group. */
export function withChanges<Settings extends object>(saved: Settings, changes: object): Settings {
  const before = new Map<string, unknown>(Object.entries(saved));
  const merged = Object.entries(changes).map(([name, value]) => {
    const group = before.get(name);
    return [name, isGroup(value) && isGroup(group) ? withChanges(group, value) : value];
  });
  return { ...saved, ...Object.fromEntries(merged) };
}
