import * as v from 'valibot';
import { idSchema } from '../text';
import { sharedRequestSchema, type PrayerRequest, type SharedRequest } from './request';

export const cursorSchema = v.object({
  postedAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Date.UTC(9999, 0))),
  id: idSchema,
});

export type RequestCursor = v.InferOutput<typeof cursorSchema>;

/** Some of a group's requests, newest first, as one member may see them. */
export const requestPageSchema = v.object({
  requests: v.array(
    v.object({
      ...sharedRequestSchema.entries,
      /** The reader's own date when they last prayed for it, if that was lately. */
      prayedOn: v.nullable(v.string()),
    }),
  ),
  next: v.nullable(cursorSchema),
  /** Changes whenever a request on any page is added, changed or hidden. */
  version: v.number(),
});

export type RequestPage = v.InferOutput<typeof requestPageSchema>;
export type GroupRequest = RequestPage['requests'][number];

export const NO_REQUESTS: RequestPage = { requests: [], next: null, version: 0 };

/**
 * A group's loaded pages as one list. The reader's own requests come from their prayer list,
 * so unsent changes and the latest count show.
 */
export function listRequests(groupId: string, pages: RequestPage[], own: PrayerRequest[]) {
  const loadedSince = pages.at(-1)?.next?.postedAt ?? 0;
  const listed = new Map<string, GroupRequest>();
  // The first page is the freshest, so it goes in last.
  for (const request of pages.flatMap(page => page.requests).reverse()) {
    listed.set(request.id, request);
  }
  for (const request of own) {
    listed.delete(request.id);
    if (request.groupIds.includes(groupId) && request.postedAt >= loadedSince) {
      listed.set(request.id, { ...request, prayedOn: null });
    }
  }
  return [...listed.values()].sort((a, b) => b.postedAt - a.postedAt || (a.id < b.id ? 1 : -1));
}

export const isNewTo = (uid: string, seenUpTo: number, request: SharedRequest) =>
  request.authorId !== uid && request.postedAt > seenUpTo;
