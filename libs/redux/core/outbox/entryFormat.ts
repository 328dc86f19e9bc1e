import * as v from 'valibot';
import { clockCheckSchema } from '../../../domain/clock';
import { readStored, versionOf, type Format } from '../storage/format';
import type { OutboxEntry } from './outboxSlice';

const heldAtSchema = v.object({ heldAt: v.number() });

/** An entry's payload has its lane's own format. */
export function entryFormat(
  lanes: { kind: string; format: Format<unknown> }[],
): Format<OutboxEntry> {
  const formatOf = (kind: string) =>
    lanes.find(lane => lane.kind === kind)?.format ?? { schema: v.never() };
  return {
    schema: v.pipe(
      v.object({
        id: v.string(),
        kind: v.string(),
        order: v.number(),
        payload: v.unknown(),
        payloadVersion: v.number(),
        madeAt: v.number(),
        uncheckedClock: v.nullable(clockCheckSchema),
      }),
      v.transform(entry => ({
        ...entry,
        payload: readStored(formatOf(entry.kind), entry.payloadVersion, entry.payload),
        payloadVersion: versionOf(formatOf(entry.kind)),
      })),
    ),
    migrations: {
      // Only a hold knew when it was made. Other work counts as older than any dated choice.
      2: entry => ({
        ...entry,
        payloadVersion: 1,
        ...(v.is(heldAtSchema, entry.payload)
          ? { madeAt: entry.payload.heldAt, uncheckedClock: { offset: 0, checkedAt: 0 } }
          : { madeAt: 0, uncheckedClock: null }),
      }),
    },
  };
}
