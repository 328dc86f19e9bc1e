import * as v from 'valibot';

/** How one kind of value is stored. Its version is 1, plus one for each migration. */
export interface Format<Value> {
  schema: v.GenericSchema<unknown, Value>;
  /** Each turns the version before it into the version that it is named for: 2, 3 and so on. */
  migrations?: Record<number, (older: Record<string, unknown>) => unknown>;
}

export const versionOf = ({ migrations = {} }: Format<unknown>) =>
  1 + Object.keys(migrations).length;

/** Brings a stored value up to the current version. It throws on one from a later release. */
export function migrate(format: Format<unknown>, version: number, stored: unknown) {
  if (version > versionOf(format)) {
    throw new RangeError(`Version ${version} is from a later release`);
  }
  return Object.entries(format.migrations ?? {})
    .filter(([to]) => Number(to) > version)
    .reduce((older, [, step]) => step(older as Record<string, unknown>), stored);
}

/** Migrates and validates. It throws on a value that cannot be read. */
export const readStored = <Value>(format: Format<Value>, version: number, stored: unknown) =>
  v.parse(format.schema, migrate(format, version, stored));
