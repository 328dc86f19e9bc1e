import type { Stop } from '../libs/ports/listening';

/** A switch that decides what a stand-in answers. People set it in the dev panel or menu; journeys, by id. */
export interface Control<Value extends string = string> {
  id: string;
  label: string;
  /** The first is the default. */
  options: readonly Value[];
  /** Whether any text is allowed, with the options as suggestions. */
  open: boolean;
  get(): Value;
  set(value: Value): void;
  watch(listener: (value: Value) => void): Stop;
}

export const controls = new Map<string, Control>();

const visitors: ((made: Control) => void)[] = [];

/** Also visits those that are made later, since a module is evaluated only at its first use. */
export function forEveryControl(visit: (made: Control) => void) {
  visitors.push(visit);
  controls.forEach(made => visit(made));
}

export function control<const Value extends string>(
  id: string,
  label: string,
  options: readonly [Value, ...Value[]],
  open = false,
): Control<Value> {
  let current = options[0];
  const listeners = new Set<(value: Value) => void>();
  const made: Control<Value> = {
    id,
    label,
    options,
    open,
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach(listener => listener(value));
    },
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  controls.set(id, made);
  visitors.forEach(visit => visit(made));
  return made;
}

/** What the stand-ins were asked to do, oldest first. */
export const happenings: { what: string; detail: unknown }[] = [];

export function record(what: string, detail?: unknown) {
  happenings.push({ what, detail });
  console.info(`[${what}]`, detail);
}
