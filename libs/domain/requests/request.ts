import * as v from 'valibot';
import { chosenAtSchema } from '../choices';
import { collection, instant, type RecordOf } from '../collection';

export const MAX_OPEN_REQUESTS = 100;
export const REQUESTS_PAGE_SIZE = 20;

/** All that a group is told of a request. */
export const sharedRequestSchema = v.object({
  id: v.string(),
  authorId: v.string(),
  text: v.string(),
  /** Null while it is open. Then the author's note, which may be empty. */
  answer: v.nullable(v.string()),
  /** When it was written, last shared with another group, or answered. */
  postedAt: instant,
  prayerCount: v.number(),
});

export type SharedRequest = v.InferOutput<typeof sharedRequestSchema>;

/** One line of a member's prayer list. Only its author reads the document. */
export const prayerRequests = collection(
  'prayerRequests',
  v.object({
    ...sharedRequestSchema.entries,
    groupIds: v.array(v.string()),
    /** Groups whose owner removed it. It cannot be shared with them again. */
    removedFrom: v.array(v.string()),
    takenDown: v.boolean(),
    /** A deleted request stays without its words, so that other phones hear and a late edit cannot revive it. */
    deleted: v.boolean(),
    chosenAt: chosenAtSchema,
    createdAt: instant,
    changedAt: instant,
    revision: v.number(),
  }),
);

export type PrayerRequest = RecordOf<typeof prayerRequests>;

export const isOpen = (request: PrayerRequest) => request.answer === null && !request.deleted;

export function blankRequest(id: string, authorId: string, createdAt: number): PrayerRequest {
  return {
    id,
    authorId,
    text: '',
    answer: null,
    postedAt: createdAt,
    prayerCount: 0,
    groupIds: [],
    removedFrom: [],
    takenDown: false,
    deleted: false,
    chosenAt: {},
    createdAt,
    changedAt: createdAt,
    revision: 0,
  };
}
