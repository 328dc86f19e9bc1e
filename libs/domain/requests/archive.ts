import * as v from 'valibot';
import type { PrayerRequest } from './request';

const archivedSchema = v.object({
  text: v.string(),
  answered: v.boolean(),
  note: v.nullable(v.string()),
  shared: v.boolean(),
  prayerCount: v.number(),
  createdAt: v.string(),
});

/** A request as the member's export holds it. */
export function archivedRequest(request: PrayerRequest): v.InferOutput<typeof archivedSchema> {
  return {
    text: request.text,
    answered: request.answer !== null,
    note: request.answer || null,
    shared: request.groupIds.length > 0,
    prayerCount: request.prayerCount,
    createdAt: new Date(request.createdAt).toISOString(),
  };
}

const archiveSchema = v.object({ prayerRequests: v.optional(v.array(archivedSchema), []) });

export const requestsIn = (archive: object) => v.parse(archiveSchema, archive).prayerRequests;
